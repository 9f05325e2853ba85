/** A belt that starts under someone can hurt them, so no code may be able to command one. */
import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { PAD_CHANNELS, STATUS_REQUEST } from '../../adapters/common/padChannels';
import { readCode } from './support/files';

const sources = ['src', 'adapters', 'web']
  .flatMap(root => readdirSync(root, { recursive: true }).map(path => `${root}/${path}`))
  .filter(path => /\.m?[jt]sx?$/.test(path) && !path.includes('.test.'))
  .map(path => path.replaceAll(sep, '/'))
  .concat('index.js');

const withRadio = sources.filter(path =>
  /BleManager|ble-manager|navigator\.bluetooth|\.gatt\b/.test(readCode(path)),
);

test('only the pad adapters reach Bluetooth', () => {
  expect(withRadio.sort()).toEqual([
    'adapters/browser/padRadio.ts',
    'adapters/phone/pad/bluetoothProblem.ts',
    'adapters/phone/pad/padRadio.ts',
  ]);
});

test('each has one write, and it sends the status request', () => {
  const code = withRadio.sort().map(readCode).join('');
  const writes = code.match(/\bwrite\w*(\([^;]*?STATUS_REQUEST\W\))?/g);
  expect(writes.map(call => call.replace(/\s/g, ''))).toEqual([
    'writeValueWithoutResponse(Uint8Array.from(STATUS_REQUEST))',
    'writeWithoutResponse(id,uuid(service),uuid(requests),[...STATUS_REQUEST])',
  ]);
});

test("the request cannot be changed, and goes only to a WalkingPad's own characteristic", () => {
  expect(Buffer.from(STATUS_REQUEST).toString('hex')).toBe('f7a20000a2fd');
  expect(Object.isFrozen(STATUS_REQUEST)).toBe(true);
  expect(PAD_CHANNELS.filter(channel => channel.requests)).toMatchObject([
    { service: 0xfe00, requests: 0xfe02 },
  ]);
});
