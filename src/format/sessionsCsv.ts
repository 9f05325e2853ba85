import Papa from 'papaparse';
import { i18n } from '../locales/i18n';
import type { Records } from '../model/records';
import type { Session } from '../model/session';
import { xpGainedBy } from '../rules/experience/sessionXp';
import { focusSecOf } from '../rules/session/finished';
import { countsAsCompleted } from '../rules/session/plans';
import { STEP_ORIGINS } from '../rules/steps/sources';
import { wallClock } from '../rules/time/calendar';
import { sessionName } from './labels';

type Cell = string | number | null;

export type CsvRow = Cell[];

const { t } = i18n;

/** Papa Parse's own pattern misses full-width signs, and text with a line break in it. */
const FORMULA = /^\s*[=+\-@＝＋－＠]/;

/** A spreadsheet would make 7 of "007", and a date of "3/4". */
const READ_AS_A_VALUE = /^([\d\s.,:/()%$€£-]+(e[+-]?\d+)?|true|false)$/i;

const MINUTE_PARTS = 1_000_000;

/** Rounded up, so that a column's sum never falls just short of the whole minute that it makes. */
const minutesOf = (seconds: number): number =>
  Math.ceil((seconds * MINUTE_PARTS) / 60) / MINUTE_PARTS;

/** Spreadsheets read ISO's date and time as one only with a space between them. */
const localTime = (at: number, zone: string): string =>
  wallClock({ at, zone }).toFormat('yyyy-MM-dd HH:mm:ss', { locale: 'en-US' });

function stepSources({ slices, stepsOrigin }: Session): string {
  const used = [
    stepsOrigin,
    ...slices.filter(({ steps }) => steps > 0).map(({ origin }) => origin),
  ];
  return STEP_ORIGINS.filter(origin => used.includes(origin))
    .map(origin => t(`stats.csv.sources.${origin}`))
    .join(' + ');
}

const COLUMNS = {
  date: ({ date }) => date,
  start: ({ startedAt, zone }) => localTime(startedAt, zone),
  end: ({ endedAt, zone }) => localTime(endedAt, zone),
  type: sessionName,
  label: ({ label }) => (label && READ_AS_A_VALUE.test(label) ? `'${label}` : label),
  activeMinutes: ({ activeSec }) => minutesOf(activeSec),
  completed: session => t(countsAsCompleted(session) ? 'stats.csv.yes' : 'stats.csv.no'),
  steps: ({ steps }) => steps,
  stepSource: stepSources,
  metres: ({ distanceM }) => distanceM,
  xp: (session, data) => xpGainedBy(data, session),
  focusMinutes: session => minutesOf(focusSecOf(session)),
  zone: ({ zone }) => zone,
} satisfies Record<string, (session: Session, data: Records) => Cell>;

const NAMES = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];

export const csvRowOf = (data: Records, session: Session): CsvRow =>
  NAMES.map(name => COLUMNS[name](session, data));

/** Without the byte order mark, Excel would not read the file as UTF-8. */
export function csvOf(rows: CsvRow[]): string {
  const header = NAMES.map(name => t(`stats.csv.columns.${name}`));
  return Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA });
}
