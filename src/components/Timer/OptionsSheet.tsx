import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useSetting } from '../../hooks/useRecords';
import { ChoiceCard } from '../Controls/ChoiceCard';
import { Sheet } from '../Overlays/Sheet';
import { SettingSwitch } from '../Settings/SettingSwitch';
import { Type } from '../Text/Type';
import { BlockStepper } from './BlockStepper';

const WALKS = [
  { walksIn: 'focus', icon: 'walk' },
  { walksIn: 'breaks', icon: 'chair-rolling' },
  { walksIn: 'always', icon: 'infinity' },
] as const;

export function OptionsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const chosen = useSetting('walksIn');
  const title = t('timer.options.title');
  return (
    <Sheet label={title} title={title} onClose={onClose}>
      <Type variant="label" role="heading">
        {t('timer.options.iWalk')}
      </Type>
      <View role="radiogroup" aria-label={t('timer.options.iWalk')} style={styles.rows}>
        {WALKS.map(({ walksIn, icon }) => (
          <ChoiceCard
            key={walksIn}
            icon={icon}
            title={t(`timer.options.walks.${walksIn}.title`)}
            detail={t(`timer.options.walks.${walksIn}.detail`)}
            selected={walksIn === chosen}
            testID={`walk-${walksIn}`}
            onPress={() => updateSettings({ walksIn })}
          />
        ))}
      </View>
      <Type variant="label" role="heading">
        {t('timer.options.betweenRounds')}
      </Type>
      <View style={styles.rows}>
        <BlockStepper setting="shortBreakMin" testID="short-break" />
        <BlockStepper setting="longBreakMin" testID="long-break" />
        <Type variant="caption" style={styles.note}>
          {t('timer.options.longBreakNote')}
        </Type>
        <SettingSwitch
          setting="autoStartsRounds"
          label={t('timer.options.autoStart')}
          detail={t('timer.options.autoStartDetail')}
          testID="auto-start-switch"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 8 },
  note: { marginTop: -6, marginBottom: 4 },
});
