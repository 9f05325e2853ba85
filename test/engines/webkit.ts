import { attempt } from 'es-toolkit';
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { serve } from '../journeys/support/serveFolder';
import { type Engine, environmentIn, type Surroundings } from './Engine';
import { eventually } from './eventually';

/** The driver can hang, as it does on any resize of the window. */
const REPLY_MS = 60_000;

const NO_BACKGROUND_NETWORKING =
  '--features=-SafeBrowsing,-LinkDNSPrefetch,-LinkPreconnect,-PrivateClickMeasurement';

async function freeAddress() {
  const { url, close } = await serve(() => {});
  close();
  return new URL(url);
}

/** One WebDriver command. */
async function ask(url: string, body?: object) {
  const response = await fetch(url, {
    signal: AbortSignal.timeout(REPLY_MS),
    ...(body && { method: 'POST', body: JSON.stringify(body) }),
  });
  const { value } = await response.json();
  assert.ok(response.ok, `${value?.error}: ${value?.message}`);
  return value;
}

/** The display, the driver and the browser share a process group, so that they end together. */
function startDriver(port: string, home: string) {
  const { pid } = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    // With no address, GTK starts a message bus that outlives it.
    env: { ...environmentIn(home), DBUS_SESSION_BUS_ADDRESS: 'disabled:' },
  });
  const end = () => attempt(() => process.kill(-pid));
  process.prependOnceListener('exit', end);
  return async () => {
    process.off('exit', end);
    end();
    await eventually(() => assert.throws(() => process.kill(-pid, 0), 'WebKit is still running'));
  };
}

export async function startWebKit({ home, proxy }: Surroundings): Promise<Engine> {
  const { origin, port, hostname } = await freeAddress();
  const close = startDriver(port, home);
  await eventually(() => ask(`${origin}/status`));
  const { sessionId } = await ask(`${origin}/session`, {
    capabilities: {
      alwaysMatch: {
        'webkitgtk:browserOptions': { args: ['--automation', NO_BACKGROUND_NETWORKING] },
        proxy: {
          proxyType: 'manual',
          httpProxy: proxy.host,
          sslProxy: proxy.host,
          noProxy: [hostname],
        },
      },
    },
  });
  const send = (command, body) => ask(`${origin}/session/${sessionId}/${command}`, body);
  const act = (type, actions) => send('actions', { actions: [{ id: type, type, actions }] });

  return {
    open: url => send('url', { url }),
    evaluate: expression => send('execute/sync', { script: `return ${expression}`, args: [] }),
    clickAt: (x, y) =>
      act('pointer', [
        { type: 'pointerMove', x, y },
        { type: 'pointerDown', button: 0 },
        { type: 'pointerUp', button: 0 },
      ]),
    type: text =>
      act(
        'key',
        [...text].flatMap(value => ['keyDown', 'keyUp'].map(type => ({ type, value }))),
      ),
    close,
  };
}
