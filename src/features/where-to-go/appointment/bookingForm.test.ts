import { TODAY } from '../../../shared/testing/people';
import { phoneOf } from '../../../shared/wording/answers';
import { readTypedPhone } from '../../../shared/wording/typedPhone';
import { bookingProblems, phoneValues, toBooking } from './bookingForm';

const typed = (values) => ({
  covers: ['breast/test'],
  day: '2027-03-18',
  time: '',
  place: '',
  phone: '',
  extension: '',
  ...values,
});
const problemsOf = (values) =>
  bookingProblems(typed(values), TODAY, (phone) => readTypedPhone(phone, 'CA') !== null);

test.each([
  ['covers', [], 'noCheck'],
  ['day', TODAY, undefined],
  ['day', '2030-01-06', undefined],
  ['day', '2027-01-05', 'tooEarly'],
  ['day', '2030-01-07', 'tooLate'],
  ['day', '2027-02-31', 'notADate'],
  ['day', '2027-03', 'notADate'],
  ['day', '', 'notADate'],
  ['time', '  ', undefined],
  ['time', '2:30', 'whichHalf'],
  ['time', '25:00', 'notATime'],
  ['place', ` ${'x'.repeat(200)} `, undefined],
  ['place', 'x'.repeat(201), 'longPlace'],
  ['phone', '811, option 3', undefined],
  ['phone', '(514) 555-0100, poste 234', undefined],
  ['phone', '911-CLINIC', 'notAPhone'],
  ['phone', '555-0142', 'notAPhone'],
  ['phone', 'ask at the desk', 'notAPhone'],
  ['phone', '5'.repeat(41), 'notAPhone'],
])('%s %j gives %s, and no other problem', (field, value, problem) =>
  expect(problemsOf({ [field]: value })).toEqual({ [field]: problem }),
);

test.each([
  ['', '234', { phone: 'noNumber' }],
  ['514-555-0100', 'ask Marie', { extension: 'notAnExtension' }],
  ['514-555-0100 x12', '234', { extension: 'twoExtensions' }],
  ['514-555-0100 x234', 'poste 234', {}],
])('the number %j with the extension %j gives %j', (phone, extension, problems) =>
  expect(problemsOf({ phone, extension })).toEqual(problems),
);

test.each([
  ['418-368-3301', 'poste 3238', '3238'],
  ['418-368-3301', 'extension 3 (34)', '3 (34)'],
  ['811', 'option 5, poste 5525, option 1', 'option 5, poste 5525, option 1'],
  ['811', undefined, ''],
])('%s, then %s, comes back to the form after a save', (phone, afterDialling, extension) => {
  const saved = toBooking(typed(phoneValues(phone, afterDialling)));
  expect(phoneValues(phoneOf(saved))).toEqual({ phone, extension });
});

test.each(['14:30', '14 h 30', '2:30 PM', ' 2.30 p.m. '])('%j is stored as 14:30', (time) =>
  expect(toBooking(typed({ time })).time).toBe('14:30'),
);

test('what was left blank is not stored, and the rest is kept as typed', () => {
  expect(toBooking(typed({ place: ' <b>Cité</b> ', phone: ' ' }))).toEqual({
    day: '2027-03-18',
    time: null,
    place: '<b>Cité</b>',
    phone: null,
    extension: null,
  });
});
