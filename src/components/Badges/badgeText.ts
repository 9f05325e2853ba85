import type { Formats } from '../../format/formats';
import { i18n } from '../../locales/i18n';
import type { Badge } from '../../rules/badges/catalog';
import { TIMES_OF_DAY } from '../../rules/history/totals';

const amount = ({ metric }: Badge, value: number, formats: Formats): string =>
  metric === 'distanceM' ? formats.distanceWithUnit(value) : formats.number(value);

export function badgeRule(badge: Badge, formats: Formats): string {
  const { hour } = formats;
  const { early, lunch, evening } = TIMES_OF_DAY;
  return i18n.t(`badges.rules.${badge.metric}`, {
    count: badge.target,
    target: amount(badge, badge.target, formats),
    earlyEnd: hour(early[1]),
    lunchStart: hour(lunch[0]),
    lunchEnd: hour(lunch[1]),
    eveningStart: hour(evening[0]),
  });
}

/** "6,200 / 10,000". */
export function badgeProgressText(
  badge: Badge,
  current: number,
  target: number,
  formats: Formats,
): string {
  const soFar =
    badge.metric === 'distanceM' ? formats.distance(current, 1) : formats.number(current);
  return `${soFar} / ${amount(badge, target, formats)}`;
}
