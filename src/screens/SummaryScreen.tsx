import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { Screen, ScreenFrame } from '../components/Layout/Screen';
import type { EditFocus } from '../components/Mending/EditDialog';
import { deferred } from '../components/Navigation/deferred';
import { StrideOffer } from '../components/Pad/StrideOffer';
import { CountedEarlierNote } from '../components/Streak/CountedEarlierNote';
import { DaysOffOffer } from '../components/Streak/DaysOffOffer';
import { FewStepsOffer } from '../components/Summary/FewStepsOffer';
import { ForgottenQuestion } from '../components/Summary/ForgottenQuestion';
import { OutingFigures } from '../components/Summary/OutingFigures';
import { SummaryActions } from '../components/Summary/SummaryActions';
import { SummaryDetails } from '../components/Summary/SummaryDetails';
import { SummaryScene } from '../components/Summary/SummaryScene';
import { useActions, useAppState } from '../contexts/StoreContext';
import { blockOutcome, sessionOutcome } from '../format/labels';
import { useFormats } from '../hooks/useFormats';
import { useRecords } from '../hooks/useRecords';
import { useStack } from '../hooks/useStack';
import { keptAmong, outingTotals } from '../rules/summary/outing';

const EditOneOf = deferred(async () => (await import('../components/Mending/EditOneOf')).EditOneOf);

export function SummaryScreen(): ReactElement {
  const { closeSummary } = useActions();
  const stack = useStack();
  const formats = useFormats();
  const data = useRecords();
  const summary = useAppState(state => state.data.timer.summary);
  const isHeadlineUp = useDeferredValue(true, false);
  const [editing, edit] = useState<EditFocus | null>(null);
  const sessions = keptAmong(data, summary?.sessions ?? []);
  const last = sessions.at(-1);

  // The system's Back does what Done does.
  useEffect(
    () => stack.addListener('beforeRemove', () => void closeSummary()),
    [stack, closeSummary],
  );

  // Its sessions may all have been deleted, or their month damaged.
  const isEmptied = summary !== null && !last;
  useEffect(() => {
    if (isEmptied) void closeSummary();
  }, [isEmptied, closeSummary]);

  if (!summary || !last) return <ScreenFrame />;
  const totals = outingTotals(data, sessions);
  const outcome = sessions.length > 1 ? blockOutcome(sessions) : sessionOutcome(last);
  return (
    <Screen
      picture={
        <SummaryScene
          outcome={`${outcome} · ${formats.time(last.endedAt, last.zone)}`}
          xp={totals.xp.total}
          walkedM={totals.distanceM}
        />
      }
      lead={<OutingFigures totals={totals} onEdit={() => edit('steps')} />}
      footer={<SummaryActions sessions={sessions} />}
    >
      {isHeadlineUp && (
        <>
          {summary.asksIfForgotten && <ForgottenQuestion onEdit={() => edit('minutes')} />}
          <DaysOffOffer />
          <CountedEarlierNote sessions={sessions} />
          <FewStepsOffer sessions={sessions} onEdit={() => edit('steps')} />
          <StrideOffer sessions={sessions} />
          <SummaryDetails sessions={sessions} totals={totals} litStreak={summary.litStreak} />
        </>
      )}
      {editing && <EditOneOf sessions={sessions} focus={editing} onClose={() => edit(null)} />}
    </Screen>
  );
}
