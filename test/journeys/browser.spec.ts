import { drive, expect, test } from './support/app';

const overwriteRecord = (page, key, text) =>
  page.evaluate(
    entry =>
      new Promise(resolve => {
        indexedDB.open('ambledoro').onsuccess = ({ target }) => {
          const writing = target.result.transaction('entries', 'readwrite');
          writing.objectStore('entries').put(entry.text, entry.key);
          writing.oncomplete = () => resolve();
        };
      }),
    { key, text },
  );

test('a second tab takes the session over, and it is awarded once', async ({
  app,
  page,
  context,
}) => {
  await app.onboard();
  await app.tap('start-session');
  const second = drive(await context.newPage());
  await second.page.goto(page.url());
  await app.says('Ambledoro is open in another tab');
  await second.runOut();
  await second.tap('celebration-dismiss', 'summary-done');

  await app.tap('recover', 'tab-profile');
  await app.shows({ 'total-xp': '94' });
  await second.says('Ambledoro is open in another tab');
});

test('it asks to keep its storage, can be installed, and works offline', async ({
  app,
  page,
  context,
}) => {
  await page.addInitScript(() =>
    Object.assign(navigator.storage ?? {}, { persist: async () => (window.askedToPersist = true) }),
  );
  await app.onboard();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await context.setOffline(true);
  await app.restart();
  await app.walk();
  await expect(app.el('header-flame').locator('svg')).toHaveCount(0);
  await app.tap('tab-profile', 'share-progress');
  expect((await app.download('card-send')).name).toMatch(/\.png$/);
});

test('a failed write is told, kept in memory, and saved by Retry', async ({ app, page }) => {
  await app.onboard();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.mendStorage = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await app.walk();
  await app.says("Couldn't save, try again");
  await page.evaluate(() => void window.mendStorage());
  await app.tap('retry-save');
  await expect(app.el('toast')).toHaveCount(0);
  await app.restart();
  await app.shows({ 'today-steps': '2,400' });
});

test('damaged totals are rebuilt, with a notice', async ({ app, page }) => {
  await app.onboard();
  await app.walk();
  await overwriteRecord(page, 'progress', '{"totalXp":');
  await app.restart();
  await app.says("Some saved data couldn't be read");
  await app.shows({ 'level-progress': '56 XP to level 2', 'streak-count': '1' });
});

test('data from a newer version asks for an update', async ({ app, page }) => {
  await app.onboard();
  await overwriteRecord(page, 'format', '{"version":2}');
  await app.restart();
  await app.says('saved by a newer version');
});
