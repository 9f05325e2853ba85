/**
 * Stands in for rive-react-native, sending the events that its native views send, in their order.
 * Use it as `jest.mock('rive-react-native', () => require('…/fakes/rive'))`.
 */
import { useEffect, useEffectEvent, type ComponentProps } from 'react';
import { Platform, View } from 'react-native';
import type RealRive from 'rive-react-native';
import { RNRiveErrorType } from 'rive-react-native/src/types';

export { RNRiveErrorType };

type Props = ComponentProps<typeof RealRive>;

const mounted = new Set<() => Props>();

export const fakeRive = {
  /** The props of each view that is playing. */
  views: () => [...mounted].map(currentProps => currentProps()),

  /** Lets enough frames pass for each state machine to leave its held pose. */
  drawFrames() {
    for (const { stateMachineName = '', onStateChanged } of fakeRive.views()) {
      onStateChanged?.(stateMachineName, stateMachineName);
    }
  },

  /** Moves each state machine on through these states of its file. */
  enter(...states: string[]) {
    for (const { stateMachineName = '', onStateChanged } of fakeRive.views()) {
      for (const state of states) onStateChanged?.(stateMachineName, state);
    }
  },

  fail(type: RNRiveErrorType) {
    for (const { onError } of fakeRive.views()) onError?.({ type, message: type });
  },
};

export default function Rive(props: Props) {
  if (!props.source) throw new Error('Invalid Rive resource. Please provide a valid resource.');
  const currentProps = useEffectEvent(() => props);

  useEffect(() => {
    const { stateMachineName = '', onStateChanged, onPlay, onError } = currentProps();
    onStateChanged?.(stateMachineName, `hold before ${stateMachineName}`);
    onPlay?.(stateMachineName, true);
    if (Platform.OS === 'android') {
      onError?.({ type: RNRiveErrorType.DataBindingError, message: 'No default ViewModel found' });
    }
    mounted.add(currentProps);
    return () => void mounted.delete(currentProps);
  }, []);

  return <View style={props.style} testID={props.testID} />;
}
