import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { sizeToFit } from '../../format/figureWidth';
import { totalsNote } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { inWholeMoves, useLive } from '../../hooks/useLive';
import { useRecords, useToday } from '../../hooks/useRecords';
import { dayOf } from '../../rules/history/lookup';
import { totalsBetween } from '../../rules/history/periods';
import type { LiveFigures } from '../../rules/session/live';
import { radius } from '../../theme';
import { Ring } from '../Graphics/Ring';
import { layout } from '../Layout/layout';
import { Type, useFontSize } from '../Text/Type';

/** Null unless a session of today is open. One from before midnight counts once it is filed. */
const useLiveToday = <T extends string | number>(select: (live: LiveFigures) => T): T | null =>
  useLive((live, { data, today }) => (data.timer.open?.date === today ? select(live) : null));

function StepCount({ filed, diameter }: { filed: number; diameter: number }): ReactElement {
  const text = useFormats().number(filed + (useLiveToday(live => live.steps) ?? 0));
  const size = sizeToFit(text, diameter * 0.64, diameter * 0.21);
  return (
    <Type variant="figure" size={size} testID="today-steps">
      {text}
    </Type>
  );
}

/** Today's steps against the goal, with those of the open session. */
export function StepRing({ diameter }: { diameter: number }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { steps, goal } = dayOf(useRecords(), useToday());
  const creeping = useLiveToday(live =>
    inWholeMoves((steps + live.steps) / goal, Math.PI * diameter),
  );
  return (
    <View style={[layout.centre, { width: diameter, height: diameter }]}>
      <Ring
        backed
        glides={creeping === null}
        diameter={diameter}
        thickness={diameter * 0.09}
        fraction={creeping ?? steps / goal}
      />
      <StepCount filed={steps} diameter={diameter} />
      <Type
        size={Math.max(11, diameter * 0.12)}
        aria-label={t('timer.ofGoalSpoken', { goal: number(goal) })}
        testID="today-goal"
      >
        {t('timer.ofGoal', { goal: number(goal) })}
      </Type>
    </View>
  );
}

/** Says so if any of the ring's steps are estimated. */
export function EstimateTag(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const filed = totalsBetween(useRecords(), today, today);
  const note =
    useLiveToday(({ steps, stepsNote }) => {
      if (stepsNote === 'partlyEstimated') return t('common.stepsNotes.partlyEstimated');
      const estimatedSteps = filed.estimatedSteps + (stepsNote === 'estimated' ? steps : 0);
      return totalsNote({ ...filed, steps: filed.steps + steps, estimatedSteps });
    }) ?? totalsNote(filed);
  const [backgroundColor, size] = [useColors().scrim, useFontSize('label')];
  return note ? (
    <View style={[styles.tag, { backgroundColor }]}>
      <Type size={size} testID="today-note">
        {t('timer.stepsAre', { note })}
      </Type>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  tag: { marginTop: 3, paddingHorizontal: 7, paddingVertical: 1, borderRadius: radius.pill },
});
