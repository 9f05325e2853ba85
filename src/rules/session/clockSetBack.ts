import type { AppData } from '../../model/records';
import type { OpenSession } from '../../model/timer';
import { dateOf } from '../time/calendar';
import { withTimer } from './withTimer';

/** Moves the timer's instants along with a clock that was set back, so that no duration changes. */
export function followClockBack(data: AppData, byMs: number): AppData {
  const { block, open } = data.timer;
  if (!block || byMs <= 0) return data;
  const earlier = (at: number | null): number | null => at && at - byMs;
  const readEarlier = <Reading extends { at: number }>(reading: Reading): Reading => ({
    ...reading,
    at: reading.at - byMs,
  });
  const shifted = (session: OpenSession): OpenSession => ({
    ...session,
    date: dateOf({ at: session.startedAt - byMs, zone: session.zone }),
    startedAt: session.startedAt - byMs,
    pausedAt: earlier(session.pausedAt),
    spans: session.spans.map(span => ({
      ...span,
      from: span.from - byMs,
      to: earlier(span.to),
      tally: span.tally && readEarlier(span.tally),
    })),
    pad: session.pad && { ...session.pad, lastFrame: readEarlier(session.pad.lastFrame) },
  });
  const { rest, tally } = block;
  return withTimer(data, {
    open: open && shifted(open),
    block: {
      ...block,
      rest: rest && { ...rest, from: rest.from - byMs, to: rest.to - byMs },
      tally: tally && readEarlier(tally),
    },
  });
}
