import { range, uniq } from 'es-toolkit';
import { kingsmithFrame } from '../../dev/padFrames';
import { launchApp } from './mountApp';

let app, ble, drawText;

async function launchNearPad(phone = {}) {
  app = await launchApp({
    prepare() {
      const { fakeBle, PAD_ID: id } = require('./fakes/bleManager');
      const pad = {
        id,
        name: 'WalkingPad',
        advertises: ['fe00'],
        services: { fe00: ['fe01', 'fe02'] },
      };
      ble = Object.assign(fakeBle, { nearby: [{ id: 'b', name: 'Headphones' }, pad] }, phone);
      drawText = jest.spyOn(require('../../src/components/Text/Type').Type, 'type');
    },
  });
  await app.onboard();
  await app.tap('pad-open');
}

async function walk(fromSec, toSec) {
  for (const sec of range(fromSec, toSec)) {
    const frame = kingsmithFrame({ kmh: 4 + (sec % 2) / 10, steps: 2 * sec, metres: sec });
    await app.happen(() => ble.notify(frame), 1);
  }
}

test('a pad is found, connected and counted, and its frames redraw only figures', async () => {
  await launchNearPad();
  expect([ble.starts, ble.prompts]).toEqual([0, []]);
  await app.tap('pad-connect');
  expect(app.screen.getByText('Headphones')).toBeOnTheScreen();
  await app.tap('pad-found');
  await walk(0, 1);
  expect(app.screen.getByTestId('pad-speed')).toHaveTextContent('2.5');
  expect(app.screen.getByText('mph')).toBeOnTheScreen();
  expect(ble.isScanning).toBe(false);

  await app.tap('pad-done');
  await app.tap('start-session');
  await walk(1, 11);
  drawText.mockClear();
  await walk(11, 51);
  const redrawn = uniq(drawText.mock.calls.map(([{ children }]) => String(children)));
  expect(redrawn).toContain('98');
  const figureOrItsLabel = /\d|^(Steps|mi|mph|XP|from the pad)$/;
  expect(redrawn.filter(text => !figureOrItsLabel.test(text))).toEqual([]);
  expect(app.screen.getByTestId('session-steps')).toHaveTextContent('98');
  expect(uniq(ble.writes)).toEqual(['fe00/fe02 f7a20000a2fd']);
});

test('a refusal leads to the system settings', async () => {
  await launchNearPad({ userAllows: false });
  await app.tap('pad-connect');
  expect(app.screen.getByText('Bluetooth is not allowed')).toBeOnTheScreen();
  expect(app.screen.getByTestId('open-system-settings')).toBeOnTheScreen();
});
