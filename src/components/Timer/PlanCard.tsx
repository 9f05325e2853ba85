import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanChoice } from '../../hooks/usePlanChoice';
import { LIMITS } from '../../model/limits';
import { size } from '../../theme';
import { StepperRow } from '../Controls/Stepper';
import { Card } from '../Layout/Card';
import { Type } from '../Text/Type';
import { BlockStepper } from './BlockStepper';
import { PlanOutline } from './PlanOutline';

const ROW_GAP = 4;

export function PlanCard(props: PlanChoice & { compact: boolean }): ReactElement {
  const { plan, stepDuration, compact } = props;
  const { t } = useTranslation();
  const minutes = plan.plannedMin;
  return (
    <Card style={[styles.card, compact && styles.packed]}>
      <View style={styles.rows}>
        {minutes === null ? (
          <>
            <Type variant="title" centred>
              {t('timer.openEnded')}
            </Type>
            <Type variant="caption" centred>
              {t('timer.openEndedLimits')}
            </Type>
          </>
        ) : (
          <>
            <StepperRow
              name={t('timer.focus')}
              value={t('common.minutes', { minutes })}
              testID="duration"
              canDecrease={minutes > LIMITS.durationMin.min}
              canIncrease={minutes < LIMITS.durationMin.max}
              onStep={stepDuration}
            />
            <BlockStepper setting="rounds" testID="rounds" />
          </>
        )}
      </View>
      <PlanOutline plan={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 10, paddingBottom: 4, paddingHorizontal: 14 },
  packed: { paddingTop: 5, paddingBottom: 0 },
  // As tall for End of day, so that nothing jumps when the type changes.
  rows: { minHeight: 2 * size.target + ROW_GAP, justifyContent: 'center', gap: ROW_GAP },
});
