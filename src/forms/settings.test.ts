import { range } from 'es-toolkit';
import { createFormats } from '../format/formats';
import { strideIn } from '../rules/settings/stride';
import { numberSetting, strideForm, workHoursForm } from './settings';

const formatsOn = uses24HourClock => createFormats({ locale: 'en-US', uses24HourClock }, 'mi');

function answerOf(schema, typed) {
  const { data, error } = schema.safeParse(typed);
  return data ?? error.issues[0].message;
}

describe('work hours', () => {
  test.each(['24:00', '24', '00:00', '0:00', '12 am', '12:00 AM'])('may end at %s', workEnd => {
    expect(answerOf(workHoursForm(), { workStart: '16:00', workEnd })).toEqual({
      workStart: '16:00',
      workEnd: '24:00',
    });
  });

  test.each(['16:00', '4 pm', '0:01', '12 pm'])('from 16:00 may not end at %s', workEnd => {
    expect(answerOf(workHoursForm(), { workStart: '16:00', workEnd })).toMatch(/must end after/);
  });

  test('show the end of the day on either clock', () => {
    expect([true, false].map(is24 => formatsOn(is24).timeOfDay('24:00'))).toEqual([
      '24:00',
      '12:00 AM',
    ]);
  });
});

test.each([
  ['dailyStepGoal', ' 8 000 steps', 8000],
  ['dailyStepGoal', '999', 'Choose a goal from 1,000 to 50,000 steps.'],
  ['reminderIntervalMin', '45 min', 45],
  ['reminderIntervalMin', '1h30', 90],
  ['reminderIntervalMin', '181', 'Choose from 30 to 180 minutes.'],
  ['reminderIntervalMin', '', 'Type a whole number, with no decimals or letters.'],
])('%s typed as "%s" gives %p', (name, text, answer) => {
  expect(answerOf(numberSetting(name, formatsOn(true)), text)).toBe(answer);
});

describe('a stride', () => {
  test.each([
    ['cm', '72 cm', { strideCm: 72 }],
    ['cm', '29', 'Choose a stride from 30 to 150 cm.'],
    ['inches', '28', { strideCm: 71 }],
    ['inches', '27,5 in', { strideCm: 70 }],
    ['inches', '30”', { strideCm: 76 }],
    ['inches', '70', 'Choose a stride from 12 to 59 inches.'],
    ['inches', '0', 'Choose a stride from 12 to 59 inches.'],
    ['inches', `2'4"`, 'Type a number of inches, such as 28 or 27.5.'],
  ])('in %s typed as %s gives %p', (unit, strideCm, answer) => {
    expect(answerOf(strideForm(unit), { strideCm })).toEqual(answer);
  });

  const cmOf = inches => strideForm('inches').parse({ strideCm: `${inches}` }).strideCm;

  test('of whole or half inches is shown as it was typed', () => {
    const typed = range(24, 119).map(halves => halves / 2);
    expect(typed.map(inches => strideIn('inches', cmOf(inches)))).toEqual(typed);
  });

  test('is unchanged by being shown in inches and read again', () => {
    expect(range(30, 151).map(cm => cmOf(strideIn('inches', cm)))).toEqual(range(30, 151));
  });
});
