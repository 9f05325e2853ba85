import { mapValues, noop, omitBy, pickBy, union } from 'es-toolkit';
import type * as z from 'zod/mini';
import { oneAtATime } from '../async/oneAtATime';
import type { KeyValueStore } from '../services/KeyValueStore';
import { decodeRecord, encodeRecord, isSetAside, setAsideKey, type Texts } from './records';

/** Only setting keys is atomic, so a record is removed by setting it to this. */
const REMOVED = 'null';

/** The stored records. It knows what is on disk, and writes only what differs, all at once. */
export class Archive {
  private readonly onDisk = new Map<string, unknown>();
  private staged: Texts = {};
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly onDamage: () => void,
  ) {}

  async keys(): Promise<string[]> {
    return union(Object.keys(this.staged), await this.storage.getAllKeys());
  }

  /** The text of those of the records that exist. */
  async read(keys: string[]): Promise<Texts> {
    const staged = pickBy(this.staged, (_, key) => keys.includes(key));
    const stored = await this.storage.getMany(keys.filter(key => !(key in staged)));
    return omitBy({ ...stored, ...staged }, text => text === null || text === REMOVED) as Texts;
  }

  /** These read as if they were stored, and go with the next write that succeeds. */
  stage(texts: Texts): void {
    this.staged = { ...this.staged, ...texts };
  }

  /** Moves a damaged record's text to a key of its own. */
  setAside(key: string, text: string): void {
    this.stage({ [setAsideKey(key)]: text, [key]: REMOVED });
    this.onDamage();
  }

  /** A damaged record is set aside, and reads as missing. */
  decode<T>(key: string, schema: z.ZodMiniType<T>, text: string | undefined): T | undefined {
    if (text === undefined) return undefined;
    const value = decodeRecord(schema, text);
    if (value === undefined) this.setAside(key, text);
    return value;
  }

  markSaved(records: Record<string, unknown>): void {
    for (const [key, value] of Object.entries(records)) this.onDisk.set(key, value);
  }

  /** Drops what is staged, and all that it knew of the disk. */
  forget(): void {
    this.onDisk.clear();
    this.staged = {};
  }

  /** Records are immutable, so a new identity is a change. */
  save(records: Record<string, unknown>): Promise<void> {
    return this.inTurn(async () => {
      const { staged } = this;
      const changed = pickBy(records, (value, key) => this.onDisk.get(key) !== value);
      const texts = { ...staged, ...mapValues(changed, encodeRecord) };
      if (Object.keys(texts).length === 0) return;
      try {
        await this.storage.setMany(texts);
      } catch (error) {
        // The store may have been erased, so the next write carries all that is in memory.
        this.onDisk.clear();
        throw error;
      }
      this.markSaved(changed);
      this.staged = omitBy(this.staged, (text, key) => staged[key] === text) as Texts;
    });
  }

  /** Swaps everything for these texts in one write. With none, it erases set-aside records too. */
  replaceAll(texts: Texts): Promise<void> {
    return this.inTurn(async () => {
      const isErasing = Object.keys(texts).length === 0;
      const stays = (key: string): boolean => !isErasing && isSetAside(key);
      const stale = (await this.keys()).filter(key => !(key in texts) && !stays(key));
      const removals = Object.fromEntries(stale.map(key => [key, REMOVED]));
      await this.storage.setMany({ ...this.staged, ...removals, ...texts });
      this.forget();
      // The swap is done. Markers that outlive a failure here read as missing records.
      await this.storage.removeMany(stale).catch(noop);
    });
  }
}
