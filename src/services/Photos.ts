export type PhotoOrigin = 'camera' | 'library';

export type PhotoChoice =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' | 'denied' | 'failed' };

/** What a photo is cropped to, in pixels. */
export interface PhotoFrame {
  width: number;
  height: number;
  /** A face gets the front camera and a round crop. */
  isFace: boolean;
}

export interface PhotoPicker {
  /** Takes or picks a photo, then lets the user crop it. It leaves no copy behind. */
  pick(origin: PhotoOrigin, frame: PhotoFrame): Promise<PhotoChoice>;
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
