import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useLive } from '../../hooks/useLive';
import { useSpaceKey } from '../../hooks/useSpaceKey';
import { size, space } from '../../theme';
import { RoundButton, type RoundButtonProps } from '../Controls/Button';
import { layout } from '../Layout/layout';
import { Type, useFontSize } from '../Text/Type';
import { DiscardQuestion, EndEarlyQuestion } from './SessionQuestions';
import { isInSession } from './status';
import { addFiveControl, mainControl } from './timerControls';
import { CONTROLS_WIDTH, type LayoutProps, type Room } from './useRoom';

const MAIN_DIAMETER = { usual: 84, short: 68 };
/** Three captions of this size still fit side by side at 320 points. */
const LARGEST_CAPTION = 18;
/** The height of the three buttons, one above another, with no captions. */
const BARE_COLUMN = 200;

function Control({ room, ...props }: RoundButtonProps & { room: Room }): ReactElement {
  const captionSize = Math.min(useFontSize('caption'), LARGEST_CAPTION);
  const hasCaption = !room.isWide || room.height >= BARE_COLUMN + 6 * captionSize;
  return (
    <View style={styles.control}>
      <RoundButton diameter={size.control} {...props} />
      {hasCaption && (
        <Type aria-hidden variant="caption" size={captionSize} centred>
          {props.label}
        </Type>
      )}
    </View>
  );
}

export function SessionControls({ status, room }: LayoutProps): ReactElement {
  const { t } = useTranslation();
  const actions = useActions();
  const isInView = useIsFocused();
  const losesBonus = useLive(live => live.secToBonus > 0);
  const [asked, setAsked] = useState<{ Question: typeof DiscardQuestion; index: number }>();
  const ask = (Question: typeof DiscardQuestion) => () =>
    setAsked({ Question, index: status.index });
  const main = mainControl(status, actions);
  useSpaceKey(main.onPress);

  // A question lapses with the session that it was about.
  const isAsking = isInView && isInSession(status) && asked?.index === status.index;
  const below = [layout.column, styles.below, room.isShort && styles.packed];
  return (
    <View style={room.isWide ? styles.beside : below}>
      {isInSession(status) ? (
        <Control
          room={room}
          kind="danger"
          icon="trash-can-outline"
          label={t('session.discard')}
          testID="discard-session"
          onPress={ask(DiscardQuestion)}
        />
      ) : (
        <Control room={room} {...addFiveControl(status, actions)} />
      )}
      <Control room={room} {...main} diameter={MAIN_DIAMETER[room.isShort ? 'short' : 'usual']} />
      <Control
        room={room}
        kind="secondary"
        icon="flag-checkered"
        label={t('session.end')}
        testID="end-session"
        onPress={losesBonus ? ask(EndEarlyQuestion) : actions.end}
      />
      {isAsking && <asked.Question onClose={() => setAsked(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  below: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    paddingTop: space.tight,
    paddingBottom: space.inset,
  },
  packed: { paddingTop: 4, paddingBottom: 8 },
  beside: { width: CONTROLS_WIDTH, justifyContent: 'center', gap: 8, paddingRight: space.gap },
  control: { alignItems: 'center', gap: 6, minWidth: MAIN_DIAMETER.usual },
});
