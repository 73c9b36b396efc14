import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { clipboard, launch, person, record, shown, tap, wordsIn } from './support/app.mjs';
import { printed, unspaced } from './support/pdf.mjs';

const IN_LONGUEUIL = person({ age: 54, area: '16' });

for (const language of ['en', 'fr']) {
  test(`the call sheet is shared, and printed large, in ${language}`, async ({ page }) => {
    const t = wordsIn(language);
    await launch(page, { profile: IN_LONGUEUIL, settings: { language } });
    const call = page.getByRole('button', { name: RegExp(`^${t('handOff.call')} .*\\d`) });
    const [number] = (await call.textContent()).match(/\d[\d-]{9,}/);
    await tap(page, t('step.seeAll', { what: '' }).trim());
    await tap(page, t('callSheet.open'));
    await expect(shown(page, /clicsante\.ca/)).toBeVisible();
    expect(
      (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
    ).toEqual([]);

    await tap(page, t('summary.share'));
    await expect.poll(() => clipboard(page)).toContain(number);
    const sheets = await printed(page, 'Letter');
    expect(sheets[0].text).toContain(unspaced(number));
    expect(Math.min(...sheets.map(({ points }) => points))).toBeGreaterThanOrEqual(16);
  });
}

test('once a chased result is in, its step says that it is done and asks for no call', async ({
  page,
}) => {
  const t = wordsIn('en');
  const records = [record('breast', 'mammogram', '2026-11-02', { result: 'pending' })];
  await launch(page, { profile: IN_LONGUEUIL, records, settings: { language: 'en' } });
  await tap(page, t('script.show'));
  await tap(page, t('step.came.result'));
  await tap(page, 'Normal', 'radio');
  await tap(page, t('common.save'));
  await expect(shown(page, t('step.done'))).toBeVisible();
  await expect(page.getByRole('button', { name: /^Call / }).filter({ visible: true })).toHaveCount(
    0,
  );
});
