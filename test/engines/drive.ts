import { delay } from 'es-toolkit';
import assert from 'node:assert/strict';
import { DOUBLE_TAP } from '../../src/components/Controls/doubleTap';
import type { Engine } from './Engine';
import { eventually } from './eventually';

/** Uses the app with real clicks and keys. Reading the page is left to probe.js. */
export function drive(engine: Engine, url: string) {
  const call = (callee, ...given) => engine.evaluate(`(${callee})(...${JSON.stringify(given)})`);
  const probe = (name: string, ...given) => call(`probe.${name}`, ...given);

  const app = {
    call,
    open: () => engine.open(url),
    clockAt: (time: string) => probe('setClock', time),
    takeFaults: () => probe('takeFaults'),
    async tap(...ids: string[]) {
      for (const id of ids) {
        await engine.clickAt(...(await eventually(() => probe('placeToTap', id))));
        await delay(DOUBLE_TAP.ms);
      }
    },
    async fill(id: string, text: string) {
      await app.tap(id);
      await probe('selectText', id);
      await engine.type(text);
    },
    async shows(texts: Record<string, string>) {
      for (const [id, text] of Object.entries(texts))
        await eventually(async () => assert.equal(await probe('textOf', id), text));
    },
    has: (id: string) => eventually(() => probe('textOf', id)),
    says: (text: RegExp) => eventually(async () => assert.match(await probe('pageText'), text)),
    async download(id: string) {
      await app.tap(id);
      const { name, base64 } = await eventually(() => probe('takeDownload'));
      return { name, bytes: Buffer.from(base64, 'base64') };
    },
    async chooseFile(id: string, name: string, bytes: Buffer) {
      await app.tap(id);
      await eventually(() => probe('chooseFile', name, bytes.toString('base64')));
    },
  };
  return app;
}
