/** Gives what happens on a pad's connection to the sessions that it concerns. */
import { compact, sumBy } from 'es-toolkit';
import type { PadLog, RememberedPad } from '../../model/pad';
import type { AppData } from '../../model/records';
import type { OpenSession } from '../../model/timer';
import { andThen, type Outcome, outcome } from '../events';
import { storedSession } from '../history/ledger';
import { withOpen } from '../session/withTimer';
import { takeReading } from '../steps/takeReading';
import type { Moment } from '../time/calendar';
import type { PadFigures } from './decode';
import { recordFrame } from './recordFrame';
import type { PadFrame } from './rise';

/** The connection's last frame. A session that has had none of its own counts on from it. */
export interface LastHeard {
  frame: PadFrame;
  isCutOff: boolean;
}

function countingOnFrom(heard: LastHeard | null, session: OpenSession): OpenSession {
  if (session.pad || !heard) return session;
  const { pad } = recordFrame(session, heard.frame);
  return { ...session, pad: { ...pad, isCutOff: heard.isCutOff } };
}

/** The steps that the block's earlier sessions hold for the time after an instant. */
function stepsTakenSince(data: AppData, { startedAt }: OpenSession, at: number): number {
  if (at >= startedAt) return 0;
  const refs = (data.timer.block ?? data.timer.summary)?.sessions ?? [];
  const slices = compact(refs.map(ref => storedSession(data, ref))).flatMap(each => each.slices);
  const since = slices.filter(({ from, to }) => (from + to) / 2 > at && to <= startedAt);
  return sumBy(since, slice => slice.steps);
}

/** A finished session takes the first frame after its end, which may hold its last steps. */
export function takeFrame(
  data: AppData,
  figures: PadFigures,
  heard: LastHeard | null,
  now: Moment,
): Outcome {
  const { open, closing } = data.timer;
  const unread = closing.filter(
    ({ pad, pausedAt }) => (pad?.lastFrame.at ?? heard?.frame.at ?? Infinity) < (pausedAt ?? 0),
  );
  const giveTo = (waiting: OpenSession) => (latest: AppData) => {
    const session = countingOnFrom(heard, waiting);
    const stepsElsewhere = stepsTakenSince(latest, session, session.pad?.lastFrame.at ?? now.at);
    const read = recordFrame(session, { ...figures, at: now.at }, stepsElsewhere);
    return takeReading(latest, session.id, () => read, now);
  };
  return compact([...unread, open])
    .map(giveTo)
    .reduce(andThen, outcome(data));
}

/** Marks a new session as the pad's before its first frame, so that no guess flashes up. */
export const beginWithPad = (data: AppData, heard: LastHeard | null): AppData =>
  withOpen(data, open => countingOnFrom(heard, open));

const withLog = (data: AppData, change: (pad: PadLog) => Partial<PadLog>): AppData =>
  withOpen(data, open =>
    open.pad ? { ...open, pad: { ...open.pad, ...change(open.pad) } } : open,
  );

export const cutOffPad = (data: AppData): AppData => withLog(data, () => ({ isCutOff: true }));

/** Null forgets the pad. A browser gives a pad a new id at each visit, so its name tells it apart. */
export function rememberPad(data: AppData, pad: RememberedPad | null): AppData {
  const known = data.settings.pad;
  if (known?.id === pad?.id && known?.name === pad?.name) return data;
  const remembered = { ...data, settings: { ...data.settings, pad } };
  if (known?.name === pad?.name) return remembered;
  // Another pad's counters do not go on from this one's.
  return withLog(remembered, ({ lastFrame }) => ({
    lastFrame: { at: lastFrame.at },
    isCutOff: true,
  }));
}
