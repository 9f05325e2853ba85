import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { editForm, wholeMinutesOf } from '../../forms/mending';
import { useFormats } from '../../hooks/useFormats';
import { useRecords } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { Session } from '../../model/session';
import { xpGainedBy } from '../../rules/experience/sessionXp';
import { edited, isEdited } from '../../rules/mending/edit';
import { Button } from '../Controls/Button';
import { Field } from '../Controls/Field';
import { LabelField } from '../Timer/LabelField';
import { FigureFields } from './FigureFields';
import { MendDialog } from './MendDialog';
import { usePreview } from './usePreview';
import { XpPreview } from './XpPreview';

/** The field that is ready to be typed over. */
export type EditFocus = 'steps' | 'minutes';

interface Props {
  session: Session;
  focus?: EditFocus;
  onClose(): void;
}

export function EditDialog({ session, focus, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { editSession } = useActions();
  const [putsBack, setPutsBack] = useState(false);
  const base = edited(session, { putsBack });

  const schema = editForm(base, useFormats());
  const { control, handleSubmit, formState, reset } = useSchemaForm(schema, {
    defaultValues: { minutes: `${wholeMinutesOf(session)}`, label: session.label ?? '' },
  });
  const text = useWatch({ control });
  const edit = schema.safeParse(text).data;
  const draft = edit ? edited(base, edit) : null;
  const preview = usePreview(session.date, draft);

  function putBack(): void {
    setPutsBack(true);
    reset({ minutes: `${wholeMinutesOf(edited(session, { putsBack: true }))}`, label: text.label });
  }
  const submit = handleSubmit(typed => {
    if (!preview.foresight) return;
    void editSession(session, { ...typed, putsBack });
    onClose();
  });
  const save = (): void => void submit();
  const shared = { control, selectTextOnFocus: true, onSubmitEditing: save };

  return (
    <MendDialog
      title={t('mending.edit')}
      saveLabel={t('common.save')}
      hasChanges={putsBack || Object.keys(formState.dirtyFields).length > 0}
      onSave={save}
      onClose={onClose}
    >
      <Field
        {...shared}
        name="minutes"
        label={t('mending.minutes')}
        inputMode="numeric"
        autoFocus={focus === 'minutes'}
        testID="minutes-input"
      />
      <FigureFields
        control={control}
        followed={preview.foresight?.session ?? draft ?? base}
        autoFocus={focus === 'steps'}
        onSubmit={save}
      />
      <XpPreview preview={preview} xpBefore={xpGainedBy(useRecords(), session)} />
      {isEdited(base) && (
        <Button
          kind="secondary"
          icon="undo-variant"
          label={t(session.isAdded ? 'mending.putBackAdded' : 'mending.putBack')}
          testID="put-back"
          onPress={putBack}
        />
      )}
      {!session.isBreak && <LabelField {...shared} name="label" />}
    </MendDialog>
  );
}
