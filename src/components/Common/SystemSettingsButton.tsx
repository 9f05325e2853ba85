import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../contexts/ServicesContext';
import { Button } from './Button';

export function SystemSettingsButton(): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = usePlatform().device;
  return (
    openSystemSettings && (
      <Button
        kind="secondary"
        icon="cog-outline"
        label={t('common.openSystemSettings')}
        testID="open-system-settings"
        onPress={openSystemSettings}
      />
    )
  );
}
