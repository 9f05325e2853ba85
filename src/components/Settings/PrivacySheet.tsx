import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { space } from '../../theme';
import { layout } from '../Layout/layout';
import { Sheet } from '../Overlays/Sheet';
import { Icon } from '../Text/Icon';
import { Type } from '../Text/Type';

const SECTIONS = [
  { name: 'keeps', icon: 'shield-check-outline' },
  { name: 'reads', icon: 'heart-pulse' },
  { name: 'pad', icon: 'bluetooth' },
  { name: 'crashes', icon: 'bug-outline' },
  { name: 'control', icon: 'hand-back-right-outline' },
] as const;

export function PrivacySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet label={t('privacy.title')} title={t('privacy.title')} onClose={onClose}>
      {SECTIONS.map(({ name, icon }) => (
        <View key={name} style={styles.section}>
          <View style={layout.row}>
            <Icon name={icon} color="accent" />
            <Type variant="heading" role="heading" style={layout.fill}>
              {t(`privacy.sections.${name}.heading`)}
            </Type>
          </View>
          <Type color="secondary">{t(`privacy.sections.${name}.text`)}</Type>
        </View>
      ))}
      <Type variant="caption" centred testID="app-version">
        {t('privacy.version', { version })}
      </Type>
    </Sheet>
  );
}

const styles = StyleSheet.create({ section: { gap: 4, marginBottom: space.tight } });
