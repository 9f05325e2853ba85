import { noop, withTimeout } from 'es-toolkit';
import { type ReactElement, type RefObject, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { useActions } from '../../contexts/StoreContext';
import { useLargeText } from '../../contexts/TextScaleContext';
import type { CardImage } from '../../services/CardSharer';
import { Button, ButtonRow } from '../Controls/Button';
import { showToast } from '../Feedback/Toasts';

/** Some share sheets never answer. The buttons come back after this, and a late answer still counts. */
const PATIENCE_MS = 3000;
/** A card that has been on show this long is likely the one to be sent. */
const SETTLED_MS = 300;

type Way = 'share' | 'copy' | 'save';

interface Props {
  card: RefObject<View | null>;
  image: Omit<CardImage, 'view'>;
  isReady: boolean;
}

export function SendButtons({ card, image, isReady }: Props): ReactElement {
  const { t } = useTranslation();
  const { cardSharer } = usePlatformServices();
  const { countShare } = useActions();
  const isLarge = useLargeText();
  const [busyWith, setBusyWith] = useState<Way | null>(null);

  // After every render, since these buttons render whenever the card beside them does.
  useEffect(() => {
    const timer = setTimeout(
      () => card.current && cardSharer.prepare?.({ ...image, view: card.current }),
      SETTLED_MS,
    );
    return () => clearTimeout(timer);
  });

  async function deliver(way: Way, view: View): Promise<void> {
    const outcome = (await cardSharer[way]?.({ ...image, view })) ?? 'failed';
    if (outcome === 'cancelled') return;
    if (outcome === 'failed') showToast('warning', t(`share.failed.${way}`));
    else if (await countShare()) showToast('success', t(`share.done.${outcome}`));
  }

  async function send(way: Way): Promise<void> {
    if (busyWith || !card.current) return;
    setBusyWith(way);
    const delivery = deliver(way, card.current);
    await withTimeout(() => delivery, PATIENCE_MS).catch(noop);
    setBusyWith(null);
  }

  return (
    <>
      {cardSharer.copy && cardSharer.save && (
        <ButtonRow>
          <Button
            kind="secondary"
            icon="content-copy"
            label={t(isLarge ? 'share.copyShort' : 'share.copy')}
            testID="card-copy"
            disabled={!isReady}
            onPress={() => send('copy')}
          />
          <Button
            kind="secondary"
            icon="tray-arrow-down"
            label={t(isLarge ? 'common.save' : 'share.save')}
            testID="card-save"
            disabled={!isReady}
            onPress={() => send('save')}
          />
        </ButtonRow>
      )}
      <Button
        icon="share-variant"
        label={t(busyWith === 'share' ? 'share.sending' : 'share.send')}
        testID="card-send"
        disabled={!isReady}
        aria-busy={busyWith !== null}
        onPress={() => send('share')}
      />
    </>
  );
}
