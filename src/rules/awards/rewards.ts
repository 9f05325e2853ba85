import type { Awards, Milestone } from '../../model/awards';
import type { AppData, Records } from '../../model/records';
import { type Badge, BADGES } from '../badges/catalog';
import { unlockedBadges } from '../badges/evaluate';
import { TOP_LEVEL } from '../experience/levels';
import type { Achievement } from '../sharing/cardRequest';
import { isJudged } from './judgement';
import { isAboveTotals } from './milestones';

type Winning = Pick<Milestone, 'sessionId' | 'isAnnounced'>;

/** Anything that is celebrated. Its key tells it from every other. */
export type Reward = { key: string } & (Milestone | ({ kind: 'badge'; badge: Badge } & Winning));

const badgeKey = (badgeId: string): string => `badge:${badgeId}`;

const milestoneKey = ({ kind, value, date }: Milestone): string => `${kind}:${value}:${date}`;

type Awarded = Pick<Records, 'awards' | 'progress'>;

/** The wanted ones among the rewards that stand, but for those of sessions still to be judged. */
function rewardsWhere(data: Awarded, isWanted: (won: Winning) => boolean): Reward[] {
  const milestones = data.awards.milestones
    .filter(each => isWanted(each) && !isAboveTotals(each, data.progress.totals))
    .map(each => ({ ...each, key: milestoneKey(each) }));
  const badges = unlockedBadges(data.awards)
    .filter(isWanted)
    .flatMap(({ badgeId, sessionId, isAnnounced }) => {
      const badge = BADGES.find(({ id }) => id === badgeId);
      const winning = { key: badgeKey(badgeId), sessionId, isAnnounced };
      return badge ? { kind: 'badge' as const, badge, ...winning } : [];
    });
  return [...milestones, ...badges].filter(reward => isJudged(data, reward.sessionId));
}

export const allRewards = (data: Awarded): Reward[] => rewardsWhere(data, () => true);

export const rewardsOf = (data: Awarded, sessions: { id: string }[]): Reward[] =>
  rewardsWhere(data, won => sessions.some(({ id }) => id === won.sessionId));

export const unannouncedRewards = (data: Awarded): Reward[] =>
  rewardsWhere(data, won => !won.isAnnounced);

/** The one reward that takes the whole screen. */
export const isFirstGoldenTomato = (reward: Reward): boolean =>
  reward.kind === 'level' && reward.value === TOP_LEVEL;

export const isMidRound = ({ open }: AppData['timer']): boolean => open !== null && !open.isBreak;

/** Those that no Summary or break is going to show. They wait for the end of a round. */
export function bannerRewards(data: Awarded & Pick<AppData, 'timer'>): Reward[] {
  const { block, summary } = data.timer;
  if (isMidRound(data.timer)) return [];
  const inPlace = (block ?? summary)?.sessions ?? [];
  return unannouncedRewards(data).filter(each => !inPlace.some(({ id }) => id === each.sessionId));
}

export const achievementOf = (reward: Reward): Achievement =>
  reward.kind === 'badge'
    ? { kind: 'badge', badgeId: reward.badge.id }
    : { kind: reward.kind, value: reward.value };

export function markAnnounced(data: AppData, rewards: Pick<Reward, 'key'>[]): AppData {
  const marked = <Won extends Winning>(won: Won, key: string): Won =>
    rewards.some(reward => reward.key === key) ? { ...won, isAnnounced: true } : won;
  const awards: Awards = {
    ...data.awards,
    badges: data.awards.badges.map(each => marked(each, badgeKey(each.badgeId))),
    milestones: data.awards.milestones.map(each => marked(each, milestoneKey(each))),
  };
  return { ...data, awards };
}
