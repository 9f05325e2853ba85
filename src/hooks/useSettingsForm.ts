import { isEqual } from 'es-toolkit';
import { type Ref, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod/mini';
import { showToast } from '../components/Feedback/Toasts';
import { useActions } from '../contexts/StoreContext';
import type { Settings } from '../model/settings';
import { useSchemaForm } from './useSchemaForm';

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
  schema: z.ZodMiniType<Partial<Settings>, Texts>,
  values: Texts,
  ref?: Ref<SettingsForm>,
): SettingsForm & { control: Control<Texts, unknown, Partial<Settings>> } {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const { control, trigger, getValues } = useSchemaForm(schema, { values });

  /** Returns what is wrong, if anything is. */
  function applyIfSound(): string | undefined {
    const { data, error } = schema.safeParse(getValues());
    if (data && !isEqual(data, schema.safeParse(values).data)) void updateSettings(data);
    return error?.issues[0]?.message;
  }

  function commit(): Promise<boolean> {
    applyIfSound();
    return trigger();
  }

  const onUnmount = useEffectEvent(() => {
    const detail = applyIfSound();
    if (detail) showToast('warning', t('forms.notChanged'), { detail });
  });
  useEffect(() => () => onUnmount(), []);
  useImperativeHandle(ref, () => ({ commit }));
  return { control, commit };
}
