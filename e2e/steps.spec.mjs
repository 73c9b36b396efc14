import { expect, test } from '@playwright/test';
import {
  catchLinks,
  control,
  launch,
  person,
  record,
  shown,
  tap,
  wordsIn,
} from './support/app.mjs';
import {
  BACK,
  card,
  catchCalls,
  mainButton,
  mainRoute,
  MAN,
  openStep,
  pickArea,
  smoker,
  t,
  tapInView,
  taps,
  title,
  UNDO,
  whole,
  WHOLLY,
  WITH_LETTER,
} from './support/screens.mjs';

const NO_LUCK = whole('step.outcomes.noLuck');
const CALL = /^(Call|Appeler le) \d/;
const CLIC_SANTE = 'https://portal3.clicsante.ca';

const handedOff = (page) => page.evaluate(() => [...window.dialled, ...window.opened]);
const script = (page) => shown(page, /^(Hello|Bonjour)/);

test.beforeEach(({ page }) => Promise.all([catchCalls(page), catchLinks(page)]));

for (const language of ['en', 'fr']) {
  test.describe(`with no scrolling, in ${language}`, () => {
    test.use({ locale: `${language}-CA` });
    const words = wordsIn(language);
    const open = (page, answers, data) =>
      launch(page, { profile: person({ age: 60, ...answers }), ...data });
    const mammogram = (day, more) => ({ records: [record('breast', 'mammogram', day, more)] });
    const stoolTest = { records: [record('colorectal', 'fit', '2026-11-01')] };
    const abnormal = mammogram('2026-11-01', { result: 'abnormal' });

    for (const [name, answers, data, digits] of [
      ['no letter in Laval', {}, {}, '4509782129'],
      ['cancer in the family', { familyCancer: 'yes' }, {}, '4509782129'],
      ['overdue in Estrie', { area: '05' }, mammogram('2020-03-01'), '8193461110'],
      ['a follow-up', { area: '06' }, abnormal, '5145282424'],
      ['Nunavik', { area: '17' }, {}, '8199642905'],
    ]) {
      test(`one tap dials, and the script is in view on return: ${name}`, async ({ page }) => {
        await open(page, answers, data);
        await tapInView(page, control(page, CALL));
        await expect.poll(() => handedOff(page)).toEqual([`tel:${digits}`]);
        await expect(script(page)).toBeInViewport(WHOLLY);
      });
    }

    test('one tap opens Clic Santé, and what to pick there is in view', async ({ page }) => {
      await open(page, { hasBreasts: 'no' });
      await tapInView(page, control(page, 'Clic Santé', 'link'));
      await expect.poll(() => handedOff(page)).toEqual([CLIC_SANTE]);
      await tapInView(page, control(page, words('step.howToBook')));
      await expect(shown(page, 'Sans frais')).toBeInViewport(WHOLLY);
    });

    test('with the letter, a centre is two taps away, with its script', async ({ page }) => {
      await open(page, {}, WITH_LETTER);
      await tapInView(page, control(page, /^(Choose a|Choisir un) centre/));
      await expect(page.getByRole('button', { name: CALL })).toHaveCount(4);
      await tapInView(page, control(page, CALL));
      await expect.poll(() => handedOff(page)).toEqual(['tel:5148666622']);
      await expect(script(page)).toBeInViewport(WHOLLY);
    });

    for (const [check, answers, digits] of [
      ['lung', { ...smoker(30), area: '06' }, '18446564312'],
      ['prostate', {}, '811'],
    ]) {
      test(`a check's own screen dials too: ${check}`, async ({ page }) => {
        await open(page, { ...MAN, ...answers }, stoolTest);
        await tap(page, words(`check.${check}`));
        await tapInView(page, mainButton(page, words));
        await expect.poll(() => handedOff(page)).toEqual([`tel:${digits}`]);
        await expect(control(page, words('where.outcome'), 'heading')).toBeVisible();
        await expect(script(page)).toBeInViewport(WHOLLY);
      });
    }
  });
}

test('"How did it go?" is in view after a call', async ({ page }) => {
  await launch(page, { profile: person() });
  await tap(page, CALL);
  await expect(control(page, t('where.outcome'), 'heading')).toBeInViewport(WHOLLY);
  await expect(control(page, NO_LUCK)).toBeInViewport(WHOLLY);
});

