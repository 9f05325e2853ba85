import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import { unlockedBadges } from '../../rules/badges/evaluate';
import { dateOf } from '../../rules/time/calendar';
import type { Backup } from '../../storage/backup';
import { Dialog } from '../Overlays/Dialog';
import { Type } from '../Text/Type';

interface Props {
  backup: Backup;
  /** There is no data yet for it to replace. */
  isFirstUse: boolean;
  onConfirm(): unknown;
  onClose(): void;
}

export function RestoreQuestion({ backup, isFirstUse, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const zone = useAppState(state => state.region.zone);
  const { profile, progress, awards } = backup.core;
  const { sessionsKept, sessionsCompleted } = progress.totals;
  const endedEarly = sessionsKept - sessionsCompleted;
  const completed = t('backup.question.sessions', {
    count: sessionsCompleted,
    sessions: formats.number(sessionsCompleted),
  });
  const holds = t(backup.photo ? 'backup.question.holdsPhoto' : 'backup.question.holds', {
    name: profile.displayName,
    date: formats.date(dateOf({ at: backup.exportedAt, zone }), 'date'),
  });
  return (
    <Dialog
      title={t('backup.question.title')}
      message={holds}
      confirm={{
        label: t(isFirstUse ? 'backup.question.confirmFirst' : 'backup.question.confirm'),
        kind: isFirstUse ? 'primary' : 'danger',
        onPress: onConfirm,
      }}
      onClose={onClose}
    >
      <Type variant="heading" testID="backup-contents">
        {[
          endedEarly > 0
            ? t('backup.question.andEndedEarly', { completed, more: formats.number(endedEarly) })
            : completed,
          t('common.xpAmount', { xp: formats.number(progress.totalXp) }),
          t('common.badgeCount', { count: unlockedBadges(awards).length }),
          t('backup.question.bestStreak', {
            count: progress.bestStreak,
            days: formats.number(progress.bestStreak),
          }),
        ].join('\n')}
      </Type>
      {backup.differsFromFile && (
        <Type color="gold" testID="backup-differs">
          {t('backup.question.differs')}
        </Type>
      )}
      {!isFirstUse && <Type color="secondary">{t('backup.question.warning')}</Type>}
    </Dialog>
  );
}
