import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { correctionForm } from '../../forms/schemas';
import { useFormats } from '../../hooks/useFormats';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { Session } from '../../model/session';
import { Dialog } from '../Overlays/Dialog';
import { Field } from '../Controls/Field';

export function StepsDialog({
  session,
  onClose,
}: {
  session: Session;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { editSession } = useActions();
  const formats = useFormats();
  const { control, handleSubmit } = useSchemaForm(correctionForm(session, formats), {
    defaultValues: { steps: formats.number(session.steps) },
  });
  const submit = handleSubmit(({ steps }) => {
    void editSession(session, { steps });
    onClose();
  });
  return (
    <Dialog
      title={t('summary.correct.title')}
      message={t('summary.correct.message')}
      confirm={{ label: t('common.save'), onPress: submit }}
      onClose={onClose}
    >
      <Field
        control={control}
        name="steps"
        label={t('common.steps')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        testID="steps-input"
        onSubmitEditing={() => void submit()}
      />
    </Dialog>
  );
}
