import { DateTime } from 'luxon';
import type { Units } from '../../model/settings';
import { METRES_PER } from '../steps/distance';

const LENGTH = /^(?:([\d.,]+) ?h(?:ours?|rs?)? ?)?(?:(\d+) ?(?:m(?:in(?:ute)?s?)?\.?)?)?$/;
const GROUPED = /^\d{1,3}([,.'’٬ ])\d{3}(\1\d{3})*$/;
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'H', 'Hmm', 'h:mma', 'ha', 'hmma'];

/** Many number pads type digits of their own. Unicode's zeros end in 0, or in 6 in Indic scripts. */
function latinDigit(digit: string): string {
  const isIndic = digit >= '\u0966' && digit <= '\u0def';
  return String((digit.charCodeAt(0) - (isIndic ? 6 : 0)) % 16);
}

const plain = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, latinDigit)
    .replace(/\s+/g, ' ')
    .trim();

/** "8000", "8,000", "8 000" and "8.000" are all 8000. A fraction or a word is null. */
export function parseWholeNumber(text: string): number | null {
  const typed = plain(text).replace(/ ?([,.]) ?/g, '$1');
  return /^\d+$/.test(typed) || GROUPED.test(typed) ? Number(typed.replace(/\D/g, '')) : null;
}

/** "2.5" and "2,5" are both 2.5. It is for amounts under a thousand, so no mark groups digits. */
export function parseDecimal(text: string): number | null {
  const typed = plain(text).replace(/ ?[,.٫] ?/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(typed) ? Number(typed) : null;
}

/** "3,000" or "3000 steps". */
export const parseSteps = (text: string): number | null =>
  parseWholeNumber(plain(text).replace(/steps?$/i, ''));

/** In metres. "2,5" is in the user's unit; "2.5 km", "1 mile" and "800 m" are in their own. */
export function parseDistance(text: string, units: Units): number | null {
  const typed = plain(text)
    .toLowerCase()
    .replace(/miles?$/, 'mi');
  const [, figure = '', unit] = /^(.*?)(km|mi|m)?$/.exec(typed) ?? [];
  if (unit === 'm') return parseWholeNumber(figure);
  const amount = parseDecimal(figure);
  return amount && Math.round(amount * METRES_PER[unit === 'km' || unit === 'mi' ? unit : units]);
}

/** "90", "90 min", "1h30" and "1.5 h" are all 90. "1:30" could also be 90 seconds, so it is null. */
export function parseMinutes(text: string): number | null {
  const [, hours, minutes] = LENGTH.exec(plain(text).toLowerCase()) ?? [];
  const hourCount = hours === undefined ? 0 : parseDecimal(hours);
  if (hourCount === null || (hours ?? minutes) === undefined) return null;
  return Math.round(hourCount * 60) + Number(minutes ?? 0);
}

/** On a 12-hour clock, "2" or "2:30" would be read as the night, and may well mean the afternoon. */
export const mayMeanAfternoon = (text: string): boolean =>
  /^[1-6]( ?[.:]? ?\d\d)?$/.test(plain(text));

/** "9", "9:00", "09.00", "0900", "9h00" and "9 am" are all "09:00". Anything else is null. */
export function parseTimeOfDay(text: string): string | null {
  const typed = plain(text)
    .toLowerCase()
    .replace(/(\d) ?[.h:] ?(\d)/, '$1:$2')
    .replace(/[ .]|h$/g, '');
  // Luxon would read "17am" as five in the afternoon.
  if (/^(1[3-9]|2\d)(:?\d\d)?am$/.test(typed)) return null;
  const time = TIME_FORMATS.map(format =>
    DateTime.fromFormat(typed, format, { zone: 'utc', locale: 'en-US' }),
  ).find(candidate => candidate.isValid);
  return time?.toFormat('HH:mm') ?? null;
}
