import { compact } from 'es-toolkit';
import { badgeRule } from '../../components/Badges/badgeText';
import { i18n } from '../../locales/i18n';
import { goldenTomatoXp, minXpOf, TOP_LEVEL } from '../../rules/experience/levels';
import { routeAt } from '../../rules/journey/journey';
import { type RouteId, ROUTES } from '../../rules/journey/routes';
import type { MilestoneFacts } from '../../rules/sharing/milestoneFacts';
import { tierOf } from '../../rules/streak/tiers';
import type { Formats } from '../formats';
import { routeLength, routeName } from '../journeyText';
import { levelTitle } from '../labels';
import type { Poster, PosterBody, PosterFigure } from './poster';

const WITHOUT_ARTICLE: RouteId[] = ['hadriansWall', 'teAraroa'];

const { t } = i18n;

export function milestonePoster(
  facts: MilestoneFacts,
  scene: Poster['scene'],
  formats: Formats,
): PosterBody & Partial<Poster> {
  const xpFigure = (xp: number): PosterFigure | false =>
    xp > 0 && { value: formats.number(xp), label: t('common.xp') };

  switch (facts.kind) {
    case 'route': {
      const { route, number, lap } = routeAt(facts.value);
      const lead = WITHOUT_ARTICLE.includes(route.id) ? 'routeWithoutArticle' : 'route';
      const label = t(
        lap > 1 ? 'share.milestone.routeNumberOnLap' : 'share.milestone.routeNumber',
        {
          number,
          lap,
          total: ROUTES.length,
        },
      );
      return {
        lead: t(`share.milestone.${lead}`),
        headline: routeName(route),
        figures: [{ value: routeLength(route, formats), label }],
        place: '',
        scene: { ...scene, route: route.id, fraction: 1 },
      };
    }
    case 'level': {
      const level = facts.value;
      const label = t('share.milestone.ofLevels', { total: TOP_LEVEL });
      return {
        lead: t(level > 1 ? 'share.progress.since' : 'share.progress.start'),
        headline: levelTitle(level),
        figures: compact([{ value: t('share.level', { level }), label }, xpFigure(minXpOf(level))]),
        emblem: { kind: 'level', level },
        scene: { ...scene, level },
      };
    }
    case 'goldenTomato':
      return {
        lead: t('share.milestone.ripened', { count: facts.value }),
        headline: t('share.milestone.goldenTomatoes', { count: facts.value }),
        figures: compact([xpFigure(goldenTomatoXp(facts.value))]),
        emblem: { kind: 'goldenTomato' },
      };
    case 'badge':
      return {
        lead: t('share.milestone.badge'),
        headline: t(`badges.titles.${facts.badge.id}`),
        detail: badgeRule(facts.badge, formats),
        figures: [],
        emblem: { kind: 'badge', badge: facts.badge },
      };
    case 'streak':
    case 'bestStreak':
      return {
        lead: t(`share.milestone.${facts.kind}`),
        headline: formats.number(facts.value),
        unit: t('share.labels.days', { count: facts.value }),
        tail: t('share.milestone.ofWalkingFocus'),
        figures: [],
        emblem: { kind: 'flame', tier: tierOf(facts.value) },
      };
  }
}
