import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingSwitch } from '../Settings/SettingSwitch';

export function DaysOffSwitch(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingSwitch
      setting="daysOff"
      label={t('streak.daysOff.label')}
      detail={t('streak.daysOff.detail')}
      testID="days-off-switch"
    />
  );
}
