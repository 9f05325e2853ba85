import { Pedometer } from 'expo-sensors';
import type { StepSource } from '../../../src/services/StepSource';
import { createAccessGate } from './accessGate';

const { read, ...access } = createAccessGate({
  async check() {
    if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
    const { granted, canAskAgain } = await Pedometer.getPermissionsAsync();
    if (granted) return 'ready';
    // A prompt that is still unanswered is not a refusal.
    return canAskAgain ? 'failed' : 'denied';
  },
  ask: () => Pedometer.requestPermissionsAsync(),
});

/** iOS keeps seven days of steps, locked time included, so nothing has to listen. */
export const pedometer: StepSource = {
  ...access,
  readSteps: (from, to) => read(() => Pedometer.getStepCountAsync(new Date(from), new Date(to))),
};
