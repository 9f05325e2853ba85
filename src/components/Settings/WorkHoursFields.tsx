import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLargeText } from '../../contexts/TextScaleContext';
import { workHoursForm } from '../../forms/schemas';
import { useFormats } from '../../hooks/useFormats';
import { useSetting } from '../../hooks/useRecords';
import { type SettingsForm, useSettingsForm } from '../../hooks/useSettingsForm';
import { Field } from '../Controls/Field';
import { layout } from '../Layout/layout';

const FIELDS = [
  { name: 'workStart', testID: 'work-start-input' },
  { name: 'workEnd', testID: 'work-end-input' },
] as const;

export function WorkHoursFields({ ref }: { ref?: Ref<SettingsForm> }): ReactElement {
  const { t } = useTranslation();
  const { timeOfDay } = useFormats();
  const flexBasis = useLargeText() ? '100%' : '40%';
  const { control, commit } = useSettingsForm(
    workHoursForm(),
    { workStart: timeOfDay(useSetting('workStart')), workEnd: timeOfDay(useSetting('workEnd')) },
    ref,
  );
  return (
    <View style={layout.tiles}>
      {FIELDS.map(field => (
        <View key={field.name} style={{ flexGrow: 1, flexBasis }}>
          <Field
            {...field}
            control={control}
            label={t(`settings.${field.name}`)}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            onLeave={commit}
          />
        </View>
      ))}
    </View>
  );
}
