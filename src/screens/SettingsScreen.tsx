import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../components/Navigation/BackHeader';
import { Card } from '../components/Layout/Card';
import { Screen } from '../components/Layout/Screen';
import { Segments } from '../components/Controls/Segments';
import { Type } from '../components/Text/Type';
import { BackupRows } from '../components/Settings/BackupRows';
import { CsvRow } from '../components/Settings/CsvRow';
import { DurationSettings } from '../components/Settings/DurationSettings';
import { GoalNote } from '../components/Settings/GoalNote';
import { NumberSettingField } from '../components/Settings/NumberSettingField';
import { PrivacyRow } from '../components/Settings/PrivacyRow';
import { ReminderSettings } from '../components/Settings/ReminderSettings';
import { ResetRow } from '../components/Settings/ResetRow';
import { StrideFields } from '../components/Settings/StrideFields';
import { WalkingSettings } from '../components/Settings/WalkingSettings';
import { WorkdayPicker } from '../components/Settings/WorkdayPicker';
import { WorkHoursFields } from '../components/Settings/WorkHoursFields';
import { DaysOffSwitch } from '../components/Streak/DaysOffSwitch';
import { useActions } from '../contexts/StoreContext';
import { useSetting } from '../hooks/useRecords';
import { space } from '../theme';

const UNITS = ['km', 'mi'] as const;

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card style={{ gap: space.inset }}>
      <Type variant="heading" role="heading">
        {title}
      </Type>
      {children}
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  return (
    <Screen header={<BackHeader title={t('settings.title')} />}>
      <Section title={t('settings.sections.goal')}>
        <NumberSettingField name="dailyStepGoal" testID="goal-input" />
        <GoalNote />
        <Segments
          label={t('settings.units.label')}
          options={UNITS}
          value={useSetting('units')}
          labelOf={units => t(`settings.units.${units}`)}
          onChange={units => updateSettings({ units })}
          testID="units"
        />
        <StrideFields />
      </Section>
      <Section title={t('settings.sections.walking')}>
        <WalkingSettings />
      </Section>
      <Section title={t('settings.sections.durations')}>
        <DurationSettings />
      </Section>
      <Section title={t('settings.sections.work')}>
        <WorkHoursFields />
        <WorkdayPicker />
        <DaysOffSwitch />
      </Section>
      <Section title={t('settings.sections.reminders')}>
        <ReminderSettings />
      </Section>
      <Section title={t('settings.sections.data')}>
        <BackupRows />
        <CsvRow />
        <PrivacyRow />
        <ResetRow />
      </Section>
    </Screen>
  );
}
