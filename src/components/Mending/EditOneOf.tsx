import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../model/session';
import { Dialog } from '../Overlays/Dialog';
import { SessionRow } from '../Session/SessionRow';
import { EditDialog, type EditFocus } from './EditDialog';

interface Props {
  sessions: Session[];
  focus: EditFocus;
  onClose(): void;
}

/** Edit, which for a block first asks for the session. */
export function EditOneOf({ sessions, ...dialog }: Props): ReactElement {
  const { t } = useTranslation();
  const [chosenId, choose] = useState<string>();
  const session = sessions.find(({ id }) => sessions.length === 1 || id === chosenId);
  if (session) return <EditDialog session={session} {...dialog} />;
  return (
    <Dialog title={t('summary.editWhich')} onClose={dialog.onClose}>
      {sessions.map(each => (
        <SessionRow
          key={each.id}
          session={each}
          testID="edit-choice"
          onPress={() => choose(each.id)}
        />
      ))}
    </Dialog>
  );
}
