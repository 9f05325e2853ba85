import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MendText } from '../../forms/mending';
import { useFormats } from '../../hooks/useFormats';
import type { Session } from '../../model/session';
import { FieldPair } from '../Controls/FieldPair';
import { OfferingField } from './OfferingField';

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
  const steps = followed ? formats.number(followed.steps) : '';
  const distance = followed ? formats.distance(followed.distanceM) : '';
  const shared = { control, selectTextOnFocus: true, onSubmitEditing: onSubmit };
  return (
    <FieldPair>
      <OfferingField
        {...shared}
        name="steps"
        label={t('common.steps')}
        offered={steps}
        placeholder={steps}
        inputMode="numeric"
        autoFocus={autoFocus}
        testID="steps-input"
      />
      <OfferingField
        {...shared}
        name="distanceM"
        label={t('mending.distance', { unit: formats.distanceUnit })}
        offered={distance}
        placeholder={distance}
        inputMode="decimal"
        testID="distance-input"
      />
    </FieldPair>
  );
}
