import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { typedLabel } from '../../forms/label';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button } from '../Controls/Button';
import { Dialog } from '../Overlays/Dialog';
import { LabelField } from './LabelField';

export function LabelDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { chooseLabel } = useActions();
  const present = useAppState(state => state.data.timer.label);
  const { control, handleSubmit } = useSchemaForm(z.object({ label: typedLabel() }), {
    defaultValues: { label: present ?? '' },
  });
  function choose(label: string | null): void {
    void chooseLabel(label);
    onClose();
  }
  const save = handleSubmit(({ label }) => choose(label));
  return (
    <Dialog
      title={t('timer.label.question')}
      confirm={{ label: t('common.save'), onPress: save }}
      onClose={onClose}
    >
      <LabelField
        autoFocus
        selectTextOnFocus
        control={control}
        name="label"
        onSubmitEditing={() => void save()}
        onPick={save}
      />
      {present !== null && (
        <Button
          kind="secondary"
          icon="tag-off-outline"
          label={t('timer.label.remove')}
          testID="label-remove"
          onPress={() => choose(null)}
        />
      )}
    </Dialog>
  );
}
