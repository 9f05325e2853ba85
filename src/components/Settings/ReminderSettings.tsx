import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { useSetting } from '../../hooks/useRecords';
import { Button } from '../Controls/Button';
import { Card } from '../Layout/Card';
import { Hint } from '../Feedback/Hint';
import { SystemSettingsButton } from '../Controls/SystemSettingsButton';
import { NextReminder } from './NextReminder';
import { NumberSettingField } from './NumberSettingField';
import { SettingSwitch } from './SettingSwitch';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { askForNotifications } = useActions();
  const { gold } = useColors();
  const permission = useAppState(state => state.notifications);
  const isOn = useSetting('remindersOn');
  const host = usePlatformServices().device.openSystemSettings ? 'phone' : 'browser';
  return (
    <>
      <SettingSwitch
        setting="remindersOn"
        label={t('settings.reminders.label')}
        detail={t(`settings.reminders.detail.${host}`)}
        testID="reminders-switch"
      />
      {permission === 'denied' && (
        <Card testID="notifications-banner" style={{ borderColor: gold }}>
          <Hint icon="bell-off-outline" text={t(`settings.reminders.refused.${host}`)} />
          <SystemSettingsButton />
        </Card>
      )}
      {permission === 'unasked' && (
        <Button
          kind="secondary"
          icon="bell-outline"
          label={t('settings.reminders.allow')}
          onPress={askForNotifications}
        />
      )}
      <NumberSettingField name="reminderIntervalMin" testID="interval-input" />
      {isOn && <NextReminder />}
    </>
  );
}
