import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { Button } from './Button';

export function SystemSettingsButton(): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = usePlatformServices().device;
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
