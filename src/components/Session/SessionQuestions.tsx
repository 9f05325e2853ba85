import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { clockText } from '../../format/clockText';
import { useLive } from '../../hooks/useLive';
import { XP } from '../../rules/experience/xp';
import { Dialog } from '../Overlays/Dialog';
import { DayAtStakeNote } from '../Streak/DayAtStakeNote';
import { Type } from '../Text/Type';

interface Props {
  onClose(): void;
}

function BonusAtStake(): ReactElement {
  const { t } = useTranslation();
  const seconds = useLive(live => live.secToBonus) ?? 0;
  const values = { time: clockText(seconds), xp: XP.completionBonus };
  return (
    <Type color="secondary">
      {t(seconds > 0 ? 'session.endEarly.message' : 'session.endEarly.earned', values)}
    </Type>
  );
}

/** What else either answer brings about. */
function Consequences(): ReactElement {
  const { t } = useTranslation();
  const isBlock = useAppState(({ timerStatus }) => (timerStatus?.rounds ?? 1) > 1);
  return (
    <>
      {isBlock && <Type color="secondary">{t('session.endsBlock')}</Type>}
      <DayAtStakeNote />
    </>
  );
}

export function EndEarlyQuestion({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('session.endEarly.title')}
      confirm={{ label: t('session.endEarly.confirm'), onPress: useActions().end }}
      cancelLabel={t('session.keepGoing')}
      onClose={onClose}
    >
      <BonusAtStake />
      <Consequences />
    </Dialog>
  );
}

export function DiscardQuestion({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('session.discardQuestion.title')}
      message={t('session.discardQuestion.message')}
      confirm={{ label: t('session.discard'), kind: 'danger', onPress: useActions().discard }}
      cancelLabel={t('session.keepGoing')}
      onClose={onClose}
    >
      <Consequences />
    </Dialog>
  );
}
