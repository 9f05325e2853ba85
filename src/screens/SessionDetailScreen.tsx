import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../components/Navigation/BackHeader';
import { Button } from '../components/Controls/Button';
import { Dialog } from '../components/Overlays/Dialog';
import { Screen, ScreenFrame } from '../components/Layout/Screen';
import { Type } from '../components/Text/Type';
import type { StackRoutes } from '../components/Navigation/routes';
import { SessionResult } from '../components/Summary/SessionResult';
import { ShareSessionButton } from '../components/Summary/ShareSessionButton';
import { XpHeadline } from '../components/Summary/XpHeadline';
import { useActions } from '../contexts/StoreContext';
import { clockText } from '../format/clockText';
import { useFormats } from '../hooks/useFormats';
import { useHistory } from '../hooks/useHistory';
import { useRecords } from '../hooks/useRecords';
import { findSession } from '../rules/history/lookup';
import { historyAround } from '../rules/history/periods';
import { isKept } from '../rules/session/finished';

type Props = StackScreenProps<StackRoutes, 'SessionDetail'>;

export function SessionDetailScreen({ route, navigation }: Props): ReactElement {
  const { t } = useTranslation();
  const { deleteSession } = useActions();
  const formats = useFormats();
  const [isAsking, setAsking] = useState(false);
  useHistory(historyAround(route.params.date));
  const session = findSession(useRecords(), route.params);
  if (!session || !isKept(session)) return <ScreenFrame />;

  function remove(): void {
    setAsking(false);
    navigation.goBack();
    void deleteSession(route.params);
  }

  const times = {
    from: formats.time(session.startedAt, session.zone),
    to: formats.time(session.endedAt, session.zone),
    paused: clockText(session.pausedSec),
  };
  return (
    <Screen
      header={<BackHeader title={formats.date(session.date, 'day')} />}
      footer={
        <>
          <Button
            kind="danger"
            icon="trash-can-outline"
            label={t('stats.delete.label')}
            testID="delete-session"
            onPress={() => setAsking(true)}
          />
          <ShareSessionButton session={session} kind="primary" />
        </>
      }
    >
      <XpHeadline session={session} />
      <SessionResult session={session} />
      <Type variant="caption" centred>
        {t(session.pausedSec > 0 ? 'stats.timesWithPause' : 'stats.times', times)}
      </Type>
      {isAsking && (
        <Dialog
          title={t('stats.delete.title')}
          message={t('stats.delete.message')}
          confirm={{ label: t('stats.delete.label'), kind: 'danger', onPress: remove }}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
