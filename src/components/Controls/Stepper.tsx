import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../Layout/layout';
import { Type, useFontSize } from '../Text/Type';
import { RoundButton } from './Button';

const HOLD_DELAY_MS = 350;
const REPEAT_MS = 90;
/** Room for "120 min", so that the buttons of stacked rows line up and hold still. */
const VALUE_EM = 4;

type Direction = 1 | -1;

interface StepProps {
  /** What is being stepped. */
  name: string;
  /** The buttons get this with "-down" and "-up". */
  testID: string;
  canDecrease?: boolean;
  canIncrease?: boolean;
  onStep(direction: Direction): unknown;
}

function StepButton(props: StepProps & { direction: Direction }): ReactElement {
  const { name, testID, canDecrease = true, canIncrease = true, onStep, direction } = props;
  const { t } = useTranslation();
  const isUp = direction > 0;
  const canStep = isUp ? canIncrease : canDecrease;
  const [isHeld, setHeld] = useState(false);
  // A button that is disabled under the finger may never hear that it was let go.
  if (isHeld && !canStep) setHeld(false);

  const repeat = useEffectEvent(() => onStep(direction));
  useEffect(() => {
    if (!isHeld) return;
    repeat();
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <RoundButton
      repeats
      kind="secondary"
      icon={isUp ? 'plus' : 'minus'}
      label={t(isUp ? 'common.increase' : 'common.decrease', { name })}
      testID={`${testID}-${isUp ? 'up' : 'down'}`}
      disabled={!canStep}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onStep(direction)}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
}

/** A value between a minus and a plus, which repeat while held. */
export function Stepper({ children, ...step }: StepProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.stepper}>
      <StepButton {...step} direction={-1} />
      <View aria-live="polite" style={layout.shrink}>
        {children}
      </View>
      <StepButton {...step} direction={1} />
    </View>
  );
}

/** The name on the left and a stepper on the right. The value gets the test id with "-value". */
export function StepperRow({ value, ...step }: StepProps & { value: string }): ReactElement {
  const fontSize = useFontSize('figure');
  return (
    <View style={styles.row}>
      <Type variant="strong" style={layout.grow}>
        {step.name}
      </Type>
      <Stepper {...step}>
        <Type
          variant="figure"
          testID={`${step.testID}-value`}
          centred
          style={{ minWidth: VALUE_EM * fontSize }}
        >
          {value}
        </Type>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    maxWidth: '100%',
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
});
