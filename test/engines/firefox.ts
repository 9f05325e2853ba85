import { join } from 'node:path';
import { launch } from 'puppeteer-core';
import { findOnPath } from '../../scripts/systemPackages';
import { type Engine, environmentIn, type Surroundings } from './Engine';

export const findFirefox = () => findOnPath('firefox-esr', 'firefox');

/** Beyond Puppeteer's own, which turn off updates, health reports and Safe Browsing. */
const NO_BACKGROUND_NETWORKING = {
  'app.normandy.enabled': false,
  'browser.region.network.url': '',
  'browser.region.update.enabled': false,
  'browser.topsites.contile.enabled': false,
  'datareporting.usage.uploadEnabled': false,
  'dom.push.connection.enabled': false,
  'extensions.blocklist.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disablePrefetch': true,
  'network.trr.mode': 5,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
  'toolkit.telemetry.server': '',
  'toolkit.telemetry.unified': false,
};

const onlyThrough = ({ hostname, port }: URL) => ({
  'network.proxy.type': 1,
  'network.proxy.http': hostname,
  'network.proxy.http_port': Number(port),
  'network.proxy.ssl': hostname,
  'network.proxy.ssl_port': Number(port),
  'network.proxy.allow_bypass': false,
  'network.proxy.failover_direct': false,
});

export async function startFirefox({ home, proxy }: Surroundings): Promise<Engine> {
  const browser = await launch({
    browser: 'firefox',
    executablePath: findFirefox(),
    userDataDir: join(home, 'profile'),
    defaultViewport: { width: 390, height: 844 },
    extraPrefsFirefox: { ...NO_BACKGROUND_NETWORKING, ...onlyThrough(proxy) },
    // A release build obeys `services.settings.server` only with this variable.
    env: { ...environmentIn(home), MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' },
  });
  const page = await browser.newPage();
  return {
    open: url => page.goto(url),
    evaluate: expression => page.evaluate(expression),
    clickAt: (x, y) => page.mouse.click(x, y),
    type: text => page.keyboard.type(text),
    close: () => browser.close(),
  };
}
