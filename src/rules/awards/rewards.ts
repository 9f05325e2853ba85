import type { Awards, Milestone } from '../../model/awards';
import type { AppData, Records } from '../../model/records';
import { type Badge, BADGES } from '../badges/catalog';
import { unlockedBadges } from '../badges/evaluate';
import { TOP_LEVEL } from '../experience/levels';
import type { Achievement } from '../sharing/cardRequest';
import { isJudged } from './judgement';

type Winning = Pick<Milestone, 'sessionId' | 'isAnnounced'>;

/** Anything that is celebrated. Its key tells it from every other. */
export type Reward = { key: string } & (Milestone | ({ kind: 'badge'; badge: Badge } & Winning));

const badgeKey = (badgeId: string): string => `badge:${badgeId}`;

const milestoneKey = ({ kind, value, date }: Milestone): string => `${kind}:${value}:${date}`;

/** Every reward that stands, but for those of sessions still to be judged. */
export function allRewards(data: Pick<Records, 'awards'>): Reward[] {
  const milestones = data.awards.milestones.map(each => ({ ...each, key: milestoneKey(each) }));
  const badges = unlockedBadges(data.awards).flatMap(({ badgeId, sessionId, isAnnounced }) => {
    const badge = BADGES.find(({ id }) => id === badgeId);
    const winning = { key: badgeKey(badgeId), sessionId, isAnnounced };
    return badge ? { kind: 'badge' as const, badge, ...winning } : [];
  });
  return [...milestones, ...badges].filter(reward => isJudged(data, reward.sessionId));
}

export const rewardsOf = (data: Pick<Records, 'awards'>, sessions: { id: string }[]): Reward[] =>
  allRewards(data).filter(reward => sessions.some(({ id }) => id === reward.sessionId));

export const unannouncedRewards = (data: Pick<Records, 'awards'>): Reward[] =>
  allRewards(data).filter(reward => !reward.isAnnounced);

/** The one reward that takes the whole screen. */
export const isFirstGoldenTomato = (reward: Reward): boolean =>
  reward.kind === 'level' && reward.value === TOP_LEVEL;

export const isMidRound = ({ open }: AppData['timer']): boolean => open !== null && !open.isBreak;

/** Those that no Summary or break is going to show. They wait for the end of a round. */
export function bannerRewards(data: Pick<AppData, 'awards' | 'timer'>): Reward[] {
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
