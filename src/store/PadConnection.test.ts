import { openAppWithPad } from '../../test/standIns/appWithPad';
import { PAD, QUICK } from '../../test/standIns/testApp';

const never = () => new Promise(() => {});

test('a user with no pad never loads the radio', async () => {
  const { app } = await openAppWithPad({ connects: false });
  await app.walk();
  await app.restart();
  expect(app.loadPadRadio).not.toHaveBeenCalled();
});

test('a connected pad is remembered, and shows its speed', async () => {
  const { app, pad } = await openAppWithPad();
  expect(app.state.pad).toMatchObject({ status: 'connected', kmh: 4 });
  const shown = app.state.pad;
  await app.pass(0, 10);
  expect(app.state.pad).toBe(shown);
  pad.walk(50);
  await app.pass(0, 1);
  expect(app.state.pad.kmh).toBe(1.8);
  await app.restart();
  expect(app.data.settings.pad).toEqual({ id: 'simulated', name: 'Simulated pad' });
});

test('after a launch the radio is left alone until a session starts', async () => {
  const { app, pad } = await openAppWithPad();
  const [connect, search] = [jest.spyOn(pad, 'connect'), jest.spyOn(pad, 'search')];
  await app.restart();
  await app.pass(1);
  expect([app.state.pad.status, connect.mock.calls.length]).toEqual(['standby', 0]);
  await app.do('start', QUICK);
  expect([app.state.pad.status, connect.mock.calls.length]).toEqual(['connected', 1]);
  expect(search).not.toHaveBeenCalled();
});

test('a browser that must show its chooser again does not try by itself', async () => {
  const { app, pad } = await openAppWithPad();
  pad.knows = () => false;
  await app.restart();
  await app.do('start', QUICK);
  expect(app.state.pad.status).toBe('idle');
});

test.each(['unavailable', 'off', 'refused', 'notFound'])(
  'a search can end in %s',
  async problem => {
    const { app, pad } = await openAppWithPad({ connects: false });
    jest.spyOn(pad, 'search').mockResolvedValueOnce(problem);
    await app.do('findPad');
    expect([app.state.pad.status, app.data.settings.pad]).toEqual([problem, null]);
    await app.do('findPad');
    expect(app.state.pad.status).toBe('connected');
  },
);

test('a device that is no pad is not remembered', async () => {
  const { app, pad } = await openAppWithPad({ connects: false });
  const connect = jest.spyOn(pad, 'connect').mockResolvedValue('unsupported');
  await app.do('findPad');
  expect([app.state.pad.status, app.data.settings.pad]).toEqual(['unsupported', null]);
  expect(connect.mock.lastCall[2].aborted).toBe(true);
});

test("a phone's search lists each device once, for the user to pick", async () => {
  const { app, pad } = await openAppWithPad({ connects: false });
  const device = { id: 'AA', name: 'WalkingPad', looksLikePad: true };
  pad.search = async ({ onFound }) => (onFound(device), onFound(device), null);
  await app.do('findPad');
  expect(app.state.pad).toMatchObject({ status: 'choosing', found: [device] });
  await app.do('connectPad', device);
  expect(app.state.pad).toMatchObject({ status: 'connected', found: [] });
  expect(app.data.settings.pad).toEqual({ id: 'AA', name: 'WalkingPad' });
});

test('a pad that sends nothing is silent, but stays connected', async () => {
  const { app, pad } = await openAppWithPad();
  pad.isSilent = true;
  await app.pass(0, 29);
  expect(app.state.pad.status).toBe('connected');
  await app.pass(0, 1);
  expect(app.state.pad).toMatchObject({ status: 'silent', kmh: null });
  pad.isSilent = false;
  await app.pass(0, 1);
  expect(app.state.pad.status).toBe('connected');
});

test('a lost pad is tried until the session ends, and then left alone', async () => {
  const { app, pad } = await openAppWithPad();
  const connect = jest.spyOn(pad, 'connect');
  await app.do('start', QUICK);
  pad.setInReach(false);
  await app.pass(1);
  expect(app.state.pad).toMatchObject({ status: 'lost', kmh: null });
  expect(connect).toHaveBeenCalledTimes(20);
  await app.pass(4);
  connect.mockClear();
  await app.pass(5);
  expect([app.state.pad.status, connect.mock.calls.length]).toEqual(['standby', 0]);
});

test('Bluetooth that is switched on again in a session is noticed', async () => {
  const { app, pad } = await openAppWithPad();
  await app.do('start', QUICK);
  const connect = jest.spyOn(pad, 'connect').mockResolvedValue('off');
  pad.listener.onLost();
  await app.pass(0, 10);
  expect(app.state.pad.status).toBe('off');
  connect.mockRestore();
  await app.pass(0, 3);
  expect(app.state.pad.status).toBe('connected');
});

test('an attempt that never answers is called off, and does not hold up the timer', async () => {
  const { app, pad } = await openAppWithPad();
  await app.do('releasePad');
  const connect = jest.spyOn(pad, 'connect').mockImplementation(never);
  await app.do('start', QUICK);
  expect([app.state.timerStatus.state, app.state.pad.status]).toEqual(['running', 'connecting']);
  await app.pass(5);
  expect(connect.mock.calls.map(([, , signal]) => signal.aborted)).toEqual(Array(14).fill(true));
  expect([app.xp, app.data.awards.unjudged]).toEqual([34, []]);
});

test('a status request that fails or hangs does not end the asking', async () => {
  const { app, pad } = await openAppWithPad({ connects: false });
  const requestStatus = jest
    .fn(async () => {})
    .mockRejectedValueOnce('busy')
    .mockImplementationOnce(never);
  pad.connect = async () => ({ requestStatus });
  await app.do('findPad');
  await app.pass(0, 5);
  await app.do('releasePad');
  await app.pass(0, 5);
  expect(requestStatus).toHaveBeenCalledTimes(5);
});

test('a pad is let go after 15 minutes with no session, but never during one', async () => {
  const { app, pad } = await openAppWithPad();
  await app.pass(14);
  await app.do('start', PAD);
  await app.pass(25 + 14);
  expect(app.state.pad.status).toBe('connected');
  await app.pass(1);
  expect([app.state.pad.status, pad.listener]).toEqual(['standby', null]);
});

test.each(['forgetPad', 'resetAllData'])('%s ends the connection for good', async action => {
  const { app, pad } = await openAppWithPad();
  await app.do('start', QUICK);
  await app.do(action);
  await app.pass(1);
  expect([app.state.pad.status, app.data.settings.pad, pad.listener]).toEqual(['idle', null, null]);
});
