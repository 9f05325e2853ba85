import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import {
  type FieldValues,
  type Path,
  useForm,
  type UseFormProps,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import * as z from 'zod/mini';

/**
 * Every form of the app. An error goes as soon as typing makes it untrue, in whichever field the
 * typing is. A new one waits until the field is left or the form is submitted.
 */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.core.$ZodType<Parsed, Typed>,
  start: Pick<UseFormProps<NoInfer<Typed>>, 'values' | 'defaultValues'>,
): UseFormReturn<Typed, unknown, Parsed> {
  const form = useForm<Typed, unknown, Parsed>({
    ...start,
    resolver: zodResolver(schema),
    reValidateMode: 'onBlur',
  });

  const dropUntrueErrors = useEffectEvent((typed: FieldValues) => {
    const standing = z.safeParse(schema, typed).error?.issues ?? [];
    for (const name of Object.keys(typed) as Path<Typed>[]) {
      const shown = form.getFieldState(name).error?.message;
      const isTrue = standing.some(({ path, message }) => path[0] === name && message === shown);
      if (shown !== undefined && !isTrue) form.clearErrors(name);
    }
  });
  const typed = useWatch({ control: form.control });
  useEffect(() => dropUntrueErrors(typed), [typed]);
  return form;
}
