import type { ComponentProps, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { MendText } from '../../forms/mending';
import { Field } from '../Controls/Field';

type Props<Parsed> = ComponentProps<typeof Field<MendText, Parsed>> & { offered: string };

/**
 * Shows `offered` until it is typed in. It reads the typing itself: a phone's dialog gets its props
 * one render late, and an input that is handed its old text moves the cursor.
 */
export function OfferingField<Parsed>({ offered, ...field }: Props<Parsed>): ReactElement {
  const typed = useWatch({ control: field.control, name: field.name });
  return <Field {...field} value={typed ?? offered} />;
}
