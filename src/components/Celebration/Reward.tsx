import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { levelTitle } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { useStillMotion } from '../../hooks/useStillMotion';
import { type Badge, badgesWithIds } from '../../rules/badges/catalog';
import { minXpOf, TOP_LEVEL } from '../../rules/experience/levels';
import { tierOf } from '../../rules/streak/tiers';
import type { Celebration } from '../../model/awards';
import { Emblem } from '../Art/Emblem';
import { Flame } from '../Art/Flame';
import { GoldenTomato } from '../Art/GoldenTomato';
import { badgeRule } from '../Badges/badgeText';
import { Medal } from '../Badges/Medal';
import { Button } from '../Controls/Button';
import { deferred } from '../Navigation/deferred';
import { Popup } from '../Overlays/Dialog';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';

const ART = 128;
const MEDALS_SHOWN = 3;

const Still = ({ children }: { children: ReactNode }): ReactNode => children;
const Burst = deferred(async () => (await import('./Burst')).Burst, Still);

interface Content {
  art: ReactNode;
  heading: string;
  title: string;
  message: string;
}

function medals(badges: Badge[]): ReactNode {
  const size = badges.length > 1 ? 70 : 104;
  return (
    <View style={styles.medals}>
      {badges.slice(0, MEDALS_SHOWN).map(badge => (
        <Medal key={badge.id} badge={badge} size={size} unlocked />
      ))}
    </View>
  );
}

function useContent(celebration: Celebration): Content {
  const { t } = useTranslation();
  const formats = useFormats();
  if (celebration.kind === 'level') {
    const { level } = celebration;
    const isTop = level === TOP_LEVEL;
    const next = { title: levelTitle(level + 1), xp: formats.number(minXpOf(level + 1)) };
    return {
      art: isTop ? (
        <GoldenTomato size={ART + 28} testID="golden-tomato" />
      ) : (
        <Emblem level={level} size={ART} />
      ),
      heading: t('rewards.levelUp', { level }),
      title: levelTitle(level),
      message: isTop ? t('rewards.topLevel') : t('rewards.nextLevel', next),
    };
  }
  if (celebration.kind === 'streak') {
    const { days, isMilestone, isNewBest } = celebration;
    return {
      art: <Flame tier={tierOf(days)} lit size={ART} />,
      heading: t(isMilestone ? 'rewards.milestone' : 'rewards.newBest'),
      title: t('streak.title', { days: formats.number(days) }),
      message: isNewBest ? t('rewards.longestYet') : t(`rewards.tiers.${tierOf(days)}`),
    };
  }
  const badges = badgesWithIds(celebration.badgeIds);
  const [only] = badges.length === 1 ? badges : [];
  return {
    art: medals(badges),
    heading: t('rewards.badges', { count: badges.length }),
    title: badges.map(badge => t(`badges.titles.${badge.id}`)).join(', '),
    message: only ? badgeRule(only, formats) : t('rewards.seeBadges'),
  };
}

export function Reward({ celebration }: { celebration: Celebration }): ReactElement {
  const { t } = useTranslation();
  const { dismissCelebration } = useActions();
  const { art, heading, title, message } = useContent(celebration);
  const Entrance = useStillMotion() ? Still : Burst;
  const dismiss = (): void => void dismissCelebration(celebration);
  return (
    <Popup label={heading} onClose={dismiss}>
      <View testID="celebration" aria-live="polite" style={styles.words}>
        <View testID="celebration-art" style={[layout.centre, styles.stage]}>
          <Entrance key={title}>{art}</Entrance>
        </View>
        <Type variant="label" color="gold" centred>
          {heading}
        </Type>
        <Type variant="title" role="heading" centred>
          {title}
        </Type>
        <Type color="secondary" centred>
          {message}
        </Type>
      </View>
      <Button label={t('rewards.dismiss')} testID="celebration-dismiss" onPress={dismiss} />
    </Popup>
  );
}

const styles = StyleSheet.create({
  words: { gap: 4, marginBottom: 6 },
  stage: { height: ART + 28 },
  medals: { flexDirection: 'row', gap: 8 },
});
