import { Platform } from 'react-native';
import { fakeBle, PAD_ID } from '../../../test/phone/fakes/bleManager';

const WALKING_PAD = { id: PAD_ID, name: 'WalkingPad', services: { fe00: ['fe01', 'fe02'] } };
const TREADMILL = { id: PAD_ID, name: 'URTM041', services: { 1826: ['2acd', '2ad9'] } };

const on = platform => (Platform.OS === platform ? describe : () => {});

let radio, activity, listener, onFound;

beforeEach(() => {
  jest.useFakeTimers();
  fakeBle.reset();
  // The adapter starts the library once, so each test needs a copy of its own.
  const reactNative = require('react-native');
  jest.isolateModules(() => {
    jest.doMock('react-native', () => reactNative);
    radio = require('./padRadio').padRadio;
  });
  activity = new AbortController();
  listener = { onBytes: jest.fn(), onLost: jest.fn() };
  onFound = jest.fn();
});

const search = (remembered = null) => radio.search({ remembered, onFound }, activity.signal);

async function connectTo(...nearby) {
  fakeBle.nearby = nearby;
  const { id } = await search({ id: PAD_ID, name: '' });
  return radio.connect(id, listener, activity.signal);
}

test('loading it neither starts Bluetooth nor asks for it', () => {
  expect(radio.knows(WALKING_PAD)).toBe(true);
  expect([fakeBle.starts, fakeBle.prompts]).toEqual([0, []]);
});

test('a search lists pads and named devices for ten seconds', async () => {
  fakeBle.nearby = [
    { id: 'a', name: 'WalkingPad ', advertises: ['fe00'] },
    { id: 'b', advertises: ['180a', '1826'] },
    { id: 'c', name: 'SPERAX_RM01' },
    { id: 'd' },
  ];
  const result = search();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toBeNull();
  expect(onFound.mock.calls.flat()).toEqual([
    { id: 'a', name: 'WalkingPad', looksLikePad: true },
    { id: 'b', name: '', looksLikePad: true },
    { id: 'c', name: 'SPERAX_RM01', looksLikePad: false },
  ]);
  expect([fakeBle.isScanning, fakeBle.events.eventNames()]).toEqual([false, []]);
});

test('a search stops when it is called off', async () => {
  const result = search();
  await jest.advanceTimersByTimeAsync(1000);
  expect(fakeBle.isScanning).toBe(true);
  activity.abort();
  await result;
  expect(fakeBle.isScanning).toBe(false);
});

test.each([
  ['off', { state: 'off' }],
  ['off', { state: Platform.OS === 'ios' ? 'resetting' : 'turning_on' }],
  ['unavailable', { state: 'unsupported' }],
  ['refused', { userAllows: false }],
])('says "%s" for %j', async (problem, phone) => {
  Object.assign(fakeBle, phone);
  expect(await search()).toBe(problem);
  expect(await radio.connect(PAD_ID, listener, activity.signal)).toBe(problem);
});

test('a treadmill is only listened to', async () => {
  expect(await connectTo(TREADMILL)).toEqual({ requestStatus: null });
  fakeBle.notify([0x84, 0x04]);
  fakeBle.notify([1], 'another device');
  expect(listener.onBytes.mock.calls).toEqual([['ftms', [0x84, 0x04]]]);
  expect([fakeBle.notifying, fakeBle.writes, fakeBle.starts]).toEqual([['1826', '2acd'], [], 1]);
});

test('a WalkingPad is sent the status request, whatever a caller passes', async () => {
  const services = { ...TREADMILL.services, ...WALKING_PAD.services };
  const link = await connectTo({ ...WALKING_PAD, services });
  await link.requestStatus([0xf7, 0xa2, 0x04, 0x01, 0xa7, 0xfd]);
  fakeBle.notify([0xf8]);
  expect(Object.keys(link)).toEqual(['requestStatus']);
  expect(fakeBle.writes).toEqual(['fe00/fe02 f7a20000a2fd']);
  expect(listener.onBytes).toHaveBeenCalledWith('kingsmith', [0xf8]);
});

test('an exercise bike is no pad', async () => {
  expect(await connectTo({ id: PAD_ID, services: { 1826: ['2ad2'] } })).toBe('unsupported');
});

test('a pad that leaves is reported, also as Bluetooth goes off', async () => {
  await connectTo(WALKING_PAD);
  fakeBle.state = 'off';
  fakeBle.leaveRange();
  activity.abort();
  expect(listener.onLost).toHaveBeenCalledTimes(1);
});

test('letting go disconnects, reports no loss and leaves no listener', async () => {
  await connectTo(TREADMILL);
  activity.abort();
  expect([fakeBle.connected, fakeBle.events.eventNames()]).toEqual([null, []]);
  expect(listener.onLost).not.toHaveBeenCalled();
});

on('ios')('iOS', () => {
  test('waits for the answer to its prompt', async () => {
    fakeBle.userAllows = null;
    const result = search(WALKING_PAD);
    await jest.advanceTimersByTimeAsync(60_000);
    fakeBle.answerPrompt(true);
    expect(await result).toBe(WALKING_PAD);
  });

  test('stops waiting for an absent pad when called off', async () => {
    void connectTo();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(fakeBle.isConnecting).toBe(true);
    activity.abort();
    expect(fakeBle.isConnecting).toBe(false);
  });
});

on('android')('Android', () => {
  test.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('at API %d asks for %j', async (apiLevel, names) => {
    fakeBle.apiLevel = apiLevel;
    await connectTo(TREADMILL);
    expect(fakeBle.prompts).toEqual(names.map(name => `android.permission.${name}`));
  });

  test('asks nothing when a session connects by itself', async () => {
    expect(await radio.connect(PAD_ID, listener, activity.signal)).toBe('refused');
    expect(fakeBle.prompts).toEqual([]);
  });

  test('gives up on an absent pad', () => expect(connectTo()).rejects.toBe('Device disconnected'));
});
