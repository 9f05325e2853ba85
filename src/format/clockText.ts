import { HOUR_MS, SECOND_MS } from '../rules/time/calendar';

/** "08:42", or "1:08:42" from an hour up. */
export function clockText(seconds: number): string {
  const ms = seconds * SECOND_MS;
  const withinHour = new Date(ms).toISOString().slice(14, 19);
  return ms < HOUR_MS ? withinHour : `${Math.floor(ms / HOUR_MS)}:${withinHour}`;
}