test('checks share one call, which names them, and can end differently', async ({ page }) => {
  await launch(page, { profile: person({ area: '17' }) });
  await tap(page, CALL);
  await expect(script(page)).toContainText(/mammogram.*(Pap|HPV).*stool/);
  await tap(page, t('check.colorectal'), 'checkbox');
  await expect(script(page)).not.toContainText('stool');
  await tap(page, t('step.outcomes.call'));
  await control(page.getByRole('dialog'), t('check.cervix'), 'checkbox').press('Space');
  await taps(page, whole('common.save'), BACK);
  await expect(card(page, 'breast')).toContainText(t('step.waiting.call'));
  for (const id of ['cervix', 'colorectal']) {
    await expect(card(page, id)).toContainText(t('chips.due'));
  }
});

test('No luck moves on, survives a restart, can be undone, and never ends dead', async ({
  page,
}) => {
  async function noLuckAt(route) {
    await expect(title(page)).toContainText(route);
    await tap(page, route === 'Your CLSC' ? t('step.outcomes.noneHelped') : NO_LUCK);
  }
  await launch(page, { profile: person({ age: 34, area: '11' }) });
  await tap(page, t('check.cervix'));
  await openStep(page);
  for (const route of ['Clic Santé', 'Your CLSC']) await noLuckAt(route);
  await expect(title(page)).toContainText('(GAP)');
  await expect(title(page)).toBeFocused();
  await expect(title(page)).toBeInViewport();
  await expect(control(page, UNDO)).toBeInViewport(WHOLLY);
  await tap(page, t('where.moreFacts'));
  await expect(shown(page, 'Îles-de-la-Madeleine (Atlantic time)')).toBeVisible();
  await page.reload();
  await tap(page, t('check.cervix'));
  await expect(mainRoute(page)).toContainText('(GAP)');
  await tap(page, t('where.undo', { route: 'Your CLSC' }));
  await expect(mainButton(page)).toHaveText('Choose a CLSC to call');
  await openStep(page);
  for (const route of ['Your CLSC', '(GAP)', 'Rendez-vous santé', 'nurse practitioner']) {
    await noLuckAt(route);
  }
  await expect(title(page)).toHaveText('Info-Santé');
  await expect(control(page, 'Call 811')).toBeInViewport();
  await tap(page, t('where.startOver'));
  await expect(title(page)).toContainText('Clic Santé');
  await tapInView(page, control(page, UNDO));
  await tap(page, BACK);
  await expect(mainRoute(page)).toContainText(/tried every route.*Info-Santé/s);
});

test('No luck on a later route says that the step is unchanged', async ({ page }) => {
  await launch(page, { profile: person({ age: 34 }) });
  await taps(page, t('check.cervix'), /^The Primary Care Access Point/, NO_LUCK);
  const route = 'Clic Santé, online booking';
  await expect(shown(page, t('step.noted.unchanged', { route }))).toBeVisible();
  await expect(title(page)).toHaveText(route);
});

test('No luck at one of four centres leaves the other three', async ({ page }) => {
  await launch(page, { profile: person(), ...WITH_LETTER });
  await taps(page, 'Choose a centre to call', 'Call 514-866-6622', NO_LUCK);
  await expect(title(page)).toHaveText('Choose a centre to call');
  const calls = page.getByRole('button', { name: CALL });
  await expect(calls).toHaveText([CALL, CALL, CALL, /514-866-6622/]);
  await expect(page.getByText(t('nearby.saidNo'))).toHaveCount(1);
  await page.reload();
  await expect(control(page, 'Choose a centre to call')).toBeInViewport();
});

test("after no luck in Laval, a move offers Montréal's line", async ({ page }) => {
  await launch(page, { profile: person() });
  await tap(page, t('check.breast'));
  await taps(page, 'Call 450-978-2129', NO_LUCK, BACK);
  await expect(mainRoute(page)).toContainText('(GAP)');
  await tap(page, /^Health region/);
  await pickArea(page, 'montreal', /^Montréal/);
  await expect(mainButton(page)).toHaveAccessibleName('Call 514-528-2424');
});
