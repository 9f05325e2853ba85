import { noop, withTimeout } from 'es-toolkit';
import { awaitingReads, judgeNext } from '../rules/awards/judgement';
import { stopAwaitingReadings } from '../rules/steps/takeReading';
import { BY_VALUE, mayHaveSensor } from './state';
import type { StateKeeper } from './StateKeeper';

const PATIENCE_MS = 5000;

/** Judges each finished session once its last reads have answered, or have had their time. */
export function judgeAfterLastReads(keeper: StateKeeper, reads: (() => Promise<unknown>)[]): void {
  keeper.state.subscribe(
    ({ phase, data }) => (phase === 'ready' ? awaitingReads(data) : []),
    async (ids, previous) => {
      if (ids.every(id => previous.includes(id))) return;
      await withTimeout(() => Promise.all(reads.map(read => read())), PATIENCE_MS).catch(noop);
      await keeper.change(
        (data, now) => {
          const { data: judged, events } = judgeNext(data, ids);
          return { data: stopAwaitingReadings(judged, now, mayHaveSensor(keeper.current)), events };
        },
        { repeats: true },
      );
    },
    BY_VALUE,
  );
}
