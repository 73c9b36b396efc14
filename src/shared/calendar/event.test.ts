import fc from 'fast-check';
import { eventOf, icsOf } from '.';
import { addDays } from '../dates';
import { guidanceFor, planOf } from '../testing/guidance';
import { profileOf, recordOf, TODAY } from '../testing/people';
import { wordsFor } from '../testing/words';
import { readBack } from './testing/readBack';

const PLAIN = { named: false, withPlace: true };
const NAMED = { named: true, withPlace: true };
const BOOKING = { day: '2027-02-01', time: '09:30', place: 'CLSC Côté', phone: '450 555-0100' };

/** The event as a calendar reads it, when it is made today at the time `at`. */
function eventFor(kind, given = {}, choices = PLAIN, language = 'en') {
  const { records = [], booking = null, answers, at = '10:00' } = given;
  const profile = profileOf({ jurisdiction: 'quebec', hasBreasts: 'yes', ...answers });
  const status = planOf(profile, records).statuses.find((it) => it.checkId === 'colorectal');
  const { name } = guidanceFor('quebec', language).checks.find(({ id }) => id === 'colorectal');
  const now = new Date(`${TODAY}T${at}`).toISOString();
  const subject = { kind, name, status, booking, profile, now };
  const event = eventOf(subject, choices, wordsFor(language));
  return event && readBack(icsOf(event, 'id', now));
}

const booked = (day, time, at) => eventFor('booking', { booking: { ...BOOKING, day, time }, at });
const tested = (doneOn, more) => ({ records: [recordOf('colorectal', 'fit', doneOn, more)] });

describe('a booking', () => {
  test('carries its time, place and number, with one alert', () => {
    expect(eventFor('booking', { booking: BOOKING })).toEqual({
      summary: 'Appointment',
      location: 'CLSC Côté',
      description: 'Phone: 450 555-0100',
      start: '2027-02-01T14:30:00Z',
      end: '2027-02-01T15:30:00Z',
      alerts: ['2027-01-31 09:00'],
    });
  });

  test('can leave out the place and number', () => {
    expect(eventFor('booking', { booking: BOOKING }, { ...PLAIN, withPlace: false })).toMatchObject(
      { location: null, description: null },
    );
  });

  test.each([
    ['2027-01-07', null, '08:00', '2027-01-06 09:00'],
    ['2027-01-07', null, '08:58', '2027-01-06 18:00'],
    ['2027-01-07', null, '10:00', '2027-01-06 18:00'],
    ['2027-01-07', null, '21:00', '2027-01-07 07:00'],
    ['2027-01-06', null, '10:10', '2027-01-06 11:00'],
    ['2027-01-07', '09:30', '10:00', '2027-01-07 07:30'],
    ['2027-01-06', '11:00', '10:00', '2027-01-06 10:30'],
    ['2027-01-06', '10:20', '10:00', '2027-01-06 10:20'],
    ['2027-03-14', '09:30', '10:00', '2027-03-13 09:00'],
    ['2027-11-07', '09:30', '10:00', '2027-11-06 09:00'],
  ])('on %s at %s, added today at %s, rings on %s', (day, time, at, alert) => {
    expect(booked(day, time, at).alerts).toEqual([alert]);
  });

  test('on a later day always has one alert, after now and by its start', () => {
    const times = fc
      .tuple(fc.nat(23), fc.nat(59))
      .map((parts) => parts.map((part) => `${part}`.padStart(2, '0')).join(':'));
    const days = fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 400 }));
    const holds = (ahead, time, at) => {
      // In the first minutes after midnight, a booking can be too close for any alert.
      fc.pre(!(ahead === 1 && at >= '23:55' && time < '00:05'));
      const day = addDays(TODAY, ahead);
      const { alerts } = booked(day, time, at);
      expect(alerts).toHaveLength(1);
      expect(alerts[0] > `${TODAY} ${at}` && alerts[0] <= `${day} ${time ?? '07:00'}`).toBe(true);
    };
    fc.assert(fc.property(days, fc.option(times), times, holds), { seed: 1 });
  });
});

describe('a reminder', () => {
  test.each([
    ['2026-06-15', 'June 15, 2028', '2028-04-20', '2028-04-19 09:00'],
    ['2025-02-15', 'February 15, 2027', '2027-01-18', '2027-01-17 09:00'],
    ['2025-01-20', 'January 20, 2027', '2027-01-07', '2027-01-06 18:00'],
    ['2025-01-07', 'January 7, 2027', '2027-01-07', '2027-01-06 18:00'],
  ])('after a test on %s says %s, and sits on the day to book', (doneOn, due, day, alert) => {
    const { summary, description, start, alerts } = eventFor('due', tested(doneOn));
    expect([start, alerts, summary]).toEqual([day, [alert], 'Time to book a health check']);
    expect(description.replace('\u00a0', ' ')).toContain(`Due on ${due}.`);
  });

  test.each([
    [tested('2026'), '2027-11-06', 'Due in 2028.'],
    [tested('2026-06'), '2028-04-06', 'Due in June 2028.'],
    [tested('2026-06-15', { returnOn: '2027-09' }), '2027-07-07', 'Due in September 2027.'],
  ])('words a rough date only as precisely as it is known', (given, day, words) => {
    const { start, description } = eventFor('due', given);
    expect(start).toBe(day);
    expect(description).toContain(`${words}\nThe exact day is not known.`);
  });

  test.each([
    ['1980-05', '2030-03-06', /in May 2030/],
    [null, '2030-11-11', /by January\s6, 2031/],
  ])('of a start age, for someone born in %s, gives its date named or not', (bornIn, day, date) => {
    for (const choices of [PLAIN, NAMED]) {
      const { start, description } = eventFor('start', { answers: { age: 46, bornIn } }, choices);
      expect([start, description]).toEqual([day, expect.stringMatching(date)]);
    }
  });
});

test.each([
  ['booking', {}],
  ['booking', { booking: { ...BOOKING, day: '2027-01-05' } }],
  ['booking', { booking: { ...BOOKING, day: '2027-01-05', time: null } }],
  ['booking', { booking: { ...BOOKING, day: TODAY } }],
  ['due', {}],
  ['due', tested('2025-01-06')],
  ['start', {}],
])('there is no %s event without a date ahead', (kind, given) => {
  expect(eventFor(kind, given)).toBeNull();
});

describe.each(['en', 'fr'])('in %s', (language) => {
  test.each([
    ['booking', { booking: BOOKING }],
    ['due', tested('2026-06-15', { note: 'secret' })],
    ['due', tested('2026-06-15', { test: 'colonoscopy', result: 'abnormal', returnOn: '2027-09' })],
    ['start', { answers: { age: 46 } }],
  ])('a %s event tells nothing of the check unless that is chosen', (kind, given) => {
    const [plain, named] = [PLAIN, NAMED].map((it) => eventFor(kind, given, it, language));
    expect(JSON.stringify(plain)).not.toMatch(/colo|stool|selles|FIT|cancer|normal|\b50\b|secret/i);
    expect(named.summary).toMatch(/colorectal/i);
    expect(JSON.stringify(named)).not.toMatch(/secret|2026|why\.|calendar\.|\{\{/);
  });
});
