import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from './Button';
import { layout } from '../Layout/layout';

const HOLD_DELAY_MS = 350;
const REPEAT_MS = 90;

type Direction = 1 | -1;

interface Props {
  /** What is being stepped, for screen readers. */
  name: string;
  /** The buttons get this with "-down" and "-up". */
  testID: string;
  onStep(direction: Direction): unknown;
  children: ReactNode;
}

/** A value between a minus and a plus, which repeat while held. */
export function Stepper({ name, testID, onStep, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [held, setHeld] = useState<Direction | null>(null);
  const repeat = useEffectEvent(onStep);

  useEffect(() => {
    if (held === null) return;
    repeat(held);
    const timer = setInterval(() => repeat(held), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  const button = (direction: Direction): ReactElement => (
    <RoundButton
      kind="secondary"
      icon={direction > 0 ? 'plus' : 'minus'}
      label={t(direction > 0 ? 'common.increase' : 'common.decrease', { name })}
      testID={`${testID}-${direction > 0 ? 'up' : 'down'}`}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onStep(direction)}
      onLongPress={() => setHeld(direction)}
      onPressOut={() => setHeld(null)}
    />
  );

  return (
    <View style={layout.row}>
      {button(-1)}
      <View aria-live="polite" style={layout.fill}>
        {children}
      </View>
      {button(1)}
    </View>
  );
}
