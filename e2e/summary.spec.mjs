import { expect, test } from '@playwright/test';
import {
  clipboard,
  control,
  exactly,
  launch,
  person,
  record,
  shown,
  tap,
  wordsIn,
} from './support/app.mjs';
import { atRisk, CHECKS, JURISDICTIONS, spread, TWENTY } from './support/patients.mjs';
import { printed, unspaced } from './support/pdf.mjs';

const TYPED = 'Hôpital Côté, 2e étage; <img src="/x"> & <b>B</b>\nporte \\n 3';
const NAME = '<i>Zoé</i> {{count}} $t(app.name)';
const PAPERS = ['Letter', 'A4'];

async function open(page, data) {
  await launch(page, { profile: person(), settings: { language: 'en' }, ...data });
  await tap(page, 'Summary');
}

test('the summary is shown, copied and printed in the other language, with typed words as text', async ({
  page,
}) => {
  const requests = [];
  page.on('request', (request) => {
    const path = request.url().replace(process.env.FRESH_URL, '');
    const own = /^(assets\/[\w.-]+|icon\.svg|registerSW\.js|)$/.test(path);
    if (!own || request.method() !== 'GET') requests.push(request.url());
  });
  await open(page, {
    name: NAME,
    records: [record('breast', 'mammogram', '2024-03', { note: TYPED })],
  });
  await expect(shown(page, /Not affiliated with any government/)).toBeVisible();
  await expect(shown(page, NAME)).toBeVisible();
  await expect(page.getByText(/Hôpital/)).toHaveCount(0);
  await tap(page, 'Share');
  await expect(shown(page, /we copied the text/)).toBeVisible();
  expect(await clipboard(page)).toMatch(/^Screening summary(?![^]*Hôpital)/);

  await tap(page, 'Français', 'radio');
  await tap(page, 'Include my notes', 'checkbox');
  await expect(shown(page, /<b>B<\/b>/)).toHaveAttribute('lang', 'fr');
  await tap(page, 'Share');
  await expect.poll(() => clipboard(page)).toContain(`mars 2024\u00a0: ${TYPED}`);

  await tap(page, 'Print');
  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('#root')).toBeHidden();
  const text = await page.locator('#printout').innerText();
  for (const words of ['Résumé des dépistages', NAME, TYPED]) expect(text).toContain(words);
  await page.emulateMedia({ media: 'screen' });
  await tap(page, 'Back');
  await expect(page.locator('#printout')).toHaveCount(0);
  expect(requests).toEqual([]);
});

/** The first page whole on one sheet, and the sources on a second. */
async function expectTwoSheets(page) {
  for (const language of ['en', 'fr']) {
    const t = (key) => unspaced(wordsIn(language)(key));
    if (language === 'fr') await tap(page, 'Français', 'radio');
    await expect(shown(page, wordsIn(language)('summary.pageTitle'))).toBeVisible();
    for (const paper of PAPERS) {
      const sheets = await printed(page, paper);
      const where = `${language} on ${paper}`;
      expect(sheets[0].text, where).toContain(t('disclaimers.advice.title'));
      const rows = await page.locator('#printout tbody tr').allTextContents();
      expect(rows, where).toHaveLength(CHECKS.length);
      for (const row of rows) expect(sheets[0].text, where).toContain(unspaced(row));
      expect(sheets[1].text.startsWith(t('summary.sections.rules')), where).toBe(true);
      expect(sheets.length, where).toBe(2);
      expect(Math.min(...sheets.map(({ points }) => points)), where).toBeGreaterThanOrEqual(10);
    }
  }
}

for (const jurisdiction of JURISDICTIONS) {
  test(`ten checks and 20 records print on one page at 10 points or more in ${jurisdiction}`, async ({
    page,
  }) => {
    await open(page, { profile: atRisk(jurisdiction), records: TWENTY });
    await expectTwoSheets(page);
  });
}

test('they do so with every diagnosis and every risk too', async ({ page }) => {
  const profile = atRisk('quebec', {
    hadBefore: CHECKS.map(({ id }) => id),
    health: ['weak_immunity', 'gene_change', 'pregnancy_diabetes'],
    relativesHad: ['breast', 'ovarian', 'colorectal', 'lung', 'prostate'],
  });
  await open(page, { profile, records: TWENTY });
  await expectTwoSheets(page);
});

test('of 2,000 records, hundreds of abnormal ones run on, with none lost and no smaller type', async ({
  page,
}) => {
  const dayOf = (index) => new Date(Date.UTC(2010, 0, 1 + 3 * index));
  const records = spread(
    2000,
    (index) => dayOf(index).toISOString().slice(0, 10),
    (index) => (index % 3 ? {} : { result: 'abnormal', backToRoutine: index % 4 > 0 }),
  );
  await open(page, { profile: atRisk('quebec'), records });
  await expect(control(page, 'Other abnormal results', 'heading')).toBeVisible();
  const inWords = new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeZone: 'UTC' });
  const dates = records.flatMap(({ result }, index) =>
    result === 'abnormal' ? unspaced(inWords.format(dayOf(index))) : [],
  );
  for (const paper of PAPERS) {
    const sheets = await printed(page, paper);
    const text = sheets.map((sheet) => sheet.text).join('');
    expect(dates.filter((date) => !text.includes(date))).toEqual([]);
    expect(Math.min(...sheets.map(({ points }) => points))).toBeGreaterThanOrEqual(10);
  }
});

for (const [what, steps] of [
  ['summary', ['Summary', 'Share']],
  ['rule', [/^Breast/, /^Rule/, exactly('Share rule')]],
]) {
  test(`a ${what} that can be neither shared nor copied shows as a failure`, async ({ page }) => {
    await launch(page, { profile: person(), settings: { language: 'en' } });
    const icon = page.getByRole('alert').locator('xpath=preceding-sibling::*[1]');
    for (const step of steps) await tap(page, step);
    await expect(page.getByRole('alert')).toContainText('we copied');
    await expect(icon).toHaveAttribute('stroke', '#0B5C5C');
    const tick = await icon.innerHTML();

    await page.evaluate(() => {
      navigator.clipboard.writeText = () => Promise.reject(new DOMException('', 'NotAllowedError'));
    });
    await tap(page, steps.at(-1));
    await expect(page.getByRole('alert')).toContainText('could not share or copy');
    await expect(icon).toHaveAttribute('stroke', '#A32118');
    expect((await icon.innerHTML()).replaceAll('#A32118', '#0B5C5C')).not.toBe(tick);
  });
}
