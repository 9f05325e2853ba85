import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useSetting } from '../../hooks/useRecords';
import type { Session } from '../../model/session';
import { strideToOffer } from '../../rules/pad/strideOffer';
import { Button, ButtonRow } from '../Controls/Button';
import { Card } from '../Layout/Card';
import { Type } from '../Text/Type';

function Offer({ offered }: { offered: number }): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const own = useSetting('strideCm');
  const answer = (strideCm: number): unknown =>
    updateSettings({ strideCm, strideOfferAnswered: true });
  // It is made once, so leaving the Summary is an answer too.
  useEffect(() => () => void updateSettings({ strideOfferAnswered: true }), [updateSettings]);
  return (
    <Card testID="stride-offer">
      <View>
        <Type variant="strong">{t('pad.stride.title', { cm: offered })}</Type>
        <Type variant="caption">{t('pad.stride.detail')}</Type>
      </View>
      <ButtonRow>
        <Button
          kind="secondary"
          label={t('pad.stride.keep', { cm: own })}
          testID="stride-keep"
          onPress={() => answer(own)}
        />
        <Button
          kind="secondary"
          icon="check"
          label={t('pad.stride.use', { cm: offered })}
          testID="stride-use"
          onPress={() => answer(offered)}
        />
      </ButtonRow>
    </Card>
  );
}

export function StrideOffer({ sessions }: { sessions: Session[] }): ReactElement | null {
  const offered = useAppState(({ data }) => strideToOffer(sessions, data.settings));
  return offered === null ? null : <Offer offered={offered} />;
}
