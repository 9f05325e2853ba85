import { compact, upperFirst } from 'es-toolkit';
import { i18n } from '../../locales/i18n';
import type { Totals } from '../../model/history';
import { levelOf, levelStanding } from '../../rules/experience/levels';
import { journeyPlace } from '../../rules/journey/journey';
import type { CardFacts, SessionFacts } from '../../rules/sharing/cardFacts';
import type { StreakFacts } from '../../rules/sharing/streakFacts';
import { tierOf } from '../../rules/streak/tiers';
import { dayNumber, weekdayOfDay } from '../../rules/time/calendar';
import type { Formats } from '../formats';
import { routeName, routeProgress } from '../journeyText';
import { levelTitle, totalsNote } from '../labels';
import { periodTitle } from '../periodText';
import { effortFigures, effortWords } from './effortWords';
import { milestonePoster } from './milestonePoster';
import type { Poster, PosterBody } from './poster';
import { recapPoster } from './recapPoster';

const { t } = i18n;

function sessionPoster(facts: SessionFacts, formats: Formats): PosterBody {
  const { totals, rounds, isBreak, activeSec } = facts;
  const xp = totals.xp > 0 && { value: `+${formats.number(totals.xp)}`, label: t('common.xp') };
  const when = rounds && rounds > 1 ? t('share.inRounds', { count: rounds }) : '';
  const words = effortWords(totals, when, xp, formats);
  if (!isBreak) return words;
  const { steps, focus } = effortFigures({ ...totals, focusSec: activeSec }, formats);
  const active = focus && { ...focus, label: t('share.labels.active') };
  return { ...words, tail: t('share.onBreak'), figures: compact([steps, active, xp]) };
}

function streakPoster({ days, week, totals }: StreakFacts, formats: Formats): PosterBody {
  const { steps, distance, focus } = effortFigures(totals, formats);
  const labels = week.map(day => formats.weekday(weekdayOfDay(dayNumber(day.date)), 'narrow'));
  return {
    lead: t('share.streak'),
    headline: formats.number(days),
    unit: t('share.labels.days', { count: days }),
    figures: compact([steps, distance, focus]),
    emblem: { kind: 'flame', tier: tierOf(days) },
    chart: { kind: 'band', days: week, labels },
  };
}

function progressPoster(totals: Totals, formats: Formats): PosterBody {
  const { number } = formats;
  const { level, goldenTomatoes, fraction, xpToNext } = levelStanding(totals.xp);
  const { steps, distance } = effortFigures(totals, formats);
  const label = t(goldenTomatoes > 0 ? 'share.toGoldenTomato' : 'share.toLevel', {
    xp: number(xpToNext),
    level: level + 1,
  });
  return {
    lead: t(level > 1 ? 'share.progress.since' : 'share.progress.start'),
    headline: levelTitle(level),
    unit: goldenTomatoes > 1 ? t('share.times', { times: number(goldenTomatoes) }) : undefined,
    figures: compact([
      totals.xp > 0 && { value: number(totals.xp), label: t('common.xp') },
      steps && { ...steps, value: number(totals.steps) },
      distance,
    ]),
    emblem: { kind: 'level', level },
    chart: { kind: 'meter', fraction, labels: [label] },
  };
}

function whenOf(facts: CardFacts, formats: Formats): string {
  if (facts.card === 'recap') return periodTitle(facts.period, formats);
  return facts.date ? formats.date(facts.date, 'date') : '';
}

/** Puts a card's figures into words. */
export function posterOf(facts: CardFacts, formats: Formats): Poster {
  const at = journeyPlace(facts.standing.distanceM);
  const frame = {
    when: whenOf(facts, formats),
    place: t('share.place', { route: routeName(at.route), progress: routeProgress(at, formats) }),
    note: 'totals' in facts ? upperFirst(totalsNote(facts.totals)) : '',
    scene: { route: at.route.id, fraction: at.fraction, level: levelOf(facts.standing.xp) },
  };
  switch (facts.card) {
    case 'session':
      return { ...frame, ...sessionPoster(facts, formats) };
    case 'recap':
      return { ...frame, ...recapPoster(facts, formats) };
    case 'milestone':
      return { ...frame, ...milestonePoster(facts, frame.scene, formats) };
    case 'streak':
      return { ...frame, ...streakPoster(facts, formats) };
    case 'progress':
      return { ...frame, ...progressPoster(facts.totals, formats) };
  }
}
