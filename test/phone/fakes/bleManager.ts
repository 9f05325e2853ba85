/**
 * Stands in for react-native-ble-manager's native module, and for Android's Bluetooth permissions.
 * The library's own JavaScript runs on top. Replies and errors follow its Swift and Java.
 */
import { EventEmitter } from 'node:events';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { resettable } from './resettable';

const isIos = Platform.OS === 'ios';

export const PAD_ID = isIos ? '6E0C1B0A-52D1-4F43-9E57-0C2B7A1D93F4' : '57:4C:4E:2D:0A:11';

const ble = resettable(() => ({
  apiLevel: 35,
  state: 'on',
  /** Null leaves iOS's prompt open. */
  userAllows: true,
  /** Each is `{ id, name, advertises, services: { service: [characteristic] } }`. */
  nearby: [],
  prompts: [],
  granted: [],
  starts: 0,
  isScanning: false,
  isConnecting: false,
  connected: null,
  notifying: null,
  writes: [],
  events: new EventEmitter(),
}));

function stateName() {
  if (!isIos || ble.userAllows) return ble.state;
  return ble.userAllows === null ? 'unknown' : 'unauthorized';
}

function drop(details) {
  const peripheral = ble.connected.id;
  Object.assign(ble, { connected: null, notifying: null });
  ble.events.emit('onDisconnectPeripheral', { peripheral, ...details });
}

export const fakeBle = Object.assign(ble, {
  answerPrompt(allows: boolean) {
    ble.userAllows = allows;
    ble.events.emit('onDidUpdateState', { state: stateName() });
  },
  notify(value: number[], peripheral = PAD_ID) {
    // Only here does Android write a UUID in full.
    const [service, characteristic] = (ble.notifying ?? []).map(uuid =>
      isIos ? uuid : `0000${uuid}-0000-1000-8000-00805f9b34fb`,
    );
    const event = { peripheral, service, characteristic, value };
    if (service) ble.events.emit('onDidUpdateValueForCharacteristic', event);
  },
  leaveRange: () => drop(isIos ? { domain: 'CBErrorDomain', code: 6 } : { status: 8 }),
});

const described = ({ id, name, advertises }) => ({
  id,
  rssi: -60,
  name: name ?? (isIos ? undefined : null),
  advertising: { localName: name, serviceUUIDs: advertises ?? (isIos ? undefined : []) },
});

const listenTo = (event: string) => listener => {
  ble.events.on(event, listener);
  return { remove: () => ble.events.off(event, listener) };
};

const NOT_CONNECTED = isIos ? 'Peripheral not found or not connected' : 'Device is not connected';

NativeModules.BleManager = {
  onDidUpdateState: listenTo('onDidUpdateState'),
  onDiscoverPeripheral: listenTo('onDiscoverPeripheral'),
  onDisconnectPeripheral: listenTo('onDisconnectPeripheral'),
  onDidUpdateValueForCharacteristic: listenTo('onDidUpdateValueForCharacteristic'),

  start(_options, answer) {
    ble.starts += 1;
    answer(!isIos && ble.state === 'unsupported' ? 'No bluetooth support' : undefined);
  },
  checkState(answer) {
    if (isIos && ble.starts === 0) return;
    ble.events.emit('onDidUpdateState', { state: stateName() });
    answer(stateName());
  },
  scan(_options, answer) {
    if (!isIos && ble.state !== 'on') return;
    ble.isScanning = true;
    answer();
    for (const device of ble.nearby) ble.events.emit('onDiscoverPeripheral', described(device));
  },
  stopScan(answer) {
    ble.isScanning = false;
    answer();
  },
  connect(id, _options, answer) {
    ble.connected = ble.nearby.find(device => device.id === id) ?? null;
    if (ble.connected) answer(isIos ? null : undefined);
    // iOS waits for a device for ever.
    else if (isIos) ble.isConnecting = true;
    else answer('Device disconnected');
  },
  disconnect(_id, _force, answer) {
    ble.isConnecting = false;
    if (ble.connected) drop(isIos ? {} : { status: 0 });
    // Android forgets every device as Bluetooth goes off.
    answer(!isIos && ble.state === 'off' ? 'Peripheral not found' : undefined);
  },
  retrieveServices(_id, _uuids, answer) {
    if (!ble.connected) return answer(NOT_CONNECTED);
    const characteristics = Object.entries(ble.connected.services).flatMap(([service, uuids]) =>
      uuids.map(characteristic => ({ service, characteristic })),
    );
    answer(null, { ...described(ble.connected), characteristics });
  },
  startNotification(_id, service, characteristic, answer) {
    if (!ble.connected) return answer(NOT_CONNECTED);
    ble.notifying = [service, characteristic];
    answer();
  },
  writeWithoutResponse(_id, service, characteristic, bytes, _size, _sleep, answer) {
    if (!ble.connected) return answer('Peripheral not connected');
    ble.writes.push(`${service}/${characteristic} ${Buffer.from(bytes).toString('hex')}`);
    answer();
  },
};

if (!isIos) {
  Object.defineProperty(Platform, 'Version', { get: () => ble.apiLevel });
  const checkOther = PermissionsAndroid.check;
  PermissionsAndroid.check = async name =>
    /BLUETOOTH|LOCATION/.test(name) ? ble.granted.includes(name) : checkOther(name);
  PermissionsAndroid.requestMultiple = async names => {
    ble.prompts.push(...names);
    if (ble.userAllows) ble.granted.push(...names);
    return Object.fromEntries(names.map(name => [name, ble.userAllows ? 'granted' : 'denied']));
  };
}
