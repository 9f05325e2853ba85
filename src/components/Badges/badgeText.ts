import type { Formats } from '../../format/formats';
import { i18n } from '../../locales/i18n';
import type { Badge } from '../../rules/badges/catalog';
import type { BadgeStanding } from '../../rules/badges/standing';
import { TIMES_OF_DAY } from '../../rules/history/totals';

export function badgeRule(badge: Badge, formats: Formats): string {
  const { hour, number, distanceWithUnit } = formats;
  const { early, lunch, evening } = TIMES_OF_DAY;
  return i18n.t(`badges.rules.${badge.metric}`, {
    count: badge.target,
    target: (badge.metric === 'distanceM' ? distanceWithUnit : number)(badge.target),
    earlyEnd: hour(early[1]),
    lunchStart: hour(lunch[0]),
    lunchEnd: hour(lunch[1]),
    eveningStart: hour(evening[0]),
  });
}

/** "6,200 / 10,000". A badge that is still locked never reads as reached. */
export function badgeProgressText(
  { badge, current, target }: BadgeStanding,
  formats: Formats,
): string {
  const { number, distanceToward, distanceWithUnit } = formats;
  if (current === target) return i18n.t('badges.waiting');
  if (badge.metric === 'distanceM')
    return `${distanceToward(current, target)} / ${distanceWithUnit(target)}`;
  const figures = `${number(current)} / ${number(target)}`;
  return badge.metric === 'level' ? i18n.t('common.xpAmount', { xp: figures }) : figures;
}
