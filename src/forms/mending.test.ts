import { openApp, PAD } from '../../test/standIns/testApp';
import { createFormats } from '../format/formats';
import { edited } from '../rules/mending/edit';
import { editForm, walkForm } from './mending';

const REGION = { zone: 'UTC', locale: 'en-US', uses24HourClock: false, firstWeekday: 0 };
const formats = createFormats(REGION, 'mi');
const messageOf = result => result.error?.issues[0].message;

describe('Edit of 19:59, 1,918 steps and 0.83 miles', () => {
  let session;
  beforeAll(async () => {
    const app = await openApp();
    await app.walk(PAD, 19, 59);
    [session] = app.sessions();
  });
  const parse = text => editForm(session, formats).safeParse({ minutes: '19', label: '', ...text });

  test.each([{}, { steps: '1918' }, { steps: '' }, { distanceM: '0,83' }, { minutes: ' 19 min' }])(
    '%j is no change',
    text => expect(edited(session, parse(text).data)).toEqual(session),
  );

  test.each([
    [{ minutes: '10', steps: '1,918' }, { steps: 1918 }],
    [{ distanceM: '1' }, { distanceM: 1609 }],
    [
      { distanceM: '1', steps: '1918' },
      { distanceM: 1609, steps: 1918 },
    ],
  ])('%j types %j', (text, typed) =>
    expect(edited(session, parse(text).data).typed).toEqual(typed),
  );

  test.each([
    [{ minutes: '20' }, 'Minutes can only go down from 19.'],
    [{ minutes: '0' }, 'Keep at least 1 minute, or delete the session.'],
    [{ minutes: '1:30' }, 'Type whole minutes, such as 30.'],
    [{ distanceM: '-1' }, 'Type a distance, such as 2.5.'],
  ])('%j is refused with "%s"', (text, message) => expect(messageOf(parse(text))).toBe(message));
});

describe('the start of an added walk', () => {
  const parse = (startTime, uses24HourClock) =>
    walkForm(formats, uses24HourClock).safeParse({ startTime, minutes: '30', label: '' });

  test.each(['2', '2:00', '2.30'])('%j needs am or pm, but only on a 12-hour clock', text => {
    expect(messageOf(parse(text, false))).toBe('Add am or pm, since that could be either.');
    expect(parse(text, true).data.startTime).toMatch(/^02:/);
  });

  test.each([
    ['2 pm', '14:00'],
    ['14.00', '14:00'],
    ['02:00', '02:00'],
    ['9:00', '09:00'],
  ])('%j is %s', (text, time) => expect(parse(text, false).data.startTime).toBe(time));
});
