/** A pad behind Chromium's real Web Bluetooth API, through the DevTools protocol. */
import type { Page } from '@playwright/test';

const address = '57:4C:4E:2D:0A:11';
const uuid = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;

const MODELS = {
  kingsmith: { name: 'WalkingPad', service: 'fe00', frames: 'fe01', commands: 'fe02' },
  ftms: { name: 'URTM041', service: '1826', frames: '2acd', commands: '2ad9' },
  bike: { name: 'Exercise bike', service: '1826', frames: '2ad2', commands: '2ad9' },
};

/** DevTools cannot deliver a notification, so the page is given a way to raise one. */
function allowNotifications() {
  const { prototype } = window.BluetoothRemoteGATTCharacteristic ?? class {};
  const { startNotifications } = prototype;
  prototype.startNotifications = async function () {
    await startNotifications.call(this);
    window.notifyFromPad = bytes => {
      const value = new DataView(Uint8Array.from(bytes).buffer);
      Object.defineProperty(this, 'value', { value, configurable: true });
      this.dispatchEvent(new Event('characteristicvaluechanged'));
    };
    return this;
  };
}

/** Call it before the page opens. The pad advertises no service, as some do not. */
export async function emulatePad(page: Page, model: keyof typeof MODELS) {
  const { name, service, frames, commands } = MODELS[model];
  const browser = await page.context().browser().newBrowserCDPSession();
  const emulate = (command, values = {}) => browser.send(`BluetoothEmulation.${command}`, values);
  // The page may have closed by the time that an answer is due.
  const answer = (kind, values) =>
    emulate(`simulate${kind}OperationResponse`, { code: 0, ...values }).catch(() => {});

  async function addService() {
    const { serviceId } = await emulate('addService', { address, serviceUuid: uuid(service) });
    const add = (short, properties) =>
      emulate('addCharacteristic', { serviceId, characteristicUuid: uuid(short), properties });
    await add(commands, { write: true, writeWithoutResponse: true });
    await emulate('addDescriptor', {
      ...(await add(frames, { notify: true })),
      descriptorUuid: uuid('2902'),
    });
  }

  const pad = {
    isChosen: true,
    isInReach: true,
    writes: [] as string[],
    send: (bytes: number[]) => page.evaluate(frame => window.notifyFromPad(frame), bytes),
    /** The emulated radio ends with the page that used it, so a reload needs this again. */
    async appear() {
      await emulate('disable');
      await emulate('enable', { state: 'powered-on', leSupported: true });
      await emulate('simulatePreconnectedPeripheral', {
        address,
        name,
        manufacturerData: [],
        knownServiceUuids: [],
      });
      await addService();
    },
    async leave() {
      pad.isInReach = false;
      await emulate('simulateGATTDisconnection', { address });
      // The emulator drops a device's services with its connection.
      await addService();
    },
    async remove() {
      await page.close();
      await emulate('disable');
      await browser.detach();
    },
  };

  await pad.appear();
  browser.on('BluetoothEmulation.gattOperationReceived', ({ type }) =>
    answer('GATT', { address, type, code: pad.isInReach ? 0 : 8 }),
  );
  browser.on(
    'BluetoothEmulation.characteristicOperationReceived',
    ({ characteristicId, type, data }) => {
      if (type === 'write') pad.writes.push(Buffer.from(data, 'base64').toString('hex'));
      return answer('Characteristic', { characteristicId, type });
    },
  );

  const tab = await page.context().newCDPSession(page);
  await tab.send('DeviceAccess.enable');
  const answered = new Set();
  tab.on('DeviceAccess.deviceRequestPrompted', ({ id, devices: [device] }) => {
    // A prompt is reported again as its list changes, and a second answer crashes Chromium.
    if (!device || answered.has(id)) return;
    answered.add(id);
    const choice = pad.isChosen ? 'selectPrompt' : 'cancelPrompt';
    tab.send(`DeviceAccess.${choice}`, { id, deviceId: device.id }).catch(() => {});
  });
  await page.addInitScript(allowNotifications);
  return pad;
}
