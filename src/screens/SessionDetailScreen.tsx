import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../components/Controls/Button';
import { Screen, ScreenFrame } from '../components/Layout/Screen';
import { BackHeader } from '../components/Navigation/BackHeader';
import { deferred } from '../components/Navigation/deferred';
import type { StackRoutes } from '../components/Navigation/routes';
import { Dialog } from '../components/Overlays/Dialog';
import { FewStepsOffer } from '../components/Summary/FewStepsOffer';
import { OutingFigures } from '../components/Summary/OutingFigures';
import { SessionHeading } from '../components/Summary/SessionHeading';
import { ShareSessionButton } from '../components/Summary/ShareSessionButton';
import { XpBreakdown } from '../components/Summary/XpBreakdown';
import { useActions } from '../contexts/StoreContext';
import { useFormats } from '../hooks/useFormats';
import { useHistory } from '../hooks/useHistory';
import { useRecords } from '../hooks/useRecords';
import { historyAround } from '../rules/history/periods';
import { keptAmong, outingTotals } from '../rules/summary/outing';

const EditDialog = deferred(
  async () => (await import('../components/Mending/EditDialog')).EditDialog,
);

type Props = StackScreenProps<StackRoutes, 'SessionDetail'>;

export function SessionDetailScreen({ route, navigation }: Props): ReactElement {
  const { t } = useTranslation();
  const { deleteSession } = useActions();
  const formats = useFormats();
  const data = useRecords();
  const [dialog, setDialog] = useState<'edit' | 'steps' | 'delete' | null>(null);
  const close = (): void => setDialog(null);
  useHistory(historyAround(route.params.date));
  const sessions = keptAmong(data, [route.params]);
  const [session] = sessions;
  if (!session) return <ScreenFrame />;

  function remove(): void {
    close();
    navigation.goBack();
    void deleteSession(route.params);
  }

  const totals = outingTotals(data, sessions);
  return (
    <Screen
      header={<BackHeader title={formats.date(session.date, 'day')} />}
      lead={
        <>
          <SessionHeading session={session} xp={totals.xp.total} />
          <OutingFigures totals={totals} onEdit={() => setDialog('steps')} />
        </>
      }
      footer={
        <>
          <ButtonRow>
            <Button
              kind="danger"
              icon="trash-can-outline"
              label={t('summary.delete.label')}
              testID="delete-session"
              onPress={() => setDialog('delete')}
            />
            <Button
              kind="secondary"
              icon="pencil-outline"
              label={t('summary.edit')}
              testID="edit-session"
              onPress={() => setDialog('edit')}
            />
          </ButtonRow>
          <ShareSessionButton sessions={sessions} kind="primary" />
        </>
      }
    >
      <FewStepsOffer sessions={sessions} onEdit={() => setDialog('steps')} />
      <XpBreakdown sessions={sessions} totals={totals} />
      {dialog === 'steps' && <EditDialog session={session} focus="steps" onClose={close} />}
      {dialog === 'edit' && <EditDialog session={session} onClose={close} />}
      {dialog === 'delete' && (
        <Dialog
          title={t('summary.delete.title')}
          message={t('summary.delete.message')}
          confirm={{ label: t('summary.delete.label'), kind: 'danger', onPress: remove }}
          onClose={close}
        />
      )}
    </Screen>
  );
}
