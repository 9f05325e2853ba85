import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockText } from '../../format/clockText';
import { originNote, sessionName } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { useStack } from '../../hooks/useStack';
import { countsAsCompleted } from '../../rules/session/plans';
import type { Session } from '../../storage/sessionSchemas';
import { useCardStyle } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { layout } from '../Common/layout';
import { Tappable } from '../Common/Tappable';
import { Type } from '../Common/Type';
import { TYPE_ICONS } from './typeIcons';

interface Props {
  session: Session;
  showsDate?: boolean;
  testID: string;
}

export const SessionRow = memo(function SessionRow({
  session,
  showsDate,
  testID,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const stack = useStack();
  const isCompleted = countsAsCompleted(session);
  const when = [
    showsDate && formats.date(session.date, 'dayAndMonth'),
    formats.time(session.startedAt, session.zone),
    !isCompleted && t('session.endedEarly'),
  ];
  const what = [
    t('session.activeFor', { time: clockText(session.activeSec) }),
    t('common.stepCount', { count: session.steps, steps: formats.number(session.steps) }),
    originNote(session.stepsOrigin),
  ];
  return (
    <Tappable
      testID={testID}
      onPress={() => stack.navigate('SessionDetail', { id: session.id, date: session.date })}
      style={[useCardStyle(), layout.row, styles.row]}
    >
      <Icon
        name={TYPE_ICONS[session.type]}
        size={24}
        color={isCompleted ? 'accent' : 'secondary'}
      />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Type variant="strong" style={layout.shrink}>
            {sessionName(session)} <Type variant="caption"> {compact(when).join(' · ')}</Type>
          </Type>
          <Type variant="strong" color="accent">
            {t('common.xpGain', { xp: formats.number(session.xpAwarded) })}
          </Type>
        </View>
        <Type variant="caption">{compact(what).join(' · ')}</Type>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: 12, paddingHorizontal: 14 } });
