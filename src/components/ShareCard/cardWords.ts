import { compact } from 'es-toolkit';
import type { Formats } from '../../format/formats';
import { levelTitle, noteText, sessionOutcome, totalsNote } from '../../format/labels';
import { stepsNoteOf } from '../../rules/steps/chooseSteps';
import { i18n } from '../../locales/i18n';
import { levelOf } from '../../rules/experience/levels';
import type { CardFacts, CardKind, StreakFacts } from '../../rules/sharing/cards';

const { t } = i18n;

export function streakPeriod({ days, spansDaysOff }: StreakFacts, formats: Formats): string {
  if (days === 0) return t('share.lastSevenDays');
  if (spansDaysOff) return t('share.sinceStreakBegan');
  return t('share.overStreak', { count: days, days: formats.number(days) });
}

/** The card in words, for screen readers. */
export function describeCard(
  kind: CardKind,
  facts: CardFacts,
  name: string | undefined,
  formats: Formats,
): string {
  const { number } = formats;
  const { session: won, progress, streak } = facts;
  const streakOf = (days: number): string => t('streak.title', { days: number(days) });
  const walked = (
    { steps, distanceM }: { steps: number; distanceM: number },
    note: string,
  ): string =>
    compact([
      t('common.stepCount', { count: steps, steps: number(steps) }),
      formats.distanceWithUnit(distanceM),
      note,
    ]).join(', ');

  const sentences = {
    session: won
      ? [
          sessionOutcome(won.session),
          formats.duration(won.session.activeSec),
          walked(won.session, noteText(stepsNoteOf(won.session))),
          t('common.xpGain', { xp: number(won.xp) }),
          streakOf(won.streakDays),
          won.level !== null && t('share.levelUp', { level: won.level }),
          ...won.badges.map(({ id }) => t('share.badge', { title: t(`badges.titles.${id}`) })),
        ]
      : [],
    progress: [
      levelTitle(levelOf(progress.totalXp)),
      t('share.levelAndXp', { level: levelOf(progress.totalXp), xp: number(progress.totalXp) }),
      streakOf(progress.streakDays),
      t('share.lastSevenDays'),
      walked(progress.weekTotals, totalsNote(progress.weekTotals)),
      t('common.badgeCount', { count: progress.badgesUnlocked }),
    ],
    streak: [
      streakOf(streak.days),
      streakPeriod(streak, formats),
      walked(streak.totals, totalsNote(streak.totals)),
      formats.duration(streak.totals.focusSec),
    ],
  };
  return compact([
    t('share.cardName', { kind: t(`share.kinds.${kind}`) }),
    name,
    ...sentences[kind],
  ]).join('. ');
}
