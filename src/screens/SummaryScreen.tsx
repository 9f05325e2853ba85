import { type ReactElement, useEffect } from 'react';
import { Card } from '../components/Layout/Card';
import { Screen, ScreenFrame } from '../components/Layout/Screen';
import { LevelProgress } from '../components/Level/LevelProgress';
import { DaysOffSwitch } from '../components/Streak/DaysOffSwitch';
import { StreakMoment } from '../components/Streak/StreakMoment';
import { BreakOffer } from '../components/Summary/BreakOffer';
import { SessionResult } from '../components/Summary/SessionResult';
import { SummaryActions } from '../components/Summary/SummaryActions';
import { XpHeadline } from '../components/Summary/XpHeadline';
import { useActions, useAppState } from '../contexts/StoreContext';
import { useRecords } from '../hooks/useRecords';
import { useStack } from '../hooks/useStack';
import { xpGainedBy } from '../rules/experience/sessionXp';
import { findSession } from '../rules/history/lookup';

export function SummaryScreen(): ReactElement {
  const { closeSummary } = useActions();
  const stack = useStack();
  const data = useRecords();
  const summary = useAppState(state => state.data.timer.summary);
  const session = summary?.sessions[0] ? findSession(data, summary.sessions[0]) : null;

  // The system's Back does what Done does.
  useEffect(
    () => stack.addListener('beforeRemove', () => void closeSummary()),
    [stack, closeSummary],
  );

  // A session whose month was damaged has no Summary left to show.
  useEffect(() => {
    if (session === undefined) void closeSummary();
  }, [session, closeSummary]);

  if (!summary || !session) return <ScreenFrame />;
  return (
    <Screen footer={<SummaryActions session={session} />}>
      <XpHeadline session={session} countsUp />
      <SessionResult session={session} />
      <LevelProgress gained={xpGainedBy(data, session)} />
      <StreakMoment ignites={summary.litStreak} />
      {!data.settings.daysOffAnswered && (
        <Card testID="days-off-offer">
          <DaysOffSwitch isOffer />
        </Card>
      )}
      {data.settings.walkingPadMode && !session.isBreak && <BreakOffer />}
    </Screen>
  );
}
