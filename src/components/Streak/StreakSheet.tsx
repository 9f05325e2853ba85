import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { useHasOpenSession } from '../../hooks/useLive';
import { useStack } from '../../hooks/useStack';
import { useStreak } from '../../hooks/useStreak';
import { FIVE_MINUTE_PLAN } from '../../rules/session/plans';
import { nextMilestone } from '../../rules/streak/tiers';
import { Button } from '../Controls/Button';
import { Card } from '../Layout/Card';
import { FigureRow } from '../Text/Figures';
import { layout } from '../Layout/layout';
import { ProgressBar } from '../Graphics/ProgressBar';
import { Sheet } from '../Overlays/Sheet';
import { Type } from '../Text/Type';
import { ReturnButton } from '../Timer/SessionInProgress';
import { DaysOffSwitch } from './DaysOffSwitch';
import { StreakCalendar } from './StreakCalendar';
import { StreakHero } from './StreakHero';

function Milestone({ days }: { days: number }): ReactElement {
  const { t } = useTranslation();
  const milestone = nextMilestone(days);
  return (
    <Card accessible>
      <View style={layout.spread}>
        <Type variant="strong">
          {t(milestone ? 'streak.nextMilestone' : 'streak.allMilestones')}
        </Type>
        {milestone !== null && (
          <Type variant="caption">{t('streak.ofMilestone', { days, milestone })}</Type>
        )}
      </View>
      <ProgressBar tone="flame" fraction={days / (milestone ?? days)} />
    </Card>
  );
}

export function StreakSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { start } = useActions();
  const stack = useStack();
  const streak = useStreak();

  const share = (
    <Button
      kind={streak.todayCounts ? 'primary' : 'secondary'}
      icon="share-variant"
      label={t('streak.share')}
      testID="share-streak"
      onPress={() => stack.navigate('Share', { card: 'streak' })}
    />
  );
  const walk = useHasOpenSession() ? (
    <ReturnButton testID="streak-return" />
  ) : (
    <Button
      icon="play"
      label={t('streak.startQuick')}
      testID="streak-start"
      onPress={() => start(FIVE_MINUTE_PLAN)}
    />
  );

  return (
    <Sheet
      label={t('streak.sheet')}
      glow={streak.todayCounts ? 'warmGlow' : undefined}
      onClose={onClose}
      footer={streak.todayCounts ? share : walk}
    >
      <StreakHero streak={streak} />
      <Milestone days={streak.days} />
      <StreakCalendar />
      <FigureRow
        figures={[
          { value: number(streak.best), label: t('streak.best'), testID: 'best-streak' },
          {
            value: number(streak.daysCounted),
            label: t('streak.daysCounted'),
            testID: 'days-counted',
          },
        ]}
      />
      <Card>
        <DaysOffSwitch />
      </Card>
      {!streak.todayCounts && streak.days > 0 && share}
    </Sheet>
  );
}
