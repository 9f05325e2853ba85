import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import type { Session } from '../../model/session';
import { isFirstGoldenTomato, rewardsOf } from '../../rules/awards/rewards';
import type { OutingTotals } from '../../rules/summary/outing';
import { RewardShelf } from '../Celebration/RewardShelf';
import { layout } from '../Layout/layout';
import { deferred } from '../Navigation/deferred';
import { SessionRow } from '../Session/SessionRow';
import { Type } from '../Text/Type';
import { XpBreakdown } from './XpBreakdown';

const GoldenMoment = deferred(
  async () => (await import('../Celebration/GoldenMoment')).GoldenMoment,
);

/** From this window height, one row of tiles is in view under the breakdown. */
const TALL = 720;

interface Props {
  sessions: Session[];
  totals: OutingTotals;
  litStreak: boolean;
}

/** The XP's parts, the rewards, and a block's sessions. */
export function SummaryDetails({ sessions, totals, litStreak }: Props): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const rewards = rewardsOf(useRecords(), sessions);
  const golden = rewards.find(reward => isFirstGoldenTomato(reward) && !reward.isAnnounced);
  const rewardsLead = rewards.length > (useWindowDimensions().height < TALL ? 0 : 1);
  return (
    <>
      <View style={[layout.grow, layout.stack, rewardsLead && styles.reversed]}>
        <XpBreakdown sessions={sessions} totals={totals} />
        <View style={[layout.grow, styles.rewards]}>
          <RewardShelf rewards={rewards} flame={{ ignites: litStreak }} />
        </View>
      </View>
      {sessions.length > 1 && (
        <>
          <Type variant="label" role="heading">
            {t('summary.sessions')}
          </Type>
          {sessions.map(session => (
            <SessionRow key={session.id} session={session} testID="session-row" />
          ))}
        </>
      )}
      {golden && isFocused && <GoldenMoment reward={golden} />}
    </>
  );
}

const styles = StyleSheet.create({
  reversed: { flexDirection: 'column-reverse' },
  rewards: { justifyContent: 'center' },
});
