import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockText } from '../../format/clockText';
import { noteText, sessionName } from '../../format/labels';
import { stepsNoteOf } from '../../rules/steps/chooseSteps';
import { useFormats } from '../../hooks/useFormats';
import { useStack } from '../../hooks/useStack';
import { countsAsCompleted } from '../../rules/session/plans';
import type { Session } from '../../model/session';
import { useCardStyle } from '../Layout/Card';
import { Icon } from '../Text/Icon';
import { layout } from '../Layout/layout';
import { Tappable } from '../Controls/Tappable';
import { Type } from '../Text/Type';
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
    noteText(stepsNoteOf(session)),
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
