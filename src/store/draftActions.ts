import { isEmptyObject, isUndefined, noop, omitBy } from 'es-toolkit';
import * as z from 'zod/mini';
import { type Settings, settingsSchema } from '../model/settings';
import { applySettings } from '../rules/settings/applySettings';
import { decodeRecord } from '../storage/records';
import type { StateKeeper } from './StateKeeper';

export interface DraftActions {
  /**
   * Notes settings that are typed but not yet applied, for the next launch to apply should the app
   * close first. An undefined value takes a setting off the note.
   */
  draftSettings(change: Partial<Settings>): void;
}

/** A draft is only a safety net, so a failure to keep or read one is not reported. */
export function draftActions(keeper: StateKeeper): DraftActions {
  const { draftStore } = keeper.services;
  let draft: Partial<Settings> = {};

  async function applyLeftover(): Promise<void> {
    const text = await draftStore.read();
    if (text === null) return;
    const change = decodeRecord(z.partial(settingsSchema), text);
    if (change) await keeper.change((data, now) => applySettings(data, change, now));
    await draftStore.erase();
  }

  const stopWaiting = keeper.state.subscribe(
    ({ phase }) => phase === 'ready' || phase === 'onboarding',
    () => {
      stopWaiting();
      applyLeftover().catch(noop);
    },
  );

  return {
    draftSettings(change) {
      draft = omitBy({ ...draft, ...change }, isUndefined);
      (isEmptyObject(draft) ? draftStore.erase() : draftStore.write(JSON.stringify(draft))).catch(
        noop,
      );
    },
  };
}
