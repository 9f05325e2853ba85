import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nextMilestone } from '../../rules/streak/tiers';
import { ProgressBar } from '../Graphics/ProgressBar';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';

export function NextMilestone({ days }: { days: number }): ReactElement {
  const { t } = useTranslation();
  const milestone = nextMilestone(days);
  return (
    <View accessible style={styles.milestone}>
      <View style={layout.spread}>
        <Type variant="strong">
          {t(milestone ? 'streak.nextMilestone' : 'streak.allMilestones')}
        </Type>
        {milestone !== null && (
          <Type variant="caption">{t('streak.ofMilestone', { days, milestone })}</Type>
        )}
      </View>
      <ProgressBar tone="flame" fraction={days / (milestone ?? days)} />
    </View>
  );
}

const styles = StyleSheet.create({ milestone: { gap: 6, paddingHorizontal: 4 } });
