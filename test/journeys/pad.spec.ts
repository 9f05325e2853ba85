import { ftmsFrame, kingsmithFrame } from '../../dev/padFrames';
import { findChromium } from '../../scripts/findChromium';
import { emulatePad } from './emulatedPad';
import { expect, test as journey } from './support/app';

const test = journey.extend({
  model: ['ftms', { option: true }],
  async pad({ page, model }, provide) {
    const pad = await emulatePad(page, model);
    await provide(pad);
    await pad.remove();
  },
});

test.use({
  launchOptions: { executablePath: findChromium(), args: ['--enable-blink-features=WebBluetooth'] },
});

/** The pad already showed a walk when the session began at 10:01. */
const displayAfter = minutes => ({
  kmh: 4,
  steps: 900 + 110 * minutes,
  metres: 540 + 66 * minutes,
});

for (const [model, frameOf, writes] of [
  ['kingsmith', kingsmithFrame, ['f7a20000a2fd']],
  ['ftms', ftmsFrame, []],
]) {
  test.describe(model, () => {
    test.use({ model });

    test("the Summary equals the pad's display, and offers its stride", async ({ app, pad }) => {
      await app.onboard();
      await app.clockAt('10:01');
      await app.tap('pad-open', 'pad-connect');
      await app.shows({ 'pad-state': /^Connected/ });
      await pad.send(frameOf(displayAfter(0)));
      await app.shows({ 'pad-speed': '4.0' });
      await app.tap('pad-done');
      await app.shows({ 'pad-open': /Pad connected/ });

      await app.tap('start-session');
      await app.shows({ 'session-steps': '0' });
      await app.clockAt('10:11');
      await pad.send(frameOf(displayAfter(10)));
      await app.shows({ 'session-steps': '1,100' });
      await app.says(/from the pad/i);
      await expect(app.text('Belt speed')).toBeHidden();

      await app.clockAt('10:25:59');
      await pad.send(frameOf(displayAfter(25)));
      await app.shows({ 'session-steps': '2,750' });
      await app.clockAt('10:26:01');
      await pad.send(frameOf(displayAfter(25)));
      await app.shows({ 'summary-steps': '2,750', 'summary-xp': /97/ });
      await app.says('1.65');
      await app.says('Your pad measured a 60 cm stride');
      await app.tap('stride-use');
      await expect(app.el('stride-offer')).toBeHidden();
      expect([...new Set(pad.writes)]).toEqual(writes);
    });
  });
}

test('a lost pad comes back by itself, and a reload needs the chooser', async ({ app, pad }) => {
  await app.onboard();
  await app.clockAt('10:01');
  await app.tap('pad-open', 'pad-connect', 'pad-done', 'start-session');
  await app.shows({ 'session-steps': '0' });
  await pad.send(ftmsFrame(displayAfter(0)));

  await pad.leave();
  await app.shows({ 'pad-status': /Looking for pad/ });
  await app.clockAt('10:06');
  await app.shows({ 'session-clock': '20:00', 'session-steps': '480' });
  pad.isInReach = true;
  await app.shows({ 'pad-status': /Pad connected/ });
  await pad.send(ftmsFrame(displayAfter(5)));
  await app.shows({ 'session-steps': '550' });

  await app.restart('10:11');
  await pad.appear();
  await app.tap('pad-status');
  await app.shows({ 'pad-state': 'Not connected', 'pad-name': 'URTM041' });
  await app.tap('pad-connect', 'pad-done');
  await pad.send(ftmsFrame(displayAfter(10)));
  await app.shows({ 'session-steps': '1,100' });

  await app.tap('pad-status', 'pad-forget');
  await app.shows({ 'pad-state': 'Count with your pad' });
});

test.describe('with no pad to be had', () => {
  test.use({ model: 'bike' });

  test('each dead end says why, and the timer still starts', async ({ app, page, pad }) => {
    await app.onboard();
    pad.isChosen = false;
    await app.tap('pad-open', 'pad-connect');
    await app.says(/Close its maker’s app on every device/);
    pad.isChosen = true;
    await app.tap('pad-connect');
    await app.shows({ 'pad-state': 'Can’t read this device' });
    await page.evaluate(() => delete Navigator.prototype.bluetooth);
    await app.tap('pad-connect');
    await app.shows({ 'pad-state': 'No Bluetooth here' });
    await app.tap('sheet-close', 'start-session');
    await expect(app.el('session-clock')).toBeVisible();
    await expect(app.el('pad-status')).toBeHidden();
    expect(pad.writes).toEqual([]);
  });
});
