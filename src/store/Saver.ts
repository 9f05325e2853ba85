import type { Archive } from '../storage/Archive';
import { FORMAT, recordsOf } from '../storage/records';
import type { StateStore } from './state';

/** Writes the data in memory to the archive. */
export class Saver {
  private readonly waitingForSave: (() => void)[] = [];

  constructor(
    private readonly state: StateStore,
    private readonly archive: Archive,
  ) {}

  /** Resolves to whether everything is stored. */
  async save(): Promise<boolean> {
    const { phase, data, isUnsaved } = this.state.getState();
    if (phase !== 'ready') return !isUnsaved;
    try {
      await this.archive.save({ format: FORMAT, ...recordsOf(data) });
    } catch {
      this.state.setState({ isUnsaved: true });
      return false;
    }
    if (this.state.getState().isUnsaved) this.state.setState({ isUnsaved: false });
    for (const resolve of this.waitingForSave.splice(0)) resolve();
    return true;
  }

  nextSave(): Promise<void> {
    return new Promise(resolve => this.waitingForSave.push(resolve));
  }
}
