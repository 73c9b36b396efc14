import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import ICAL from 'ical.js';
import { control, launch, person, record, tap } from './support/app.mjs';
import { booked } from './support/screens.mjs';

const TYPED = 'Hôpital Côté, 2e étage; <img src="/x"> & <b>B</b>\nporte \\n 3';
const profile = person({ ageAnsweredOn: '2027-01-05' });

/** Returns the requests for anything but the app's own scripts and its tab icon. */
async function open(page, data) {
  await launch(page, { profile, settings: { language: 'en' }, ...data });
  await expect(control(page, 'Summary')).toBeVisible();
  const requests = [];
  page.on('request', (request) => {
    const own = /^(assets\/[\w.-]+|icon\.svg)$/.test(
      request.url().replace(process.env.FRESH_URL, ''),
    );
    if (!own || request.method() !== 'GET') requests.push(request.url());
  });
  return requests;
}

async function addEvent(page, way) {
  for (const name of way) await tap(page, name);
  await tap(page, 'Add to calendar');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Add this event'),
  ]);
  const text = readFileSync(await download.path(), 'utf8');
  expect(download.suggestedFilename() + text).not.toMatch(/breast|cervi|colorectal/i);
  await tap(page, 'Done');
  for (let left = way.length; left > 0; left--) await tap(page, 'Back');
  return new ICAL.Event(ICAL.Component.fromString(text).getFirstSubcomponent('vevent'));
}

// 23:30 on April 4. The first three zones have changed their clocks since the day of the test.
for (const [timezoneId, start] of [
  ['Pacific/Auckland', '2027-04-04T11:30:00Z'],
  ['Europe/Paris', '2027-04-04T21:30:00Z'],
  ['America/St_Johns', '2027-04-05T02:00:00Z'],
  ['Pacific/Honolulu', '2027-04-05T09:30:00Z'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('each kind of event is read back on its own day', async ({ page }) => {
      const details = { time: '23:30', place: TYPED, phone: '450 555-0100' };
      const requests = await open(page, {
        profile: { ...profile, age: 46, bornIn: '1980-05' },
        records: [
          record('cervix', 'hpv', '2026-03-31'),
          record('blood_pressure', 'bp', '2026-12', { returnOn: '2027-09' }),
        ],
        ...booked('breast', '2027-04-04', details),
      });
      const events = [];
      for (const way of [
        [/^Breast/, /^Booked for/],
        [/^Cervical/],
        [/^Blood pressure/],
        [/^Colorectal/],
      ]) {
        events.push(await addEvent(page, way));
      }
      expect(events.map(({ startDate }) => `${startDate}`)).toEqual([
        start,
        '2031-02-03',
        '2027-07-07',
        '2030-03-06',
      ]);
      for (const { component } of events) {
        expect(component.getAllSubcomponents('valarm')).toHaveLength(1);
      }
      expect(events[0]).toMatchObject({ location: TYPED, description: 'Phone: 450 555-0100' });
      expect(new Set(events.map(({ uid }) => uid)).size).toBe(4);
      expect(requests).toEqual([]);
    });
  });
}
