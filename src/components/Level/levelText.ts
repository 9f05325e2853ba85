import type { Formats } from '../../format/formats';
import { i18n } from '../../locales/i18n';
import type { LevelStanding } from '../../rules/experience/levels';

/** "to level 6", or from the top level "to × 2" Golden Tomatoes. */
export const levelTarget = ({ level, goldenTomatoes }: LevelStanding): string =>
  goldenTomatoes > 0
    ? i18n.t('level.toTomato', { nth: goldenTomatoes + 1 })
    : i18n.t('level.toLevel', { level: level + 1 });

/** "630 XP to level 6". */
export const xpToTarget = (standing: LevelStanding, formats: Formats): string =>
  i18n.t('level.xpTo', {
    xp: formats.number(standing.xpToNext),
    target: levelTarget(standing),
  });

/** "× 7". */
export const tomatoCount = (count: number, formats: Formats): string =>
  i18n.t('level.tomatoCount', { nth: formats.number(count) });
