import { mapValues, pickBy } from 'es-toolkit';
import { nanoid } from 'nanoid/non-secure';
import type * as z from 'zod/mini';
import type { KeyValueStore } from '../services/KeyValueStore';
import { oneAtATime } from '../async/oneAtATime';
import { decodeRecord, encodeRecord } from './records';

const SET_ASIDE = 'damaged:';

/** Only setting keys is atomic, so a record is removed by setting it to this. */
const REMOVED = 'null';

/** The stored records. It knows what is on disk, and writes only what differs, all at once. */
export class Archive {
  private readonly onDisk = new Map<string, unknown>();
  private readonly damaged = new Map<string, string>();
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly onDamage: () => void,
  ) {}

  keys(): Promise<string[]> {
    return this.storage.getAllKeys();
  }

  /** The text of those of the records that exist. */
  async read(keys: string[]): Promise<Partial<Record<string, string>>> {
    const texts = await this.storage.getMany(keys);
    return mapValues(texts, text => (text === null || text === REMOVED ? undefined : text));
  }

  /** A damaged record reads as missing. The next write moves it to a key of its own. */
  decode<T>(key: string, schema: z.ZodMiniType<T>, text: string | undefined): T | undefined {
    if (text === undefined) return undefined;
    const value = decodeRecord(schema, text);
    if (value === undefined) {
      this.damaged.set(key, text);
      this.onDamage();
    }
    return value;
  }

  markSaved(records: Record<string, unknown>): void {
    for (const [key, value] of Object.entries(records)) this.onDisk.set(key, value);
  }

  /** Records are immutable, so a new identity is a change. What fails is written the next time. */
  save(records: Record<string, unknown>): Promise<void> {
    return this.inTurn(async () => {
      const changed = pickBy(records, (value, key) => this.onDisk.get(key) !== value);
      const damaged = [...this.damaged];
      const moves = damaged.flatMap(([key, text]): [string, string][] => [
        [`${SET_ASIDE}${key}:${nanoid(6)}`, text],
        [key, REMOVED],
      ]);
      const texts = { ...Object.fromEntries(moves), ...mapValues(changed, encodeRecord) };
      if (Object.keys(texts).length === 0) return;
      await this.storage.setMany(texts);
      this.markSaved(changed);
      for (const [key] of damaged) this.damaged.delete(key);
    });
  }

  /** Swaps everything for these texts in one write. With none, it erases set-aside records too. */
  replaceAll(texts: Record<string, string>): Promise<void> {
    return this.inTurn(async () => {
      const isErasing = Object.keys(texts).length === 0;
      const stale = (await this.keys()).filter(
        key => !(key in texts) && (isErasing || !key.startsWith(SET_ASIDE)),
      );
      const removals = Object.fromEntries(stale.map(key => [key, REMOVED]));
      await this.storage.setMany({ ...removals, ...texts });
      this.onDisk.clear();
      this.damaged.clear();
      // The swap is done. Markers that outlive a failure here read as missing records.
      await this.storage.removeMany(stale).catch(() => undefined);
    });
  }
}
