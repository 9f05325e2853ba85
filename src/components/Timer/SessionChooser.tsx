import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../contexts/TextScaleContext';
import type { PlanChoice } from '../../hooks/usePlanChoice';
import { useSetting } from '../../hooks/useRecords';
import { plannedXp, XP } from '../../rules/experience/xp';
import { SESSION_TYPES } from '../../rules/session/plans';
import { Card } from '../Layout/Card';
import { ChoiceCard } from '../Controls/ChoiceCard';
import { layout } from '../Layout/layout';
import { Stepper } from '../Controls/Stepper';
import { Type } from '../Text/Type';
import { TYPE_ICONS } from '../Session/typeIcons';

export function SessionChooser({ plan, chooseType, stepDuration }: PlanChoice): ReactElement {
  const { t } = useTranslation();
  const presets = { ...useSetting('defaultDurations'), endOfDay: 0 };
  const flexBasis = useLargeText() ? '100%' : '40%';
  return (
    <>
      <Type variant="label" role="heading" style={styles.heading}>
        {t('timer.choose')}
      </Type>
      <View role="radiogroup" aria-label={t('timer.choose')} style={layout.tiles}>
        {SESSION_TYPES.map(type => (
          <ChoiceCard
            key={type}
            icon={TYPE_ICONS[type]}
            title={t(`common.types.${type}`)}
            detail={t(`timer.typeDetail.${type}`, { minutes: presets[type] })}
            selected={type === plan.type}
            testID={`type-${type === 'endOfDay' ? 'end-of-day' : type}`}
            onPress={() => chooseType(type)}
            style={{ flexGrow: 1, flexBasis }}
          />
        ))}
      </View>
      <Card style={styles.duration}>
        {plan.plannedMin === null ? (
          <>
            <Type variant="title" centred>
              {t('timer.openEnded')}
            </Type>
            <Type variant="caption" centred>
              {t('timer.openEndedXp', { perMinute: XP.perMinute })}
            </Type>
          </>
        ) : (
          <Stepper name={t('timer.duration')} testID="duration" onStep={stepDuration}>
            <Type variant="figure" size={28} testID="duration-value" centred>
              {t('common.minutes', { minutes: plan.plannedMin })}
            </Type>
            <Type variant="caption" centred>
              {t('timer.willEarn', { xp: plannedXp(plan.plannedMin) })}
            </Type>
          </Stepper>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 4 },
  duration: {
    minHeight: 81,
    justifyContent: 'center',
    gap: 0,
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
});
