import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MendText } from '../../forms/mending';
import { useFormats } from '../../hooks/useFormats';
import type { Session } from '../../model/session';
import { Field } from '../Controls/Field';
import { FieldPair } from '../Controls/FieldPair';

interface Props<Parsed> {
  control: Control<MendText, unknown, Parsed>;
  /** The figures that a field shows until it is typed in, and hints at once it is emptied. */
  followed: Session | null;
  /** The steps are ready to be typed over. */
  autoFocus?: boolean;
  onSubmit(): void;
}

export function FigureFields<Parsed>(props: Props<Parsed>): ReactElement {
  const { control, followed, autoFocus, onSubmit } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const text = useWatch({ control });
  const steps = followed ? formats.number(followed.steps) : '';
  const distance = followed ? formats.distance(followed.distanceM) : '';
  const shared = { control, selectTextOnFocus: true, onSubmitEditing: onSubmit };
  return (
    <FieldPair>
      <Field
        {...shared}
        name="steps"
        label={t('common.steps')}
        value={text.steps ?? steps}
        placeholder={steps}
        inputMode="numeric"
        autoFocus={autoFocus}
        testID="steps-input"
      />
      <Field
        {...shared}
        name="distanceM"
        label={t('mending.distance', { unit: formats.distanceUnit })}
        value={text.distanceM ?? distance}
        placeholder={distance}
        inputMode="decimal"
        testID="distance-input"
      />
    </FieldPair>
  );
}
