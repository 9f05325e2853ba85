import { memoize } from 'es-toolkit';
import { zoneName } from '../../src/model/fields';
import { MINUTE_MS } from '../../src/rules/time/calendar';

const isKnown = memoize((zone: string): boolean => zoneName.safeParse(zone).success);

/** Such as "UTC+05:30". */
function fixedOffsetZone(): string {
  const minutesEast = -new Date().getTimezoneOffset();
  const clock = new Date(Math.abs(minutesEast) * MINUTE_MS).toISOString().slice(11, 16);
  return `UTC${minutesEast < 0 ? '-' : '+'}${clock}`;
}

/** A browser that cannot name its zone says "Etc/Unknown", or nothing. It still knows its offset. */
function lookUpZone(): string {
  // A formatter keeps the zone that it was made in, so only a new one sees a change.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isKnown(timeZone) ? timeZone : fixedOffsetZone();
}

let last = { minute: NaN, offset: NaN, zone: '' };

/** Asked at every tick. A new offset shows at once, and a new name for the same one within a minute. */
export function deviceZone(): string {
  const [minute, offset] = [Math.floor(Date.now() / MINUTE_MS), new Date().getTimezoneOffset()];
  const isStale = minute !== last.minute || offset !== last.offset;
  if (isStale) last = { minute, offset, zone: lookUpZone() };
  return last.zone;
}
