import fc from 'fast-check';
import { icsOf, startOf } from '.';
import { readBack } from './testing/readBack';

const fileOf = (given) => {
  const event = { title: 'Visit', day: '2027-02-01', time: null, place: null, lines: [], ...given };
  return icsOf({ alert: startOf(event), ...event }, 'id', '2027-01-06T15:00:00.000Z');
};

// In Toronto, whose clocks change on March 14 and November 7. The browser tests try other zones.
test.each([
  ['2027-03-13', '09:30', '2027-03-13T14:30:00Z', '2027-03-13T15:30:00Z'],
  ['2027-03-14', '01:30', '2027-03-14T06:30:00Z', '2027-03-14T07:30:00Z'],
  ['2027-03-14', '09:30', '2027-03-14T13:30:00Z', '2027-03-14T14:30:00Z'],
  ['2027-11-06', '09:30', '2027-11-06T13:30:00Z', '2027-11-06T14:30:00Z'],
  ['2027-11-07', '09:30', '2027-11-07T14:30:00Z', '2027-11-07T15:30:00Z'],
  ['2027-12-31', '00:00', '2027-12-31T05:00:00Z', '2027-12-31T06:00:00Z'],
  ['2027-12-31', '23:30', '2028-01-01T04:30:00Z', '2028-01-01T05:30:00Z'],
])('%s at %s is written in UTC, by the offset of that day', (day, time, start, end) => {
  expect(readBack(fileOf({ day, time }))).toMatchObject({ start, end });
});

test('an event with no time is a date, which no zone moves', () => {
  expect(readBack(fileOf({ day: '2027-12-31' }))).toMatchObject({
    start: '2027-12-31',
    end: '2028-01-01',
  });
});

test.each([
  ['2027-01-31T09:00', '-PT900M'],
  ['2027-02-01T00:00', 'PT0M'],
  ['2027-02-01T07:00', 'PT420M'],
])('an alert at %s is %s from the start', (alert, trigger) => {
  expect(fileOf({ alert: Date.parse(alert) })).toContain(`\r\nTRIGGER:${trigger}\r\n`);
});

test('any text comes back as it was typed, in lines of at most 75 octets', () => {
  const unit = fc.constantFrom(...'a é,;:\\n"\n漢🙂', '<b>', '\nEND:VEVENT\n');
  const holds = (text) => {
    const file = fileOf({ place: text, lines: [text] });
    expect(readBack(file)).toMatchObject({ location: text, description: text });
    for (const line of file.split('\r\n')) {
      expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
      expect(Buffer.from(line).toString()).toBe(line);
    }
  };
  fc.assert(fc.property(fc.string({ unit, minLength: 1, maxLength: 200, size: 'max' }), holds), {
    seed: 1,
  });
  expect(readBack(fileOf({ place: 'a\r\nb\rc\u0000d' })).location).toBe('a\nb\ncd');
});
