import { backupOf, demoData } from '../../dev/demoHistory';
import { timeIn } from '../standIns/testApp';
import { launchApp } from './mountApp';

test('a history restored while onboarding has its missed day mended, and time off planned', async () => {
  const now = { at: timeIn('10:00'), zone: 'UTC' };
  const backup = await backupOf(demoData({ now, days: 3, restsOn: ago => ago === 1 }), now.at);
  // A sheet warns that it finds no native view.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await launchApp();
  const tap = async (...ids) => {
    for (const id of ids) {
      await app.pass(1);
      await app.tap(id);
    }
    await app.pass(1);
  };

  app.fakeDocumentPicker.document.text = backup;
  await tap('backup-restore', 'confirm', 'streak-flame');
  expect(app.screen.getByText('What happened on Wednesday?')).toBeOnTheScreen();
  await tap('calendar-2027-01-06', 'day-add-walk', 'confirm');
  expect(app.screen.getByTestId('streak-title')).toHaveTextContent('3-day streak');

  await tap('plan-time-off', 'plan-2027-01-11', 'plan-2027-01-12', 'confirm');
  expect(JSON.parse(app.fakeStorage.records.daysOff).timeOff).toEqual(['2027-01-11', '2027-01-12']);
});
