import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useRecords, useToday } from '../../hooks/useRecords';
import { useStreak } from '../../hooks/useStreak';
import { keptSessions } from '../../rules/history/lookup';
import { streakIfCounted } from '../../rules/streak/streak';
import { space } from '../../theme';
import { EmptyState } from '../Feedback/EmptyState';
import { Type } from '../Text/Type';
import { SessionRow } from '../Session/SessionRow';

export function TodaySessions({ isRunning }: { isRunning: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormats();
  const [data, today, streak] = [useRecords(), useToday(), useStreak()];
  const sessions = keptSessions(data, today);
  const nudge =
    streak.days > 0 && !streak.todayCounts
      ? t('timer.extendStreak', { days: number(streakIfCounted(data, today)) })
      : null;

  if (sessions.length === 0) {
    if (isRunning) return null;
    return (
      <View style={styles.empty}>
        <EmptyState title={t('timer.noSessions')} message={nudge ?? t('timer.startOne')} />
      </View>
    );
  }
  return (
    <>
      {nudge !== null && (
        <Type variant="caption" centred>
          {nudge}
        </Type>
      )}
      <Type variant="label" role="heading" style={styles.heading}>
        {t('timer.todaysSessions')}
      </Type>
      {sessions.map(session => (
        <SessionRow key={session.id} session={session} testID="today-session" />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 4 },
  empty: { flexGrow: 1, marginVertical: -space.gap },
});
