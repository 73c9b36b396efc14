import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import ICAL from 'ical.js';
import { clipboard, control, launch, person, record, shown, tap } from './support/app.mjs';
import { booked } from './support/screens.mjs';

const DATA = 'src/shared/content/data';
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

async function addEvent(page, check) {
  await tap(page, check);
  await tap(page, 'Add to calendar');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Add this event'),
  ]);
  const text = readFileSync(await download.path(), 'utf8');
  expect(download.suggestedFilename() + text).not.toMatch(/breast|cervi|colorectal/i);
  await tap(page, 'Done');
  await tap(page, 'Back');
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
      for (const check of [/^Breast/, /^Cervical/, /^Blood pressure/, /^Colorectal/]) {
        events.push(await addEvent(page, check));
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

test('the summary is shown, copied and printed in the other language, with a note as text', async ({
  page,
}) => {
  const requests = await open(page, {
    records: [record('breast', 'mammogram', '2024-03', { note: TYPED })],
  });
  await tap(page, 'Summary');
  await expect(shown(page, /Not medical advice/)).toBeVisible();
  await expect(page.getByText(/Hôpital/)).toHaveCount(0);
  await tap(page, 'Share');
  await expect(shown(page, /we copied the summary/)).toBeVisible();
  expect(await clipboard(page)).toMatch(/^Screening summary(?![^]*Hôpital)/);

  await tap(page, 'Français', 'radio');
  await tap(page, 'Include my notes', 'checkbox');
  await expect(shown(page, /<b>B<\/b>/)).toHaveAttribute('lang', 'fr');
  await tap(page, 'Share');
  await expect.poll(() => clipboard(page)).toContain(`Note\u00a0: ${TYPED}`);

  await tap(page, 'Print');
  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('#root')).toBeHidden();
  await expect(page.locator('#printout')).toContainText('Résumé des dépistages');
  expect(await page.locator('#printout').innerText()).toContain(TYPED);
  await page.emulateMedia({ media: 'screen' });
  await tap(page, 'Back');
  await expect(page.locator('#printout')).toHaveCount(0);
  expect(requests).toEqual([]);
});

const checks = readdirSync(`${DATA}/checks`).map((file) => ({
  id: file.replace('.json', ''),
  ...JSON.parse(readFileSync(`${DATA}/checks/${file}`, 'utf8')),
}));

/** Every check applies, and each has an old abnormal test and long notes. */
const crowded = (jurisdiction) => ({
  profile: {
    ...profile,
    ...{ age: 66, jurisdiction, area: null, hasProstate: 'yes', sex: 'male', overweight: 'yes' },
    ...{ familyCancer: 'yes', relativesHad: ['breast', 'colorectal', 'lung', 'prostate'] },
    everSmoked: true,
    smoking: { years: 40, perDay: 20, quitYear: 2020, answeredOn: '2027-01-05' },
  },
  records: Array.from({ length: 2000 }, (_, index) => {
    const { id, tests } = checks[index % checks.length];
    const isFirst = index < checks.length;
    return record(id, tests[0].id, isFirst ? '2010' : `2026-0${(index % 7) + 1}-15`, {
      id: `r${index}`,
      ...(isFirst ? { result: 'abnormal', backToRoutine: true } : { result: 'unknown' }),
      note: 'Voir le dossier. '.repeat(29),
    });
  }),
});

for (const jurisdiction of readdirSync(`${DATA}/jurisdictions`)) {
  test(`2,000 records print on two pages at most in ${jurisdiction}`, async ({ page }) => {
    await open(page, crowded(jurisdiction));
    await tap(page, 'Summary');
    await tap(page, 'Include my notes', 'checkbox');
    // French is the longer.
    await tap(page, 'Français', 'radio');
    await expect(shown(page, 'Résumé des dépistages')).toBeVisible();
    for (const format of ['Letter', 'A4']) {
      const pdf = (await page.pdf({ format })).toString('latin1');
      expect([1, 2]).toContain(pdf.match(/\/Type \/Page\b/g).length);
    }
    await expect(page.locator('#printout footer')).toContainText('avis médical');
  });
}
