import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { fonts, radius, size } from '../../theme';
import { Type, useFontSize } from '../Text/Type';
import { Warning } from '../Feedback/Warning';
import { noteTyping } from './typing';

interface Props<Values extends FieldValues, Parsed> extends TextInputProps {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
  label: string;
  hint?: string;
  /** The user left the field. */
  onLeave?(): unknown;
}

/** A labelled text input of a form, with its error or hint beneath. */
export function Field<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
): ReactElement {
  const { control, name, label, hint, onLeave, autoFocus, ...input } = props;
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setFocused] = useState(false);
  const element = useRef<TextInput>(null);
  useImperativeHandle(field.ref, () => element.current);
  useEffect(() => {
    // With the input's own `autoFocus`, iOS ignores `selectTextOnFocus`.
    if (autoFocus) element.current?.focus();
  }, [autoFocus]);
  const error = fieldState.error?.message;
  const calmBorder = isFocused ? colors.accent : colors.outline;
  const look = {
    color: colors.text,
    backgroundColor: colors.background,
    borderColor: error ? colors.danger : calmBorder,
    fontSize: useFontSize('heading'),
  };
  return (
    <View style={styles.field}>
      <Type variant="label">{label}</Type>
      <TextInput
        ref={element}
        value={field.value}
        onChange={noteTyping}
        onChangeText={field.onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          field.onBlur();
          void onLeave?.();
        }}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        allowFontScaling={false}
        autoCorrect={false}
        enterKeyHint="done"
        placeholderTextColor={colors.faint}
        selectionColor={colors.accentDeep}
        style={[styles.input, look]}
        {...input}
      />
      {error !== undefined && <Warning text={error} />}
      {error === undefined && hint !== undefined && <Type variant="caption">{hint}</Type>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: size.target,
    borderWidth: 1,
    borderRadius: radius.pill,
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontFamily: fonts.bold,
  },
});
