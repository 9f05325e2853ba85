import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import type { SessionPlan } from '../../model/session';
import { plannedXp, XP } from '../../rules/experience/xp';
import { doneAt, plannedStages, type Stage } from '../../rules/session/stages';
import { MINUTE_MS } from '../../rules/time/calendar';
import { size } from '../../theme';
import { Tappable } from '../Controls/Tappable';
import { layout } from '../Layout/layout';
import { deferred } from '../Navigation/deferred';
import { PlannedStrip } from '../Session/BlockStrip';
import { Icon } from '../Text/Icon';
import { Type } from '../Text/Type';

const OptionsSheet = deferred(async () => (await import('./OptionsSheet')).OptionsSheet);

function DoneAt({ stages }: { stages: Stage[] }): ReactElement {
  const { t } = useTranslation();
  const thisMinute = useAppState(({ now }) => now - (now % MINUTE_MS));
  return (
    <Type variant="caption" testID="done-at">
      {t('timer.doneAt', { time: useFormats().time(doneAt(stages, thisMinute)) })}
    </Type>
  );
}

/** What Start would set going. A tap opens the options that shape it. */
export function PlanOutline({ plan }: { plan: SessionPlan }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const settings = useAppState(state => state.data.settings);
  const stages = plannedStages(plan, settings);
  const shape = stages.length > 1 ? 'block' : 'single';
  const options = t(`timer.outline.${shape}.${settings.walksIn}`, {
    minutes: settings.shortBreakMin,
  });
  const earnings =
    plan.plannedMin === null
      ? t('timer.earnsByMinute', { xp: XP.perMinute })
      : t('timer.willEarn', { xp: plannedXp(plan.plannedMin) });
  return (
    <>
      <Tappable testID="session-options" onPress={() => setOpen(true)} style={styles.outline}>
        <View style={styles.preview}>
          {shape === 'block' ? (
            <PlannedStrip stages={stages} />
          ) : (
            <Type variant="caption" color="accent">
              {earnings}
            </Type>
          )}
        </View>
        <View style={layout.spread}>
          <View style={[layout.shrink, styles.link]}>
            <Type variant="caption" style={layout.shrink}>
              {options}
            </Type>
            <Icon name="chevron-right" size={16} color="secondary" />
          </View>
          {plan.plannedMin !== null && <DoneAt stages={stages} />}
        </View>
      </Tappable>
      {isOpen && <OptionsSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  outline: { minHeight: size.target, paddingTop: 3, paddingBottom: 6 },
  preview: { minHeight: 22, justifyContent: 'center' },
  link: { flexDirection: 'row', alignItems: 'center' },
});
