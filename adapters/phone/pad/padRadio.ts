import { delay, noop } from 'es-toolkit';
import type { EventSubscription } from 'react-native';
import BleManager, { BleScanMode, type Peripheral } from 'react-native-ble-manager';
import type { FoundDevice, PadRadio } from '../../../src/services/PadRadio';
import { PAD_CHANNELS, type PadChannel, STATUS_REQUEST } from '../../common/padChannels';
import { askBluetoothPermission } from './bluetoothPermission';
import { bluetoothProblem } from './bluetoothProblem';

const SEARCH_MS = 10_000;

/** Both phones list a 16-bit UUID as four small hex digits. */
const uuid = (number: number): string => number.toString(16);

const describe = ({ id, name, advertising }: Peripheral): FoundDevice => ({
  id,
  name: (name ?? advertising.localName ?? '').trim(),
  looksLikePad: PAD_CHANNELS.some(({ service }) =>
    advertising.serviceUUIDs?.includes(uuid(service)),
  ),
});

async function channelOf(id: string): Promise<PadChannel | undefined> {
  // With a list of services, iOS never answers for a device that has none of them.
  const { characteristics = [] } = await BleManager.retrieveServices(id);
  return PAD_CHANNELS.find(({ service, frames, requests = frames }) =>
    [frames, requests].every(wanted =>
      characteristics.some(
        each => each.service === uuid(service) && each.characteristic === uuid(wanted),
      ),
    ),
  );
}

export const padRadio: PadRadio = {
  knows: () => true,

  async search({ remembered, onFound }, signal) {
    await askBluetoothPermission();
    const answer = (await bluetoothProblem()) ?? remembered;
    if (answer || signal.aborted) return answer;
    const finds = BleManager.onDiscoverPeripheral(peripheral => {
      const device = describe(peripheral);
      if (device.name || device.looksLikePad) onFound(device);
    });
    try {
      await BleManager.scan({ scanMode: BleScanMode.LowLatency });
      await delay(SEARCH_MS, { signal }).catch(noop);
      return null;
    } finally {
      finds.remove();
      BleManager.stopScan().catch(noop);
    }
  },

  async connect(id, { onBytes, onLost }, signal) {
    const problem = await bluetoothProblem();
    if (problem || signal.aborted) return problem ?? 'unreachable';
    let subscriptions: EventSubscription[] = [];
    signal.addEventListener('abort', () => {
      for (const each of subscriptions) each.remove();
      // This also calls off an attempt, which iOS would keep up for ever.
      BleManager.disconnect(id).catch(noop);
    });
    await BleManager.connect(id);
    const channel = await channelOf(id);
    if (!channel) return 'unsupported';
    const { protocol, service, frames, requests } = channel;
    await BleManager.startNotification(id, uuid(service), uuid(frames));
    if (signal.aborted) return 'unreachable';

    subscriptions = [
      BleManager.onDidUpdateValueForCharacteristic(({ peripheral, value }) => {
        if (peripheral === id) onBytes(protocol, value);
      }),
      BleManager.onDisconnectPeripheral(({ peripheral }) => {
        if (peripheral === id) onLost();
      }),
    ];
    if (!requests) return { requestStatus: null };
    return {
      requestStatus: () =>
        BleManager.writeWithoutResponse(id, uuid(service), uuid(requests), [...STATUS_REQUEST]),
    };
  },
};
