export interface PickedFile {
  /** Known before reading, so that a huge file is refused at once. */
  bytes: number;
  readText(): Promise<string>;
}

/** Both methods reject when the system fails. */
export interface BackupFiles {
  save(fileName: string, text: string, mimeType: string): Promise<'saved' | 'cancelled'>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}
