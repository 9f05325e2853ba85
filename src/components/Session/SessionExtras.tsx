import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { size, space } from '../../theme';
import { Chip } from '../Controls/Chip';
import { PadStatusLine } from '../Pad/PadStatusLine';
import { LabelChip } from '../Timer/LabelChip';
import { DeskPanel } from './DeskPanel';
import { SessionHints } from './SessionHints';
import { isBetweenRounds, isInSession } from './status';
import { addFiveControl, nextRoundControl, type TimerControl } from './timerControls';
import type { LayoutProps } from './useRoom';

function ControlChip({ label, kind, testID, disabled, onPress }: TimerControl): ReactElement {
  const tint = kind === 'break' ? 'break' : 'text';
  return <Chip {...{ label, tint, testID, disabled, onPress }} style={styles.control} />;
}

/** The lesser controls, under the figures of every layout. */
export function SessionExtras({ status, room }: LayoutProps): ReactElement {
  const actions = useActions();
  const { kind, minutes } = status.stage;
  return (
    <View style={styles.extras}>
      <View style={styles.row}>
        {kind === 'round' && (
          <LabelChip testID="session-label" isCramped={room.isWide && room.isShort} />
        )}
        {isInSession(status) && (
          <>
            {minutes !== null && <ControlChip {...addFiveControl(status, actions)} />}
            {isBetweenRounds(status) && <ControlChip {...nextRoundControl(status, actions)} />}
          </>
        )}
        <PadStatusLine />
        <DeskPanel compact={room.isShort} />
      </View>
      <SessionHints />
    </View>
  );
}

const styles = StyleSheet.create({
  extras: { width: '100%', maxWidth: 920, alignSelf: 'center', gap: space.tight, paddingBottom: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  control: { minHeight: size.control },
});
