import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useIsPaused, useLive } from '../../hooks/useLive';
import { useSpaceKey } from '../../hooks/useSpaceKey';
import { size } from '../../theme';
import { RoundButton, type RoundButtonProps } from '../Controls/Button';
import { Type, useFontSize } from '../Text/Type';
import { DiscardQuestion, EndEarlyQuestion } from './SessionQuestions';

const MAIN_DIAMETER = 84;
/** Three captions of this size still fit side by side at 320 points. */
const LARGEST_CAPTION = 20;

function Control(props: RoundButtonProps): ReactElement {
  const captionSize = Math.min(useFontSize('caption'), LARGEST_CAPTION);
  return (
    <View style={styles.control}>
      <RoundButton diameter={size.control} {...props} />
      <Type aria-hidden variant="caption" size={captionSize}>
        {props.label}
      </Type>
    </View>
  );
}

export function SessionControls({ vertical }: { vertical?: boolean }): ReactElement {
  const { t } = useTranslation();
  const actions = useActions();
  const isPaused = useIsPaused();
  const hasBonus = useLive(live => live.secToBonus === 0);
  const [question, setQuestion] = useState<'end' | 'discard' | null>(null);
  const toggle = isPaused ? actions.resume : actions.pause;
  const keepGoing = (): void => setQuestion(null);
  useSpaceKey(toggle);

  return (
    <View style={vertical ? styles.column : styles.row}>
      <Control
        kind="danger"
        icon="trash-can-outline"
        label={t('session.discard')}
        testID="discard-session"
        onPress={() => setQuestion('discard')}
      />
      <Control
        kind="primary"
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'session.resume' : 'session.pause')}
        testID="pause-resume"
        diameter={MAIN_DIAMETER}
        onPress={toggle}
      />
      <Control
        kind="secondary"
        icon="flag-checkered"
        label={t('session.end')}
        testID="end-session"
        onPress={hasBonus ? actions.end : () => setQuestion('end')}
      />
      {question === 'end' && <EndEarlyQuestion onClose={keepGoing} />}
      {question === 'discard' && <DiscardQuestion onClose={keepGoing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-evenly' },
  column: { justifyContent: 'center', gap: 8 },
  control: { alignItems: 'center', gap: 6, minWidth: MAIN_DIAMETER },
});
