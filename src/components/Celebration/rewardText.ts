import type { Formats } from '../../format/formats';
import { routeLength, routeName } from '../../format/journeyText';
import { levelTitle } from '../../format/labels';
import { i18n } from '../../locales/i18n';
import type { Reward } from '../../rules/awards/rewards';
import { goldenTomatoXp, minXpOf, TOP_LEVEL } from '../../rules/experience/levels';
import { routeAt } from '../../rules/journey/journey';
import { tierOf } from '../../rules/streak/tiers';
import { badgeRule } from '../Badges/badgeText';
import { tomatoCount } from '../Level/levelText';

const { t } = i18n;

interface RewardText {
  /** "New badge". */
  occasion: string;
  /** "Early Bird". */
  name: string;
  /** A sentence on how it was won, or on what comes next. */
  story: string;
}

const afterLevel = (level: number, { number }: Formats): string =>
  level === TOP_LEVEL
    ? t('rewards.topLevel', { xp: number(goldenTomatoXp(2) - goldenTomatoXp(1)) })
    : t('rewards.nextLevel', { title: levelTitle(level + 1), xp: number(minXpOf(level + 1)) });

export function rewardText(reward: Reward, formats: Formats): RewardText {
  switch (reward.kind) {
    case 'badge':
      return {
        occasion: t('rewards.newBadge'),
        name: t(`badges.titles.${reward.badge.id}`),
        story: badgeRule(reward.badge, formats),
      };
    case 'level':
      return {
        occasion: t('rewards.level', { level: reward.value }),
        name: levelTitle(reward.value),
        story: afterLevel(reward.value, formats),
      };
    case 'goldenTomato':
      return {
        occasion: t('rewards.tomato'),
        name: `${levelTitle(TOP_LEVEL)} ${tomatoCount(reward.value, formats)}`,
        story: t('rewards.nextTomato', { xp: formats.number(goldenTomatoXp(reward.value + 1)) }),
      };
    case 'route': {
      const { route } = routeAt(reward.value);
      const next = routeName(routeAt(reward.value + 1).route);
      return {
        occasion: t('rewards.route'),
        name: routeName(route),
        story: t('rewards.nextRoute', { length: routeLength(route, formats), next }),
      };
    }
    case 'streak':
    case 'bestStreak':
      return {
        occasion: t(reward.kind === 'streak' ? 'rewards.streak' : 'rewards.bestStreak'),
        name: t('rewards.streakDays', { days: formats.number(reward.value) }),
        story:
          reward.kind === 'streak'
            ? t(`rewards.tiers.${tierOf(reward.value)}`)
            : t('rewards.longestYet'),
      };
  }
}

/** "New badge: Early Bird. Level 2: Slipper Shuffler." */
export const spokenRewards = (rewards: Reward[], formats: Formats): string =>
  rewards.map(reward => t('rewards.spoken', { ...rewardText(reward, formats) })).join(' ');
