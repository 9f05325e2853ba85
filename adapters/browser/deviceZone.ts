import { memoize } from 'es-toolkit';
import { zoneName } from '../../src/model/fields';

const isKnown = memoize((zone: string): boolean => zoneName.safeParse(zone).success);

/** Such as "UTC+05:30". */
function fixedOffsetZone(): string {
  const minutesEast = -new Date().getTimezoneOffset();
  const clock = new Date(Math.abs(minutesEast) * 60_000).toISOString().slice(11, 16);
  return `UTC${minutesEast < 0 ? '-' : '+'}${clock}`;
}

/** A browser that cannot name its zone says "Etc/Unknown", or nothing. It still knows its offset. */
export function deviceZone(): string {
  // A formatter keeps the zone that it was made in, so only a new one sees a change.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isKnown(timeZone) ? timeZone : fixedOffsetZone();
}
