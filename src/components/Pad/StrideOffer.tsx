import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useSetting } from '../../hooks/useRecords';
import type { Session } from '../../model/session';
import { strideToOffer } from '../../rules/pad/strideOffer';
import { QuestionCard } from '../Summary/QuestionCard';

function Offer({ offered }: { offered: number }): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const own = useSetting('strideCm');
  const answer = (strideCm: number): unknown =>
    updateSettings({ strideCm, strideOfferAnswered: true });
  // It is made once, so leaving the Summary is an answer too.
  useEffect(() => () => void updateSettings({ strideOfferAnswered: true }), [updateSettings]);
  return (
    <QuestionCard
      title={t('pad.stride.title', { cm: offered })}
      detail={t('pad.stride.detail')}
      yes={{
        label: t('pad.stride.use', { cm: offered }),
        testID: 'stride-use',
        onPress: () => answer(offered),
      }}
      no={{
        label: t('pad.stride.keep', { cm: own }),
        testID: 'stride-keep',
        onPress: () => answer(own),
      }}
      testID="stride-offer"
    />
  );
}

export function StrideOffer({ sessions }: { sessions: Session[] }): ReactElement | null {
  const offered = useAppState(({ data }) => strideToOffer(sessions, data.settings));
  return offered === null ? null : <Offer offered={offered} />;
}
