export type PhotoOrigin = 'camera' | 'library';

export type PhotoChoice =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  /** Takes or picks a photo, then lets the user crop it to a square of `side` pixels. */
  pick(origin: PhotoOrigin, side: number): Promise<PhotoChoice>;
}

/** Paths are relative to the app's own folder, which moves between installs on iOS. */
export interface PhotoFiles {
  /** Writes a new file and gives its path. */
  save(jpegBase64: string): Promise<string>;
  /** The photo as base64, or null when its file is gone. */
  read(path: string): Promise<string | null>;
  /** Deletes every other photo. */
  keepOnly(path: string | null): Promise<void>;
}
