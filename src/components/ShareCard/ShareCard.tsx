import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { ThemeContext } from '../../contexts/ThemeContext';
import type { CardFacts, CardKind } from '../../rules/sharing/cards';
import { darkTheme } from '../../theme';
import { CardContext, cardPoints, type CardSetting } from './cardGrid';
import { ProgressCard } from './ProgressCard';
import { SessionCard } from './SessionCard';
import { StreakCard } from './StreakCard';

export interface ShareCardProps {
  kind: CardKind;
  facts: CardFacts;
  setting: CardSetting;
  ref: Ref<View>;
}

/** A card at its full size. It is always dark, and ignores the user's text size. */
export function ShareCard({ kind, facts, setting, ref }: ShareCardProps): ReactElement {
  return (
    <ThemeContext value={darkTheme}>
      <CardContext value={setting}>
        <View
          ref={ref}
          collapsable={false}
          testID="share-card"
          style={{ ...cardPoints(setting), backgroundColor: darkTheme.background }}
        >
          {kind === 'session' && facts.session && <SessionCard {...facts.session} />}
          {kind === 'progress' && <ProgressCard {...facts.progress} />}
          {kind === 'streak' && <StreakCard {...facts.streak} />}
        </View>
      </CardContext>
    </ThemeContext>
  );
}
