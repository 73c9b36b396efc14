import fc from 'fast-check';
import ICAL from 'ical.js';
import { loadGuidance } from '../../services/content';
import { wordsIn } from '../../shared/i18n/words';
import { buildPlan } from '../../shared/screening';
import { profileOf, recordOf, TODAY } from '../../shared/testing/people';
import { eventOf, icsOf } from '../../shared/calendar';

const PLAIN = { named: false, withPlace: true };
const NAMED = { named: true, withPlace: true };
const BOOKING = { day: '2027-03-14', time: '09:30', place: 'CLSC Côté', phone: '450 555-0100' };

async function eventFor(kind, given = {}, choices = PLAIN, language = 'en') {
  const { records = [], booking = null, answers } = given;
  const guidance = await loadGuidance('quebec', language);
  const profile = profileOf({ jurisdiction: 'quebec', hasBreasts: 'yes', ...answers });
  const { statuses } = buildPlan({ profile, records, today: TODAY }, guidance);
  const checkId = 'colorectal';
  const status = statuses.find((it) => it.checkId === checkId);
  const check = guidance.checks.find(({ id }) => id === checkId);
  const subject = { kind, check, status, booking, profile, today: TODAY };
  return eventOf(subject, choices, wordsIn(language));
}

const tested = (doneOn, more) => ({ records: [recordOf('colorectal', 'fit', doneOn, more)] });
const fileOf = (event) => icsOf(event, 'id', '2027-01-06T15:00:00.000Z');

function readBack(event) {
  const component = ICAL.Component.fromString(fileOf(event)).getFirstSubcomponent('vevent');
  const { summary, location, description, startDate, endDate } = new ICAL.Event(component);
  const alerts = component.getAllSubcomponents('valarm').map((alarm) => {
    const at = startDate.clone();
    at.isDate = false;
    at.addDuration(alarm.getFirstPropertyValue('trigger'));
    return String(at);
  });
  return { summary, location, description, start: `${startDate}`, end: `${endDate}`, alerts };
}

test('a booking carries its time, place and number, with alerts before it', async () => {
  expect(readBack(await eventFor('booking', { booking: BOOKING }))).toEqual({
    summary: 'Appointment',
    location: 'CLSC Côté',
    description: 'Phone: 450 555-0100',
    start: '2027-03-14T09:30:00',
    end: '2027-03-14T10:30:00',
    alerts: ['2027-03-13T09:00:00', '2027-03-14T07:30:00'],
  });
});

test.each([
  ['23:30', '2027-12-31T23:30:00', '2028-01-01T00:30:00'],
  ['00:00', '2027-12-31T00:00:00', '2027-12-31T01:00:00'],
  [null, '2027-12-31', '2028-01-01'],
])('a booking at %s on the last day of the year', async (time, start, end) => {
  const event = readBack(
    await eventFor('booking', { booking: { ...BOOKING, day: '2027-12-31', time } }),
  );
  expect([event.start, event.end, event.alerts[0]]).toEqual([start, end, '2027-12-30T09:00:00']);
});

test('the place and number can be left out', async () => {
  const event = await eventFor('booking', { booking: BOOKING }, { ...PLAIN, withPlace: false });
  expect(fileOf(event)).not.toMatch(/CLSC|555/);
});

test.each([
  ['2026-06-15', '2028-06-15', ['2028-04-20', '2028-05-18']],
  ['2025-02-15', '2027-02-15', ['2027-01-18']],
  ['2025-01-20', '2027-01-20', ['2027-01-07']],
  ['2025-01-07', '2027-01-07', ['2027-01-07']],
])(
  'after a test on %s, the due day has only alerts that are still ahead',
  async (on, due, days) => {
    const { start, alerts } = readBack(await eventFor('due', tested(on)));
    expect([start, alerts]).toEqual([due, days.map((day) => `${day}T09:00:00`)]);
  },
);

test.each([
  [tested('2026'), '2028-01-01', 'Due in 2028.'],
  [tested('2026-06'), '2028-06-01', 'Due in June 2028.'],
  [tested('2026-06-15', { returnOn: '2027-09' }), '2027-09-01', 'Due in September 2027.'],
])('a rough date is worded only as precisely as it is known', async (given, day, words) => {
  const { start, description } = readBack(await eventFor('due', given));
  expect(start).toBe(day);
  expect(description).toContain(`${words}\nThe exact day is not known.`);
});

test('a start age is dated by the month of birth, or else by the last day it could fall on', async () => {
  const born = await eventFor('start', { answers: { age: 46, bornIn: '1980-05' } }, NAMED);
  expect([born.day, born.lines[0]]).toEqual([
    '2030-05-01',
    expect.stringMatching(/50 in May 2030/),
  ]);
  const unknown = await eventFor('start', { answers: { age: 46 } }, NAMED);
  expect([unknown.day, unknown.lines[0]]).toEqual(['2031-01-06', expect.stringMatching(/50 by /)]);
});

test.each([
  ['booking', {}],
  ['booking', { booking: { ...BOOKING, day: '2027-01-05' } }],
  ['due', {}],
  ['due', tested('2025-01-06')],
  ['start', {}],
])('there is no %s event without a date ahead', async (kind, given) => {
  expect(await eventFor(kind, given)).toBeNull();
});

describe.each(['en', 'fr'])('in %s', (language) => {
  test.each([
    ['booking', { booking: BOOKING }],
    ['due', tested('2026-06-15', { note: 'secret' })],
    ['due', tested('2026-06-15', { result: 'abnormal', returnOn: '2027-09' })],
    ['start', { answers: { age: 46 } }],
  ])('a %s event tells nothing of the check unless that is chosen', async (kind, given) => {
    const unfolded = async (choices) =>
      fileOf(await eventFor(kind, given, choices, language)).replace(/\r\n /g, '');
    expect(await unfolded(PLAIN)).not.toMatch(
      /colorect|stool|selles|FIT|cancer|normal|\b50\b|secret/i,
    );
    expect(await unfolded(NAMED)).toMatch(/^SUMMARY:.*colorectal/im);
    expect(await unfolded(NAMED)).not.toMatch(/secret|2026|why\.|calendar\.|\{\{/);
  });
});

test('any text comes back as it was typed, in lines of at most 75 octets', async () => {
  const event = await eventFor('booking', { booking: BOOKING });
  const unit = fc.constantFrom(...'a é,;:\\n"\n漢🙂', '<b>', '\nEND:VEVENT\n');
  const holds = (text) => {
    const typed = { ...event, place: text, lines: [text] };
    expect(readBack(typed)).toMatchObject({ location: text, description: text });
    for (const line of fileOf(typed).split('\r\n')) {
      expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
      expect(Buffer.from(line).toString()).toBe(line);
    }
  };
  fc.assert(fc.property(fc.string({ unit, minLength: 1, maxLength: 200, size: 'max' }), holds), {
    seed: 1,
  });
  expect(readBack({ ...event, place: 'a\r\nb\rc\u0000d' }).location).toBe('a\nb\ncd');
});
