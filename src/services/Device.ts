import type { Units } from '../model/settings';

export interface Region {
  /** An IANA name, such as "Europe/Oslo". */
  zone: string;
  /** A BCP 47 tag, for numbers and dates. */
  locale: string;
  units: Units;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Device {
  /** Read afresh on each call, since the zone can change while the app is open. */
  region(): Region;
  keepScreenAwake(awake: boolean): Promise<void>;
  /** Null where an app cannot open them, as in a browser. */
  openSystemSettings: (() => Promise<void>) | null;
  hideSplash(): Promise<void>;
}
