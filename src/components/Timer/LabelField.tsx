import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { labelKey } from '../../rules/session/labels';
import { Chip } from '../Controls/Chip';
import { Field } from '../Controls/Field';

interface Props<Values extends FieldValues, Parsed> extends TextInputProps {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
  /** A recent label was tapped, and is now in the field. */
  onPick?(): unknown;
}

/** A form's field for a session's label, above the recent ones. */
export function LabelField<Values extends FieldValues, Parsed>({
  onPick,
  ...input
}: Props<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  const recent = useAppState(state => state.data.timer.recentLabels);
  const { field } = useController({ control: input.control, name: input.name });
  return (
    <View style={styles.field}>
      <Field label={t('timer.label.name')} testID="label-input" {...input} />
      {recent.length > 0 && (
        <View role="group" aria-label={t('timer.label.recent')} style={styles.recent}>
          {recent.map(label => (
            <Chip
              key={label}
              label={label}
              tint={labelKey(label) === labelKey(field.value) ? 'accent' : 'text'}
              testID="recent-label"
              onPress={() => {
                field.onChange(label);
                void onPick?.();
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  recent: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
