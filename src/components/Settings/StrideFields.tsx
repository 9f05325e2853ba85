import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { strideForm } from '../../forms/settings';
import { useFormats } from '../../hooks/useFormats';
import { useSetting } from '../../hooks/useRecords';
import { useSettingsForm } from '../../hooks/useSettingsForm';
import { strideIn, type StrideUnit } from '../../rules/settings/stride';
import { Field } from '../Controls/Field';
import { FieldPair } from '../Controls/FieldPair';
import { Type } from '../Text/Type';

function StrideField({ unit, testID }: { unit: StrideUnit; testID: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const stride = strideIn(unit, useSetting('strideCm'));
  const { control, commit } = useSettingsForm(strideForm(unit), {
    strideCm: formats.number(stride, Number.isInteger(stride) ? 0 : 1),
  });
  return (
    <Field
      control={control}
      name="strideCm"
      label={t(`settings.stride.${unit}`)}
      inputMode={unit === 'cm' ? 'numeric' : 'decimal'}
      testID={testID}
      onLeave={commit}
    />
  );
}

/** With miles there is a field for each unit, since "32" or "55" would be sound in either. */
export function StrideFields(): ReactElement {
  const { t } = useTranslation();
  const takesInches = useSetting('units') === 'mi';
  return (
    <View style={{ gap: 6 }}>
      <FieldPair>
        <StrideField unit="cm" testID="stride-input" />
        {takesInches && <StrideField unit="inches" testID="stride-inches-input" />}
      </FieldPair>
      <Type variant="caption">{t('settings.stride.advice')}</Type>
    </View>
  );
}
