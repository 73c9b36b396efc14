import { alertFor, clockAt, endOf, startOf } from './times';

// The tests' zone is Toronto's, whose clocks change on March 14 and November 7, 2027.
const utc = (instant) => new Date(instant).toISOString().slice(0, 16);

test.each([
  ['2027-01-06', '09:30', '2027-01-06T14:30'],
  ['2027-07-06', '09:30', '2027-07-06T13:30'],
  ['2027-03-14', null, '2027-03-14T05:00'],
  ['2027-03-14', '23:30', '2027-03-15T03:30'],
])("%s at %s starts by that day's own offset, and reads back", (day, time, start) => {
  expect(utc(startOf({ day, time }))).toBe(start);
  expect(clockAt(startOf({ day, time }))).toEqual({ day, time: time ?? '00:00' });
});

test('an event lasts a real hour, even as the clocks go forward', () => {
  expect(clockAt(endOf({ day: '2027-03-14', time: '01:30' })).time).toBe('03:30');
});

test.each([
  ['14:00', '2027-01-06T08:55', { day: '2027-01-06', time: '09:00' }],
  ['14:00', '2027-01-06T08:56', { day: '2027-01-07', time: '12:00' }],
  ['14:00', '2027-01-07T13:55', { day: '2027-01-07', time: '14:00' }],
  ['14:00', '2027-01-07T13:56', undefined],
  [null, '2027-01-07T22:55', { day: '2027-01-07', time: '23:00' }],
  [null, '2027-01-07T22:56', undefined],
])('an alert for January 7 at %s, set at %s, leaves five minutes to save', (time, now, rings) => {
  const alert = alertFor({ day: '2027-01-07', time }, Date.parse(now));
  expect(alert && clockAt(alert)).toEqual(rings);
});
