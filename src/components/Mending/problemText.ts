import { clockText } from '../../format/clockText';
import type { Formats } from '../../format/formats';
import { fullSessionName } from '../../format/labels';
import { i18n } from '../../locales/i18n';
import { LIMITS, MENDABLE_DAYS } from '../../model/limits';
import type { Session } from '../../model/session';
import type { Problem } from '../../rules/mending/problems';

const { t } = i18n;

/** Why a draft cannot be saved, in words. */
export function problemText(problem: Problem, draft: Session, formats: Formats): string {
  switch (problem.kind) {
    case 'tooOld':
      return t('mending.problems.tooOld', { days: MENDABLE_DAYS });
    case 'endsInFuture':
      return t('mending.problems.endsInFuture', { time: formats.time(draft.endedAt) });
    case 'overlap': {
      const { label, date, startedAt, endedAt } = problem.other;
      const day = date === draft.date ? '' : `${formats.date(date, 'dayAndMonth')} `;
      const words = {
        name: fullSessionName(problem.other) + (label === null ? '' : ` “${label}”`),
        from: day + formats.time(startedAt),
      };
      return endedAt === undefined
        ? t('mending.problems.overlapOpen', words)
        : t('mending.problems.overlap', { ...words, to: formats.time(endedAt) });
    }
    case 'tooManySteps': {
      const words = { most: formats.number(problem.most), time: clockText(draft.activeSec) };
      const isByDistance = draft.typed.steps === undefined;
      return t(isByDistance ? 'mending.problems.tooFar' : 'mending.problems.tooManySteps', words);
    }
    case 'stride':
      return t('mending.problems.stride', LIMITS.strideCm);
  }
}
