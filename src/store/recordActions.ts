import type { SessionRef } from '../model/session';
import { markAnnounced, type Reward } from '../rules/awards/rewards';
import { outcome } from '../rules/events';
import type { WalkEntry } from '../rules/mending/addedWalk';
import type { SessionEdit } from '../rules/mending/edit';
import { addWalk, deleteSession, editSession } from '../rules/mending/mend';
import type { StateKeeper } from './StateKeeper';
import { newId } from './timerActions';

/** Each resolves to whether its change was stored. A walk or an edit with a problem changes nothing. */
export interface RecordActions {
  addWalk(entry: WalkEntry): Promise<boolean>;
  editSession(session: SessionRef, edit: SessionEdit): Promise<boolean>;
  deleteSession(session: SessionRef): Promise<boolean>;
  countShare(): Promise<boolean>;
  markAnnounced(rewards: Reward[]): Promise<boolean>;
}

export const recordActions = (keeper: StateKeeper): RecordActions => ({
  addWalk: entry => keeper.change((data, now) => addWalk(data, newId(), entry, now)),
  editSession: (ref, edit) => keeper.change((data, now) => editSession(data, ref, edit, now)),
  deleteSession: ref => keeper.change((data, now) => deleteSession(data, ref, now)),
  countShare: () =>
    keeper.change(data => {
      const progress = { ...data.progress, shareCount: data.progress.shareCount + 1 };
      return outcome({ ...data, progress }, { kind: 'shared' });
    }),
  markAnnounced: rewards => keeper.change(data => markAnnounced(data, rewards)),
});
