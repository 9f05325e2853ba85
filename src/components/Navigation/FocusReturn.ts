/** Only a browser needs its keyboard focus put back. */
export const FocusReturn = (): null => null;
