import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { clockText } from '../../format/clockText';
import { sessionName, sessionSteps } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { useStack } from '../../hooks/useStack';
import type { Session } from '../../model/session';
import { xpGainedBy } from '../../rules/experience/sessionXp';
import { refOf } from '../../rules/session/finished';
import { countsAsCompleted } from '../../rules/session/plans';
import { Tappable } from '../Controls/Tappable';
import { useCardStyle } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Icon, type IconName } from '../Text/Icon';
import { Type } from '../Text/Type';
import { TYPE_ICONS } from './typeIcons';

function iconOf({ isBreak, isAdded, type }: Session): IconName {
  if (isBreak) return 'coffee-outline';
  return isAdded ? 'playlist-plus' : TYPE_ICONS[type];
}

interface Props {
  session: Session;
  showsDate?: boolean;
  testID: string;
  /** Without it, the row leads to the session's detail. */
  onPress?(): void;
}

export const SessionRow = memo(function SessionRow(props: Props): ReactElement {
  const { session, showsDate, testID, onPress } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const stack = useStack();
  const xp = useAppState(({ data }) => xpGainedBy(data, session));
  const isCompleted = countsAsCompleted(session);
  const tint = session.isBreak ? 'break' : 'accent';
  const when = [
    showsDate && formats.date(session.date, 'dayAndMonth'),
    formats.time(session.startedAt, session.zone),
    session.isAdded && t('summary.added'),
    !isCompleted && t('summary.short'),
  ];
  return (
    <Tappable
      testID={testID}
      onPress={onPress ?? (() => stack.navigate('SessionDetail', refOf(session)))}
      style={[useCardStyle(), layout.row, styles.row]}
    >
      <Icon name={iconOf(session)} size={24} color={isCompleted ? tint : 'secondary'} />
      <View style={layout.fill}>
        <View style={styles.top}>
          <Type variant="strong" style={layout.fill}>
            {sessionName(session)}{' '}
            <Type inline variant="caption">
              {' '}
              {compact(when).join(' · ')}
            </Type>
          </Type>
          <Type variant="strong" color="accent">
            {t('common.xpGain', { xp: formats.number(xp) })}
          </Type>
        </View>
        {session.label !== null && (
          <Type variant="caption" color="text" numberOfLines={1}>
            {session.label}
          </Type>
        )}
        <Type variant="caption">
          {t('summary.activeFor', { time: clockText(session.activeSec) })} ·{' '}
          {sessionSteps(session, formats)}
        </Type>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 12, paddingHorizontal: 14 },
  top: { flexDirection: 'row', gap: 8 },
});
