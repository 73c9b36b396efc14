import { TODAY } from '../../shared/testing/people';
import { bookingProblems, toBooking } from './bookingForm';

const typed = (values) => ({ day: '2027-03-18', time: '', place: '', phone: '', ...values });

test.each([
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
  ['phone', 'ask at the desk', 'notAPhone'],
  ['phone', '5'.repeat(41), 'notAPhone'],
])('%s %j gives %s, and no other problem', (field, value, problem) =>
  expect(bookingProblems(typed({ [field]: value }), TODAY)).toEqual({ [field]: problem }),
);

test.each(['14:30', '14 h 30', '2:30 PM', ' 2.30 p.m. '])('%j is stored as 14:30', (time) =>
  expect(toBooking(typed({ time })).time).toBe('14:30'),
);

test('what was left blank is not stored, and the rest is kept as typed', () => {
  expect(toBooking(typed({ place: ' <b>Cité</b> ', phone: ' ' }))).toEqual({
    day: '2027-03-18',
    time: null,
    place: '<b>Cité</b>',
    phone: null,
  });
});
