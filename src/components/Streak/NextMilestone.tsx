import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nextMilestone } from '../../rules/streak/tiers';
import { ProgressBar } from '../Graphics/ProgressBar';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';

export function NextMilestone({ days }: { days: number }): ReactElement {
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
