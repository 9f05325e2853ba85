/** One short text that is kept even if the app is closed the instant after it is written. */
export interface DraftStore {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  erase(): Promise<void>;
}
