import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { RESET_WORD, resetForm } from '../../forms/schemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Dialog } from '../Overlays/Dialog';
import { Field } from '../Controls/Field';
import { LinkRow } from '../Controls/LinkRow';

function ResetQuestion({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { resetAllData } = useActions();
  const { control, handleSubmit, setError } = useSchemaForm(resetForm(), {
    defaultValues: { word: '' },
  });
  const reset = handleSubmit(() =>
    resetAllData().catch(() => setError('word', { message: t('settings.reset.failed') })),
  );
  return (
    <Dialog
      title={t('settings.reset.title')}
      message={t('settings.reset.message')}
      confirm={{ label: t('settings.reset.label'), kind: 'danger', onPress: reset }}
      onClose={onClose}
    >
      <Field
        control={control}
        name="word"
        label={t('settings.reset.field', { word: RESET_WORD })}
        autoCapitalize="characters"
        autoFocus
        testID="reset-input"
        onSubmitEditing={() => void reset()}
      />
    </Dialog>
  );
}

export function ResetRow(): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <LinkRow
        icon="delete-forever-outline"
        tint="danger"
        label={t('settings.reset.label')}
        testID="reset-data"
        onPress={() => setAsking(true)}
      />
      {isAsking && <ResetQuestion onClose={() => setAsking(false)} />}
    </>
  );
}
