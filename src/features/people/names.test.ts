import { eventOf, icsOf } from '../../shared/calendar';
import { readBack } from '../../shared/calendar/testing/readBack';
import { interpolate } from '../../shared/i18n/setup';
import { wordsIn } from '../../shared/i18n/words';
import { appointmentOf } from '../../shared/testing/people';
import { wordsFor } from '../../shared/testing/words';
import { nameProblem, typedName } from './nameForm';

const words = wordsFor('en');

describe.each([
  '<b>Zoé</b> & "Léa"',
  '{{age}}',
  '{{person}} {{name}}',
  '$t(people.me)',
  "$& $' $1",
  'a,b;c\\n END:VEVENT',
])('the name %s stays text', (name) => {
  test('in a heading with another blank', () => {
    expect(wordsIn('en', undefined, undefined, name).t('details.bornIn.title', { age: 50 })).toBe(
      `When does ${name} turn 50?`,
    );
  });

  test('in a message and in a script', () => {
    expect(words.t('people.removed', { name })).toBe(`Removed: ${name}.`);
    expect(interpolate('For {{name}}.', { name }, 'en')).toBe(`For ${name}.`);
  });

  test('in a calendar file, where it is only if wanted', () => {
    const now = '2027-01-06T15:00:00.000Z';
    const subject = { kind: 'booking', booking: appointmentOf('lung', '2027-02-01'), now };
    const file = (person) => icsOf(eventOf(subject, { named: false, person }, words), 'id', now);
    expect(readBack(file(name)).summary).toBe(`${name} · Appointment`);
    expect(readBack(file(null)).summary).toBe('Appointment');
  });
});

test('a name is kept on one line, composed, and with no mark that turns the text after it', () => {
  expect(typedName(' He\u0301lène\r\n\u202eRoy\u0000 ')).toBe('Hélène Roy');
});

test.each([
  ['  ', true, 'missing'],
  ['', false, undefined],
  ['x'.repeat(40), true, undefined],
  ['x'.repeat(41), true, 'tooLong'],
  [' HÉLÈNE ', true, 'taken'],
])('"%s" beside Hélène (someone new: %s) is %s', (typed, isNew, problem) => {
  expect(nameProblem(typed, [{ name: 'Hélène' }], isNew)).toBe(problem);
});

test('only one list can be without a name', () => {
  expect(nameProblem('', [{ name: null }], false)).toBe('missing');
});
