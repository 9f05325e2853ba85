import { test as base, expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { backupOf, demoData } from '../../../dev/demoHistory';
import { tap } from './tap';

/** "10:25" is on Thursday 7 January 2027, in UTC. */
export const timeOf = (text: string) =>
  Date.parse(text.includes('T') ? text : `2027-01-07T${text}Z`);

export const demoBackup = (options, edit = data => data) =>
  backupOf(
    edit(demoData({ now: { at: timeOf('10:00'), zone: 'UTC' }, ...options })),
    timeOf('10:00'),
  );

export function drive(page: Page) {
  const app = {
    page,
    /** Tabs that are out of view keep their elements. */
    el: (id: string) => page.getByTestId(id).filter({ visible: true }),
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first(),
    async tap(...ids: string[]) {
      for (const id of ids) await tap(app.el(id).first());
    },
    async shows(texts: Record<string, string | RegExp>) {
      for (const [id, text] of Object.entries(texts)) await expect(app.el(id)).toHaveText(text);
    },
    says: (text: string | RegExp) => expect(app.text(text)).toBeVisible(),

    async open({ at = '10:00', site = 'release' } = {}) {
      await page.clock.install({ time: timeOf(at) });
      await page.goto(`${process.env.SITES_URL}/${site}/`);
    },
    async onboard({ padMode = true, ...options } = {}) {
      await app.open(options);
      await app.tap(
        'onboarding-next',
        'onboarding-next',
        ...(padMode ? [] : ['pad-mode-switch']),
        'onboarding-next',
      );
      await expect(app.el('start-session')).toBeVisible();
    },
    /** Holds the wall clock at an exact time, while timers and animations run on. */
    clockAt: (time: string) => page.clock.setFixedTime(timeOf(time)),
    /** Closes the page and opens it again, at a later time if one is given. */
    async restart(at?: string) {
      const url = page.url();
      await page.goto('about:blank');
      if (at) await app.clockAt(at);
      await page.goto(url);
    },
    /** Sets the browser's font size, as its settings page does. */
    async scaleText(scale: number) {
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Page.enable');
      await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
    },
    /** Lists each chime, and each notification's tag, in `window.alerts`. */
    recordAlerts: () =>
      page.addInitScript(() => {
        window.alerts = [];
        HTMLMediaElement.prototype.play = async function () {
          window.alerts.push(this.src.match(/chime|break_over/)[0]);
        };
        // A sound that is stopped at once is only being unlocked.
        HTMLMediaElement.prototype.pause = () => void window.alerts.pop();
        window.Notification = new Proxy(Notification, {
          construct(Real, [title, options]) {
            window.alerts.push(options.tag);
            return new Real(title, options);
          },
        });
      }),
    async runOut(minutes = 25) {
      await expect(app.el('session-clock')).toBeVisible();
      await page.clock.fastForward(minutes * 60_000);
      await expect(app.el('summary-xp')).toBeVisible();
    },
    /** A whole Pad session, from the Timer and back to it. */
    async walk() {
      await app.tap('start-session');
      await app.runOut();
      await app.tap('summary-done');
    },
    async chooseFile(id: string, name: string, content: string | Buffer) {
      const chooser = page.waitForEvent('filechooser');
      await app.tap(id);
      await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
    },
    async restore(backup: string) {
      await app.tap('tab-profile', 'open-settings');
      await app.chooseFile('backup-restore', 'backup.json', backup);
      await app.tap('confirm');
      await app.says('Backup restored');
      await app.tap('back', 'tab-timer');
    },
    async download(id: string) {
      const started = page.waitForEvent('download');
      await app.tap(id);
      const download = await started;
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
  };
  return app;
}

/** Every journey also checks that nothing is thrown, and that no other host is asked for anything. */
export const test = base.extend<{ app: ReturnType<typeof drive> }>({
  async app({ page, context }, provide) {
    const faults = [];
    context.on('weberror', error => faults.push(error.error().stack));
    context.on('request', request => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(process.env.SITES_URL)) faults.push(url);
    });
    await provide(drive(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
