import { type ReactElement, type RefObject, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { noop, withTimeout } from 'es-toolkit';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { useActions } from '../../contexts/StoreContext';
import type { CardShape } from '../../model/settings';
import { Button } from '../Controls/Button';
import { showToast } from '../Feedback/Toasts';
import { CARD_PIXELS } from './cardGrid';

/** Some share sheets never answer. The button comes back after this, and a late answer still counts. */
const PATIENCE_MS = 3000;
/** A card that has been on show this long is likely the one to be sent. */
const SETTLED_MS = 300;

interface Props {
  card: RefObject<View | null>;
  shape: CardShape;
  fileName: string;
  isReady: boolean;
}

export function SendButton({ card, shape, fileName, isReady }: Props): ReactElement {
  const { t } = useTranslation();
  const { cardSharer } = usePlatformServices();
  const { countShare } = useActions();
  const [isSending, setSending] = useState(false);

  // After every render, since this button renders whenever the card beside it does.
  useEffect(() => {
    const timer = setTimeout(
      () => card.current && cardSharer.prepare?.(card.current, CARD_PIXELS[shape]),
      SETTLED_MS,
    );
    return () => clearTimeout(timer);
  });

  async function share(view: View): Promise<void> {
    const outcome = await cardSharer.share(view, CARD_PIXELS[shape], fileName);
    if (outcome === 'failed') showToast('warning', t('share.failed'));
    if (outcome === 'shared' && (await countShare())) showToast('success', t('share.done'));
  }

  async function send(): Promise<void> {
    if (isSending || !card.current) return;
    setSending(true);
    const sharing = share(card.current);
    await withTimeout(() => sharing, PATIENCE_MS).catch(noop);
    setSending(false);
  }

  return (
    <Button
      icon="share-variant"
      label={t(isSending ? 'share.sending' : 'share.send')}
      testID="card-send"
      disabled={!isReady}
      aria-busy={isSending}
      onPress={send}
    />
  );
}
