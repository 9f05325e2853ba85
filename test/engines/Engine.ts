/** The little that the scenario needs from a browser, whatever drives it. */
export interface Engine {
  open(url: string): Promise<unknown>;
  /** The expression's value, once it has settled. */
  evaluate(expression: string): Promise<unknown>;
  clickAt(x: number, y: number): Promise<unknown>;
  type(text: string): Promise<unknown>;
  /** Settles once the browser's processes are gone. */
  close(): Promise<void>;
}

export interface Surroundings {
  /** An empty folder, for all that the browser writes. */
  home: string;
  /** Where a request for any other host goes, to be refused. */
  proxy: URL;
}

export const environmentIn = (home: string) => ({
  PATH: process.env.PATH,
  HOME: home,
  TMPDIR: home,
  TZ: 'UTC',
  LANG: 'C.UTF-8',
});
