import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { BackHeader } from '../components/Navigation/BackHeader';
import { HistoryPending } from '../components/Feedback/HistoryPending';
import { Screen } from '../components/Layout/Screen';
import { Segments } from '../components/Controls/Segments';
import type { StackRoutes } from '../components/Navigation/routes';
import { SettingSwitch } from '../components/Settings/SettingSwitch';
import { PIXELS_PER_UNIT } from '../components/ShareCard/cardGrid';
import { CardPreview } from '../components/ShareCard/CardPreview';
import { describeCard } from '../components/ShareCard/cardWords';
import { SendButton } from '../components/ShareCard/SendButton';
import { usePlatformServices } from '../contexts/ServicesContext';
import { useActions } from '../contexts/StoreContext';
import { useFormats } from '../hooks/useFormats';
import { useHistory } from '../hooks/useHistory';
import { usePhoto } from '../hooks/usePhoto';
import { useRecords, useToday } from '../hooks/useRecords';
import { cardFacts, historyForCards } from '../rules/sharing/cards';

const KINDS = ['session', 'progress', 'streak'] as const;
const SHAPES = ['square', 'story'] as const;

export function ShareScreen({ route }: StackScreenProps<StackRoutes, 'Share'>): ReactElement {
  const { t } = useTranslation();
  const { cardSharer } = usePlatformServices();
  const { updateSettings } = useActions();
  const [data, today, formats, photo] = [useRecords(), useToday(), useFormats(), usePhoto()];
  const [kind, setKind] = useState(KINDS.find(each => each === route.params.card) ?? 'progress');
  const session = route.params.card === 'session' ? route.params.sessions[0] : undefined;
  const card = useRef<View>(null);

  const load = useHistory(historyForCards(data, today, session));
  const facts = cardFacts(data, today, session);
  const { cardShape: shape, cardShowsProfile } = data.settings;
  const author = cardShowsProfile ? { name: data.profile.displayName, photo: photo ?? null } : null;
  const unit = PIXELS_PER_UNIT / cardSharer.pixelsPerPoint();
  const isReady = load.status === 'ready' && !(author && photo === undefined);

  return (
    <Screen
      header={<BackHeader title={t('share.title')} />}
      footer={
        <SendButton
          card={card}
          shape={shape}
          fileName={`ambledoro-${kind}-${today}.png`}
          isReady={isReady}
        />
      }
    >
      <Segments
        label={t('share.chooseCard')}
        options={KINDS.filter(each => facts[each])}
        value={kind}
        labelOf={each => t(`share.kinds.${each}`)}
        onChange={setKind}
        testID="card"
      />
      {isReady ? (
        <CardPreview
          ref={card}
          kind={kind}
          facts={facts}
          setting={{ shape, unit, today, author, level: data.progress.level }}
          description={describeCard(kind, facts, author?.name, formats)}
        />
      ) : (
        <HistoryPending load={load} />
      )}
      <Segments
        label={t('share.chooseShape')}
        options={SHAPES}
        value={shape}
        labelOf={each => t(`share.shapes.${each}`)}
        onChange={cardShape => updateSettings({ cardShape })}
        testID="card"
      />
      <SettingSwitch
        setting="cardShowsProfile"
        label={t('share.showProfile')}
        testID="card-profile-switch"
      />
    </Screen>
  );
}
