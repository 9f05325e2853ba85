import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useSetting } from '../../hooks/useRecords';
import { ChoiceCard } from '../Controls/ChoiceCard';
import { Type } from '../Text/Type';
import { SettingSwitch } from './SettingSwitch';

const SOURCES = [
  { source: 'builtin', icon: 'cellphone' },
  { source: 'health', icon: 'heart-pulse' },
] as const;

/** Walking pad mode and the step source. */
export function WalkingSettings(): ReactElement {
  const { t } = useTranslation();
  const { chooseStepSource } = useActions();
  const chosen = useSetting('stepSource');
  return (
    <>
      <SettingSwitch
        setting="walkingPadMode"
        label={t('settings.padMode.label')}
        detail={t('settings.padMode.detail')}
        testID="pad-mode-switch"
      />
      <View role="radiogroup" aria-label={t('settings.source.label')} style={styles.sources}>
        <Type variant="label">{t('settings.source.label')}</Type>
        {SOURCES.map(({ source, icon }) => (
          <ChoiceCard
            key={source}
            icon={icon}
            title={t(`settings.source.${source}.title`)}
            detail={t(`settings.source.${source}.detail`)}
            selected={source === chosen}
            testID={`source-${source}`}
            onPress={() => chooseStepSource(source)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ sources: { gap: 8 } });
