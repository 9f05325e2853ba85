import { isEqual, mapValues } from 'es-toolkit';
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
 * key: a goal of 10,000 passes through 1,000 on the way, which would meet today's goal. Until then
 * a sound value is kept as a draft, in case the app is closed.
 */
export function useSettingsForm(
  schema: z.ZodMiniType<Partial<Settings>, Texts>,
  values: Texts,
  ref?: Ref<SettingsForm>,
): SettingsForm & { control: Control<Texts, unknown, Partial<Settings>> } {
  const { t } = useTranslation();
  const { updateSettings, draftSettings } = useActions();
  const { control, trigger, getValues, subscribe } = useSchemaForm(schema, { values });
  const dropDraft = (): void => draftSettings(mapValues(values, () => undefined));

  function readTyped(): { change?: Partial<Settings>; problem?: string } {
    const { data, error } = schema.safeParse(getValues());
    if (error) return { problem: error.issues[0]?.message };
    return isEqual(data, schema.safeParse(values).data) ? {} : { change: data };
  }

  /** Returns what is wrong, if anything is. */
  function applyIfSound(): string | undefined {
    const { change, problem } = readTyped();
    if (change) void updateSettings(change).then(dropDraft);
    return problem;
  }

  function commit(): Promise<boolean> {
    applyIfSound();
    return trigger();
  }

  const onTyping = useEffectEvent(() => {
    const { change } = readTyped();
    if (change) draftSettings(change);
    else dropDraft();
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && onTyping(),
      }),
    [subscribe],
  );

  const onUnmount = useEffectEvent(() => {
    const detail = applyIfSound();
    if (detail) showToast('warning', t('forms.notChanged'), { detail });
  });
  useEffect(() => () => onUnmount(), []);
  useImperativeHandle(ref, () => ({ commit }));
  return { control, commit };
}
