import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { type NumberSetting, numberSetting } from '../../forms/settings';
import { useFormats } from '../../hooks/useFormats';
import { useSetting } from '../../hooks/useRecords';
import { type SettingsForm, useSettingsForm } from '../../hooks/useSettingsForm';
import { LIMITS } from '../../model/limits';
import { Field } from '../Controls/Field';

interface Props {
  name: NumberSetting;
  testID: string;
  ref?: Ref<SettingsForm>;
  onSubmit?(): void;
}

export function NumberSettingField({ name, testID, ref, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { control, commit } = useSettingsForm(
    z.object({ [name]: numberSetting(name, formats) }),
    { [name]: formats.number(useSetting(name)) },
    ref,
  );
  const { min, max } = LIMITS[name];
  return (
    <Field
      control={control}
      name={name}
      label={t(`settings.${name}.label`)}
      hint={t(`settings.${name}.hint`, { min: formats.number(min), max: formats.number(max) })}
      inputMode="numeric"
      testID={testID}
      onLeave={commit}
      onSubmitEditing={onSubmit}
    />
  );
}
