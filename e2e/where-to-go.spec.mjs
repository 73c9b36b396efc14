import { expect, test } from '@playwright/test';
import { clipboard, control, launch, person, record, shown, stored, tap } from './support/app.mjs';
import {
  BACK,
  card,
  choose,
  confirmException,
  exceptionLabel,
  livingIn,
  mainButton,
  mainRoute,
  openStep,
  pickArea,
  screenText,
  smoker,
  t,
  taps,
  whole,
  WITH_LETTER,
} from './support/screens.mjs';

test('with no health region, the picker is the first step', async ({ page }) => {
  await launch(page, { profile: person({ area: null }) });
  await taps(page, t('check.breast'), t('where.chooseArea'));
  await pickArea(page, 'rimouski', 'Bas-Saint-Laurent');
  await expect(control(page, 'Call 418-725-2460')).toBeInViewport();
});

test('an English speaker gets the French script with its meaning', async ({ page }) => {
  await launch(page, { profile: person({ age: 61, ...smoker(30), area: '06' }) });
  await tap(page, t('check.lung'));
  await choose(page, 'Français');
  await expect(shown(page, /^Bonjour/)).toHaveAttribute('lang', 'fr');
  await tap(page, t('script.readAloud'));
  await expect(shown(page, "Hello, I'm 61")).toBeVisible();
  await expect(control(page, 'Call 1-844-656-4312')).toBeInViewport();
  await expect(shown(page, 'They: You quit too long ago.')).toBeVisible();
  await tap(page, whole('handOff.copy'));
  await expect.poll(() => clipboard(page)).toMatch(/^Bonjour, j'ai 61\sans .*(fumé|tabagisme)/);
});

test('the language of the call is kept for the centres, other checks and the next visit', async ({
  page,
}) => {
  await launch(page, { profile: person(), ...WITH_LETTER });
  await tap(page, t('check.breast'));
  await choose(page, 'Français');
  await taps(page, 'Choose a centre to call', t('nearby.whatToSay'));
  await expect(shown(page, /^Bonjour/)).toHaveAttribute('lang', 'fr');
  await page.reload();
  await tap(page, t('check.colorectal'));
  await expect(shown(page, /^Bonjour/)).toBeVisible();
});

test('having no RAMQ card is confirmed, remembered across checks, and can be undone', async ({
  page,
}) => {
  const label = exceptionLabel('noRamq');
  await launch(page, { profile: person({ age: 45, familyCancer: 'yes' }) });
  await tap(page, t('check.colorectal'));
  await tap(page, t('where.exceptions'));
  await expect(page.getByRole('dialog', { name: label })).toBeVisible();
  expect((await stored(page, 'choices')).exceptions).toEqual([]);
  await tap(page, t('where.confirmException'));
  await taps(page, BACK, t('check.cervix'));
  await expect(mainRoute(page)).toContainText('Info-Santé');
  await expect(shown(page, t('where.youSaid', { label }))).toBeVisible();
  await expect(shown(page, /^Hello.*I have no RAMQ card/)).toBeVisible();
  await tap(page, `${t('common.undo')}, ${label}`);
  await expect(mainRoute(page)).toContainText('Clic Santé');
});

test('a past cancer gives one answer, on the check and on its card', async ({ page }) => {
  await launch(page, { profile: person({ hadBefore: ['breast'] }) });
  await tap(page, t('check.breast'));
  await expect(mainRoute(page)).toContainText('(GAP)');
  await expect(shown(page, t('why.hadBefore'))).toBeInViewport();
  expect(await screenText(page)).not.toContain(t('chips.due'));
  await tap(page, BACK);
  await expect(card(page, 'breast')).toContainText(t('why.hadBefore'));
  await expect(card(page, 'breast')).not.toContainText(t('chips.due'));
});

test('someone up to date who is not registered as a woman has nothing to book yet', async ({
  page,
}) => {
  await launch(page, { profile: person(), records: [record('breast', 'mammogram', '2026-12-04')] });
  await tap(page, t('check.breast'));
  await confirmException(page, exceptionLabel('unregistered'));
  await expect.poll(async () => (await stored(page, 'choices')).exceptions).toHaveLength(1);
  expect(await screenText(page)).toContain(t('where.notYet'));
  await expect(mainRoute(page)).toHaveCount(0);
  await expect(control(page, t('script.title'), 'heading')).toHaveCount(0);
});

test('a check that starts later shows whom to ask, and pushes no booking', async ({ page }) => {
  await launch(page, { profile: person({ age: 30 }) });
  await tap(page, t('check.colorectal'));
  await expect(control(page, 'Info-Santé')).toBeVisible();
  await expect(mainRoute(page)).toHaveCount(0);
  await expect(control(page, t('script.title'), 'heading')).toHaveCount(0);
});

test('the north is never sent to 811, 911, the GAP or Clic Santé', async ({ page }) => {
  await launch(page, { profile: person({ age: 55, area: '17', ...smoker(30) }) });
  for (const check of ['breast', 'cervix', 'colorectal', 'lung']) {
    await tap(page, t(`check.${check}`));
    await expect(mainButton(page)).toHaveAccessibleName('Call 819-964-2905');
    let text = await screenText(page);
    for (const part of ['HowTo', 'Symptoms']) {
      await tap(page, t(`test.parts.${part}`));
      text += await screenText(page);
      await tap(page, BACK);
    }
    expect(text).toContain(t('test.symptoms'));
    expect(text).not.toMatch(/811|911|GAP|Clic Santé/);
    await tap(page, BACK);
  }
});

test('a link that does not open shows its address, with Copy', async ({ page }) => {
  await page.addInitScript(() => (window.open = () => null));
  await launch(page, { profile: person() });
  await tap(page, t('check.colorectal'));
  await openStep(page);
  await tap(page, 'Book on Clic Santé', 'link');
  await shown(page, t('handOff.linkFailed')).waitFor();
  await tap(page, whole('handOff.copy'));
  await expect.poll(() => clipboard(page)).toBe('https://portal3.clicsante.ca');
});

test('headings fit the route: no phoning a pharmacy, and no asking a monitor', async ({ page }) => {
  const records = [record('blood_pressure', 'bp', '2026-12-04')];
  await launch(page, { profile: person({ overweight: 'yes' }), records });
  await tap(page, t('check.diabetes'));
  await expect(control(page, t('script.ratherAsk'), 'heading').locator('..')).toContainText(
    'pharmacist',
  );
  expect(await screenText(page)).not.toContain(t('script.ratherPhone'));
  await taps(page, BACK, t('check.blood_pressure'));
  await expect(control(page, 'monitor at home')).toBeVisible();
  expect(await screenText(page)).not.toContain(t('where.whomToAsk'));
});

test('a test and an assessment that go to one place are one step', async ({ page }) => {
  const family = { familyCancer: 'yes', relativesHad: ['breast'] };
  await launch(page, { profile: person({ ...livingIn('ca-bc'), ...family }) });
  await tap(page, t('check.breast'));
  await expect(shown(page, /^Hello/)).toContainText('assess my risk');
  await expect(page.getByRole('button', { name: 'Call 811' })).toHaveCount(1);
});
