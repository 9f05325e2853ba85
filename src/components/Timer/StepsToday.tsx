import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../contexts/TextScaleContext';
import { sizeToFit } from '../../format/figureWidth';
import { totalsNote } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { useRecords, useToday } from '../../hooks/useRecords';
import { dayOf } from '../../rules/history/lookup';
import { totalsBetween } from '../../rules/history/periods';
import { space } from '../../theme';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Ring } from '../Graphics/Ring';
import { Type } from '../Text/Type';

export function StepsToday({ compact }: { compact: boolean }): ReactElement {
  const { t } = useTranslation();
  const { number, distanceWithUnit } = useFormats();
  const [data, today] = [useRecords(), useToday()];
  const { steps, goal, goalMet, distanceM } = dayOf(data, today);
  const note = totalsNote(totalsBetween(data, today, today));
  const isStacked = useLargeText();
  const usual = compact ? 112 : 134;
  const diameter = isStacked ? 200 : usual;
  return (
    <Card accessible style={[styles.card, !isStacked && styles.beside]}>
      <View style={[layout.centre, { width: diameter, height: diameter }]}>
        <Ring glides diameter={diameter} thickness={diameter * 0.09} fraction={steps / goal} />
        <Type
          variant="figure"
          size={sizeToFit(number(steps), diameter * 0.64, diameter * 0.19)}
          testID="today-steps"
        >
          {number(steps)}
        </Type>
        <Type variant="caption" size={Math.max(12, diameter * 0.1)} testID="today-goal">
          {t('timer.ofGoal', { goal: number(goal) })}
        </Type>
      </View>
      <View style={[layout.shrink, styles.words]}>
        <Type variant="label">{t('timer.stepsToday')}</Type>
        <Type variant="title" color={goalMet ? 'accent' : 'text'}>
          {goalMet ? t('timer.goalReached') : t('timer.toGo', { steps: number(goal - steps) })}
        </Type>
        <Type variant="caption">
          {t(note ? 'timer.soFarWithNote' : 'timer.soFar', {
            distance: distanceWithUnit(distanceM),
            note,
          })}
        </Type>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.inset, padding: 13 },
  beside: { flexDirection: 'row' },
  words: { gap: 2 },
});
