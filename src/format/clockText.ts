import { Duration } from 'luxon';

/** "08:42", or "1:08:42" from an hour up. */
export const clockText = (seconds: number): string =>
  Duration.fromObject({ seconds }, { locale: 'en' }).toFormat(seconds < 3600 ? 'mm:ss' : 'h:mm:ss');
