declare module '*.riv' {
  /** Metro's number for the bundled file. */
  const asset: number;
  export default asset;
}
