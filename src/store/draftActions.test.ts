import { openApp } from '../../test/standIns/testApp';

test('a draft changes nothing until the next launch, which applies it once', async () => {
  const app = await openApp();
  await app.do('draftSettings', { dailyStepGoal: 12_000 });
  await app.do('draftSettings', { strideCm: 60 });
  await app.sleep(5);
  expect(app.data.settings.dailyStepGoal).toBe(10_000);
  await app.restart();
  expect(app.data.settings).toMatchObject({ dailyStepGoal: 12_000, strideCm: 60 });
  await app.do('updateSettings', { dailyStepGoal: 8000 });
  await app.restart();
  expect(app.data.settings).toMatchObject({ dailyStepGoal: 8000, strideCm: 60 });
});

test('a draft that is taken back leaves nothing behind', async () => {
  const app = await openApp();
  await app.do('draftSettings', { dailyStepGoal: 12_000 });
  await app.do('draftSettings', { dailyStepGoal: undefined });
  expect(app.draftStore.text).toBeNull();
});

test.each(['{"dailyStepGoal":5}', '{"dailyStep'])('the unsound draft %s is dropped', async text => {
  const app = await openApp();
  app.draftStore.text = text;
  await app.restart();
  expect([app.data.settings.dailyStepGoal, app.draftStore.text]).toEqual([10_000, null]);
});
