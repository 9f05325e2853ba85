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
  onConfirm(): unknown;
  onClose(): void;
}

export function RestoreQuestion({ backup, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const zone = useAppState(state => state.region.zone);
  const { profile, progress, awards } = backup.core;
  const { sessionsKept } = progress.totals;
  const holds = t(backup.photo ? 'backup.question.holdsPhoto' : 'backup.question.holds', {
    name: profile.displayName,
    date: formats.date(dateOf({ at: backup.exportedAt, zone }), 'date'),
  });
  return (
    <Dialog
      title={t('backup.question.title')}
      message={holds}
      confirm={{ label: t('backup.question.confirm'), kind: 'danger', onPress: onConfirm }}
      onClose={onClose}
    >
      <Type variant="heading" testID="backup-contents">
        {[
          t('backup.question.sessions', {
            count: sessionsKept,
            sessions: formats.number(sessionsKept),
          }),
          t('common.xpAmount', { xp: formats.number(progress.totalXp) }),
          t('common.badgeCount', { count: unlockedBadges(awards).length }),
        ].join('\n')}
      </Type>
      <Type color="secondary">{t('backup.question.warning')}</Type>
    </Dialog>
  );
}
