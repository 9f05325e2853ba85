import { monthsOfYear } from '../rules/history/periods';
import { EMPTY_MONTH } from '../rules/history/lookup';
import { rebuildDigests } from '../rules/history/rebuild';
import type { Archive } from './Archive';
import { monthSchema, type Year, yearSchema } from '../model/history';
import type { History, HistoryRequest } from '../model/records';
import { isYearKey, monthKey, recordsOf, type Texts, yearKey } from './records';

const decodeMonths = (archive: Archive, names: string[], texts: Texts): History['months'] =>
  Object.fromEntries(
    names.map(name => [
      name,
      archive.decode(monthKey(name), monthSchema, texts[monthKey(name)]) ?? EMPTY_MONTH,
    ]),
  );

/** Reads months to rebuild from, without keeping them. */
export const scanMonths = async (archive: Archive, names: string[]): Promise<History['months']> =>
  decodeMonths(archive, names, await archive.read(names.map(monthKey)));

/** The kept digest of every month, whatever its year. */
export async function scanDigests(archive: Archive): Promise<Year> {
  const texts = await archive.read((await archive.keys()).filter(isYearKey));
  const years = Object.entries(texts).map(([key, text]) => archive.decode(key, yearSchema, text));
  return Object.fromEntries(years.flatMap(year => Object.entries(year ?? {})));
}

/** Reads history to keep in memory. A year's lost totals are rebuilt from its months. */
export async function readHistory(
  archive: Archive,
  { months, years = [] }: HistoryRequest,
): Promise<History> {
  const texts = await archive.read([...months.map(monthKey), ...years.map(yearKey)]);
  const history: History = { months: decodeMonths(archive, months, texts), years: {} };
  archive.markSaved(recordsOf(history));
  for (const name of years) {
    const stored = archive.decode(yearKey(name), yearSchema, texts[yearKey(name)]);
    const year = stored ?? rebuildDigests(await scanMonths(archive, monthsOfYear(name)));
    history.years[name] = year;
    if (stored || Object.keys(year).length === 0) archive.markSaved({ [yearKey(name)]: year });
  }
  return history;
}
