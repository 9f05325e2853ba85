import type { StepSource } from '../../../src/services/StepSource';
import { createAccessGate } from './accessGate';
import { askActivityPermission, hasActivityPermission } from './activityPermission';
import { hasCounter, readCounter } from './stepCounter';

const { read, ...access } = createAccessGate({
  async check() {
    if (!(await hasCounter())) return 'unavailable';
    return (await hasActivityPermission()) ? 'ready' : 'denied';
  },
  ask: askActivityPermission,
  lastingFaults: { E_NO_SENSOR: 'unavailable', E_DENIED: 'denied' },
});

export const counterSensor: StepSource = {
  ...access,
  readSteps() {
    // Taken before the wait, or every slow answer would seem to come after the window's end.
    const at = Date.now();
    return read(async () => ({ tally: { ...(await readCounter()), at } }));
  },
};
