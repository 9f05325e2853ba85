import { toFormat2 } from './toFormat2';

/**
 * Turns a record's JSON into that of the records it becomes in the next format, by key. It throws a
 * zod error if the record is damaged. It imports no model and no rule, since those move on, and it
 * leaves derived figures to the rebuild that follows.
 */
type Migration = (key: string, record: unknown) => Record<string, unknown>;

/** In order: the first leads from format 1 to 2. A released one never changes. */
const MIGRATIONS: Migration[] = [toFormat2];

/** Brings a record of a store or a backup from its format up to today's. */
export const migrate = (version: number, key: string, record: unknown): Record<string, unknown> =>
  Object.fromEntries(
    MIGRATIONS.slice(version - 1).reduce<[string, unknown][]>(
      (records, step) => records.flatMap(each => Object.entries(step(...each))),
      [[key, record]],
    ),
  );
