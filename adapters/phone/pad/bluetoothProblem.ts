import { once } from 'es-toolkit';
import BleManager, { BleState } from 'react-native-ble-manager';
import type { PadProblem } from '../../../src/services/PadRadio';
import { hasBluetoothPermission } from './bluetoothPermission';

const PROBLEMS: Partial<Record<BleState, PadProblem>> = {
  [BleState.Unsupported]: 'unavailable',
  [BleState.Unauthorized]: 'refused',
};

/** On iOS, the first start raises the prompt, and a second would drop every connection. */
const start = once(() =>
  BleManager.start({ showAlert: false }).then(
    () => true,
    () => false,
  ),
);

/** iOS says "unknown" until it has started, and until its prompt is answered. */
const knownState = (): Promise<BleState> =>
  new Promise(resolve => {
    const updates = BleManager.onDidUpdateState(({ state }) => settle(state));
    function settle(state: BleState): void {
      if (state === BleState.Unknown) return;
      updates.remove();
      resolve(state);
    }
    void BleManager.checkState().then(settle);
  });

/** Ask before any use: on Android, a search with Bluetooth off never answers. */
export async function bluetoothProblem(): Promise<PadProblem | null> {
  if (!(await hasBluetoothPermission())) return 'refused';
  if (!(await start())) return 'unavailable';
  const state = await knownState();
  return state === BleState.On ? null : (PROBLEMS[state] ?? 'off');
}
