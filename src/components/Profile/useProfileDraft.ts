import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { profileForm } from '../../forms/schemas';
import { usePhoto } from '../../hooks/usePhoto';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useHoldsUpdateBack } from '../../hooks/useUpdateOffer';
import { showToast } from '../Feedback/Toasts';

export interface ProfileDraft {
  control: Control<{ displayName: string }>;
  photo: string | null | undefined;
  setPhoto(photo: string | null): void;
  /** The form differs from the profile that the rest of the app shows. */
  hasEdits: boolean;
  /** A restart would find all that the form shows. */
  isStored: boolean;
  /** Calls back once the app has the edits. A bad name stops it. */
  save(onTaken?: () => void): Promise<void>;
}

/** The profile as the user is editing it. */
export function useProfileDraft(): ProfileDraft {
  const { t } = useTranslation();
  const { saveProfile } = useActions();
  const savedPhoto = usePhoto();
  const isUnsaved = useAppState(state => state.isUnsaved);
  const [newPhoto, setNewPhoto] = useState<string | null>();
  const { control, handleSubmit, reset, formState } = useSchemaForm(profileForm(), {
    values: { displayName: useAppState(state => state.data.profile.displayName) },
  });
  // The form's own flag drops when it takes the new name from the store, before the write answers.
  const [isSaving, setSaving] = useState(false);
  const hasEdits = formState.isDirty || newPhoto !== undefined;
  const isStored = !hasEdits && !isSaving && !isUnsaved;
  useHoldsUpdateBack(hasEdits);

  const save: ProfileDraft['save'] = onTaken =>
    handleSubmit(async ({ displayName }) => {
      if (isStored || isSaving) return;
      Keyboard.dismiss();
      setSaving(true);
      const isTaken = await saveProfile({ displayName, photo: newPhoto });
      setSaving(false);
      if (!isTaken) return showToast('warning', t('notices.saveFailed.text'));
      reset({ displayName });
      setNewPhoto(undefined);
      onTaken?.();
    })();

  return {
    control,
    photo: newPhoto === undefined ? savedPhoto : newPhoto,
    setPhoto: photo => setNewPhoto(photo === savedPhoto ? undefined : photo),
    hasEdits,
    isStored,
    save,
  };
}
