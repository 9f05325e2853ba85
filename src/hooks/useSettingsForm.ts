import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { type Ref, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { type Control, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { useActions } from '../contexts/StoreContext';
import type { Settings } from '../storage/settingsSchemas';

type Texts = Record<string, string>;

export interface SettingsForm {
  /** Applies what is typed, or shows what is wrong with it. Resolves to whether it was sound. */
  commit(): Promise<boolean>;
}

/**
 * Settings that are typed. They apply when the user leaves the field or the screen, and not on each
 * key: a goal of 10,000 passes through 1,000 on the way, which would meet today's goal.
 */
export function useSettingsForm(
  schema: z.ZodType<Partial<Settings>, Texts>,
  values: Texts,
  ref?: Ref<SettingsForm>,
): SettingsForm & { control: Control<Texts, unknown, Partial<Settings>> } {
  const { updateSettings } = useActions();
  const { control, trigger, getValues } = useForm({ resolver: zodResolver(schema), values });

  function applyIfSound(): void {
    const { data } = schema.safeParse(getValues());
    if (data && !isEqual(data, schema.safeParse(values).data)) void updateSettings(data);
  }

  function commit(): Promise<boolean> {
    applyIfSound();
    return trigger();
  }

  const onUnmount = useEffectEvent(applyIfSound);
  useEffect(() => () => onUnmount(), []);
  useImperativeHandle(ref, () => ({ commit }));
  return { control, commit };
}
