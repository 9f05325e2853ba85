import type { StackScreenProps } from '@react-navigation/stack';
import { compact } from 'es-toolkit';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Segments } from '../components/Controls/Segments';
import { EmptyState } from '../components/Feedback/EmptyState';
import { HistoryPending } from '../components/Feedback/HistoryPending';
import { Screen } from '../components/Layout/Screen';
import { BackHeader } from '../components/Navigation/BackHeader';
import type { StackRoutes } from '../components/Navigation/routes';
import { type Backdrop, cardSize, PIXELS_PER_UNIT } from '../components/ShareCard/cardGrid';
import { CardOptions } from '../components/ShareCard/CardOptions';
import { CardPreview } from '../components/ShareCard/CardPreview';
import { SendButtons } from '../components/ShareCard/SendButtons';
import { usePoster } from '../components/ShareCard/usePoster';
import { posterSentences } from '../format/posters/poster';
import { useIsSideways } from '../hooks/useIsSideways';
import { usePhoto } from '../hooks/usePhoto';
import { useRecords, useToday } from '../hooks/useRecords';
import { type CardRequest, cardsOnOffer } from '../rules/sharing/cardRequest';

function CardStudio({ asked }: { asked: CardRequest }): ReactElement {
  const { t } = useTranslation();
  const [data, today, avatar] = [useRecords(), useToday(), usePhoto()];
  // Settled once, so that "today's last session" is still that session after midnight.
  const [offers] = useState(() => cardsOnOffer(data, asked, today));
  const [kind, setKind] = useState(asked.card);
  const [photo, setPhoto] = useState<string | null>(null);
  const card = useRef<View>(null);
  const isSideways = useIsSideways();

  const { load, poster } = usePoster(offers.find(offer => offer.card === kind) ?? asked);
  const { cardShape: shape, cardBackdrop, cardShowsProfile } = data.settings;
  const backdrop: Backdrop = photo ? { kind: 'photo', jpegBase64: photo } : { kind: cardBackdrop };
  const author = cardShowsProfile
    ? { name: data.profile.displayName, photo: avatar ?? null }
    : null;
  const isEmpty = load.status === 'ready' && !poster && kind !== 'progress';
  const title = t('share.cardName', { kind: t(`share.kinds.${kind}`) });

  const placeholder = isEmpty ? (
    <EmptyState
      icon="image-filter-hdr"
      title={t(`share.empty.${kind}.title`)}
      message={t(`share.empty.${kind}.message`)}
    />
  ) : (
    <HistoryPending load={load} />
  );
  const preview = poster && (
    <CardPreview
      ref={card}
      poster={poster}
      shape={shape}
      backdrop={backdrop}
      author={author}
      description={compact([title, author?.name, ...posterSentences(poster)]).join('. ')}
    />
  );
  const stage = <View style={styles.stage}>{preview ?? placeholder}</View>;
  const buttons = (
    <SendButtons
      card={card}
      image={{
        pixels: cardSize(shape, PIXELS_PER_UNIT),
        name: `ambledoro-${kind}-${today}`,
        hasPhoto: photo !== null,
      }}
      isReady={poster !== null && !(author && avatar === undefined)}
    />
  );

  return (
    <Screen
      header={<BackHeader title={t('share.title')} />}
      lead={isSideways && stage}
      footer={!isEmpty && buttons}
    >
      <Segments
        label={t('share.chooseCard')}
        options={offers.map(offer => offer.card)}
        value={kind}
        labelOf={each => t(`share.kinds.${each}`)}
        onChange={setKind}
        testID="card"
      />
      {!isSideways && stage}
      {!isEmpty && <CardOptions backdrop={backdrop.kind} onPhoto={setPhoto} />}
    </Screen>
  );
}

export function ShareScreen({ route }: StackScreenProps<StackRoutes, 'Share'>): ReactElement {
  // A share can win a badge, whose own card is then asked of this same screen.
  return <CardStudio key={JSON.stringify(route.params)} asked={route.params} />;
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: 'center' } });
