import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { workHoursForm } from '../../forms/settings';
import { useFormats } from '../../hooks/useFormats';
import { useSetting } from '../../hooks/useRecords';
import { type SettingsForm, useSettingsForm } from '../../hooks/useSettingsForm';
import { Field } from '../Controls/Field';
import { FieldPair } from '../Controls/FieldPair';

const FIELDS = [
  { name: 'workStart', testID: 'work-start-input' },
  { name: 'workEnd', testID: 'work-end-input' },
] as const;

export function WorkHoursFields({ ref }: { ref?: Ref<SettingsForm> }): ReactElement {
  const { t } = useTranslation();
  const { timeOfDay } = useFormats();
  const { control, commit } = useSettingsForm(
    workHoursForm(),
    { workStart: timeOfDay(useSetting('workStart')), workEnd: timeOfDay(useSetting('workEnd')) },
    ref,
  );
  return (
    <FieldPair>
      {FIELDS.map(field => (
        <Field
          key={field.name}
          {...field}
          control={control}
          label={t(`settings.${field.name}`)}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          onLeave={commit}
        />
      ))}
    </FieldPair>
  );
}
