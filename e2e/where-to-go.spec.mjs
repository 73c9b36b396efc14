import { expect, test } from '@playwright/test';
import {
  catchLinks,
  clipboard,
  contentOf,
  control,
  launch,
  person,
  record,
  shown,
  stored,
  tap,
  wordsIn,
} from './support/app.mjs';
import {
  BACK,
  booked,
  card,
  catchCalls,
  choose,
  confirmException,
  exceptionLabel,
  field,
  mainButton,
  mainRoute,
  MAN,
  openTab,
  pickArea,
  pickCountry,
  SAVE,
  screenText,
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

const CENTRES = contentOf('quebec', 'routes').find(({ id }) => id === 'mammography-centre').lists;
const NO_LUCK = t('where.noLuck');
const BOOKED = whole('where.booked');

async function expectToDial(page, button, digits) {
  const request = page.waitForRequest(/^tel:/);
  await tapInView(page, button);
  expect((await request).url()).toBe(`tel:${digits}`);
}

for (const language of ['en', 'fr']) {
  test.describe(`with no scrolling, in ${language}`, () => {
    test.use({ locale: `${language}-CA` });
    const words = wordsIn(language);
    const calls = (page) => page.getByRole('button', { name: /^(Call|Appeler le) \d/ });
    const open = async (page, check, answers, data) => {
      await catchLinks(page);
      await launch(page, { profile: person({ age: 60, everSmoked: true, ...answers }), ...data });
      await tapInView(page, card(page, check, words), { ratio: 0.4 });
    };
    const overdue = { records: [record('breast', 'mammogram', '2020-03-01')] };
    const followUp = {
      records: [record('breast', 'mammogram', '2026-11-01', { result: 'abnormal' })],
    };

    for (const [name, check, answers, data, digits] of [
      ['no letter in Laval', 'breast', {}, {}, '4509782129'],
      ['cancer in the family', 'breast', { familyCancer: 'yes' }, {}, '4509782129'],
      ['overdue in Estrie', 'breast', { area: '05' }, overdue, '8193461110'],
      ['a follow-up', 'breast', { area: '06' }, followUp, '5145282424'],
      ['a smoker in Montréal', 'lung', { ...MAN, ...smoker(30), area: '06' }, {}, '18446564312'],
      ['Nunavik', 'cervix', { area: '17' }, {}, '8199642905'],
      ['a PSA test', 'prostate', { ...MAN, everSmoked: false }, {}, '811'],
    ]) {
      test(`the dialler is two taps away: ${name}`, async ({ page }) => {
        await open(page, check, answers, data);
        await expectToDial(page, calls(page).first(), digits);
      });
    }

    for (const check of ['cervix', 'colorectal']) {
      test(`Clic Santé is two taps away: ${check}`, async ({ page }) => {
        await open(page, check);
        await expect(shown(page, 'Sans frais')).toBeInViewport(WHOLLY);
        await tapInView(page, control(page, 'Clic Santé', 'link'));
        expect(await page.evaluate(() => window.opened)).toEqual(['https://portal3.clicsante.ca']);
      });
    }

    test('with the letter, a centre is three taps away', async ({ page }) => {
      await open(page, 'breast', {}, WITH_LETTER);
      await tapInView(page, control(page, CENTRES.label[language]));
      await expect(calls(page)).toHaveCount(4);
      await expectToDial(page, calls(page).first(), '5148666622');
    });
  });
}

test('with no health region, the picker is the first step', async ({ page }) => {
  await launch(page, { profile: person({ area: null }) });
  await taps(page, t('check.breast'), t('where.chooseArea'));
  await pickArea(page, 'rimouski', 'Bas-Saint-Laurent');
  await expect(control(page, 'Call 418-725-2460')).toBeInViewport();
});

test('No luck moves on, survives a restart, can be undone, and never ends dead', async ({
  page,
}) => {
  await launch(page, { profile: person({ age: 34, area: '11' }) });
  await taps(page, t('check.cervix'), NO_LUCK);
  await expect(mainRoute(page)).toContainText('Your CLSC');
  await tap(page, NO_LUCK);
  await expect(mainRoute(page)).toContainText('(GAP)');
  await expect(mainRoute(page)).toBeFocused();
  await expect(mainRoute(page)).toBeInViewport();
  await expect(control(page, UNDO)).toBeInViewport(WHOLLY);
  await page.reload();
  await taps(page, t('check.cervix'), t('where.moreFacts'));
  await expect(mainRoute(page)).toContainText('(GAP)');
  await expect(shown(page, 'Îles-de-la-Madeleine (Atlantic time)')).toBeVisible();
  await tap(page, t('where.undo', { route: 'Your CLSC' }));
  for (const route of ['Your CLSC', '(GAP)', 'Rendez-vous santé', 'nurse practitioner']) {
    await expect(mainRoute(page)).toContainText(route);
    await tap(page, NO_LUCK);
  }
  await expect(mainRoute(page)).toContainText(/tried every route.*Info-Santé/s);
  await expect(control(page, 'Call 811')).toBeInViewport();
  await tap(page, t('where.startOver'));
  await expect(mainRoute(page)).toContainText('Clic Santé');
  await tapInView(page, control(page, UNDO));
  await expect(mainRoute(page)).toContainText('tried every route');
});

for (const [name, check, data, steps] of [
  ['a call', 'breast', {}, [[/^Call \d/]]],
  ['a booking site', 'colorectal', {}, [['Clic Santé', 'link']]],
  ['a call from Read aloud', 'breast', {}, [[t('script.readAloud')], [/^Call \d/]]],
  ['a call to a centre', 'breast', WITH_LETTER, [[CENTRES.label.en], [/^Call \d/]]],
]) {
  test(`"How did it go?" is in view after ${name}`, async ({ page }) => {
    await catchLinks(page);
    await catchCalls(page);
    await launch(page, { profile: person(), ...data });
    await tap(page, t(`check.${check}`));
    for (const step of steps) await tap(page, ...step);
    await expect
      .poll(() => page.evaluate(() => [...window.opened, ...window.dialled]))
      .toHaveLength(1);
    const last = (role, label) => page.getByRole(role, { name: label }).last();
    await expect(last('heading', t('where.outcome'))).toBeInViewport(WHOLLY);
    await expect(last('button', NO_LUCK)).toBeInViewport(WHOLLY);
    await tapInView(page, last('button', BOOKED));
    await expect(title(page)).toHaveText(t('booking.title'));
  });
}

test('a booking shows on the card, stays due, and later becomes a record', async ({ page }) => {
  await launch(page, { profile: person() });
  await taps(page, t('check.breast'), BOOKED);
  await field(page, 'booking.day').fill('2027-01-05');
  await tap(page, SAVE);
  await expect(page.getByRole('alert')).toContainText(t('booking.tooEarly'));
  await field(page, 'booking.day').fill('2027-02-01');
  await field(page, 'booking.time').fill('2:30 pm');
  await field(page, 'booking.place').fill('Imagix, 2e étage');
  await tap(page, SAVE);
  await expect(control(page, /Booked for February\s1, 2027.*2:30/, 'heading')).toBeInViewport();
  await expect(shown(page, 'Imagix, 2e étage')).toBeInViewport();
  await page.reload();
  await expect(card(page, 'breast')).toContainText(/Due now.*Booked for February/);
  await page.clock.setFixedTime(new Date('2027-02-02T17:00:00Z'));
  await page.reload();
  await taps(page, /Did you have this check on February\s1, 2027/, t('booking.happened'));
  await choose(page, whole('record.results.normal.label'));
  await tap(page, SAVE);
  await expect(shown(page, 'Next due February 1, 2029')).toBeVisible();
  expect(await stored(page, 'appointments')).toEqual([]);
});

test.describe('a booking and a letter', () => {
  const kept = { ...WITH_LETTER, ...booked('breast', '2027-03-18') };
  test.beforeEach(({ page }) => launch(page, { profile: person(), ...kept }));

  test('outlast a change of health region, and a move abroad', async ({ page }) => {
    await tap(page, t('check.breast'));
    for (const [typed, name, area] of [
      ['sherbrooke', /^Estrie/, '05'],
      ['', t('areas.notSure'), null],
    ]) {
      await tap(page, /^Health region/);
      await pickArea(page, typed, name);
      await expect.poll(() => stored(page, 'profile')).toMatchObject({ area });
      expect(await stored(page)).toMatchObject(kept);
    }
    await tap(page, BACK);
    await openTab(page, 'Settings');
    await tap(page, /^Region/);
    await pickCountry(page, 'Kenya', 'Kenya');
    await tap(page, SAVE);
    await openTab(page, 'MyChecks');
    await expect(shown(page, 'International guidance')).toBeVisible();
    await expect(card(page, 'breast')).toContainText(/Booked for March\s18/);
    expect(await stored(page)).toMatchObject(kept);
  });

  test('come back when Remove is undone', async ({ page }) => {
    await taps(page, t('check.breast'), whole('booking.remove'));
    await expect(mainRoute(page)).toBeVisible();
    await tapInView(page, control(page, UNDO));
    await expect(control(page, 'Booked for March 18', 'heading')).toBeInViewport();
    expect(await stored(page)).toMatchObject(kept);
  });
});

test('an English speaker gets the French script with its meaning', async ({ page }) => {
  await launch(page, { profile: person({ age: 61, ...smoker(30), area: '06' }) });
  await tap(page, t('check.lung'));
  await choose(page, 'Français');
  await expect(shown(page, /^Bonjour/)).toHaveAttribute('lang', 'fr');
  await expect(shown(page, "It means: Hello, I'm 61")).toBeVisible();
  await tap(page, t('script.readAloud'));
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
  await taps(page, CENTRES.label.en, t('nearby.whatToSay'));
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
  await confirmException(page, label);
  await taps(page, BACK, t('check.cervix'));
  await expect(mainRoute(page)).toContainText('Info-Santé');
  await expect(shown(page, t('where.youSaid', { label }))).toBeVisible();
  await expect(shown(page, /^Hello.*I have no RAMQ card/)).toBeVisible();
  await tap(page, `${t('common.undo')}, ${label}`);
  await expect(mainRoute(page)).toContainText('Clic Santé');
});

test('a past cancer gives one answer, on the check and on its card', async ({ page }) => {
  await launch(page, { profile: person() });
  await tap(page, t('check.breast'));
  await confirmException(page, /had breast cancer/);
  await expect(mainRoute(page)).toContainText('(GAP)');
  await expect(shown(page, t('why.hadBefore'))).toBeInViewport();
  expect(await screenText(page)).not.toContain(t('chips.due_now'));
  await tap(page, BACK);
  await expect(card(page, 'breast')).toContainText(t('why.hadBefore'));
  await expect(card(page, 'breast')).not.toContainText(t('chips.due_now'));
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
  await expect(control(page, BOOKED)).toHaveCount(0);
});

test('a check that starts later shows whom to ask, and pushes no booking', async ({ page }) => {
  await launch(page, { profile: person({ age: 30 }) });
  await tap(page, t('check.colorectal'));
  await expect(control(page, 'Info-Santé')).toBeVisible();
  await expect(mainRoute(page)).toHaveCount(0);
  await expect(control(page, BOOKED)).toHaveCount(0);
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
  await tap(page, 'Book on Clic Santé', 'link');
  await shown(page, t('handOff.linkFailed')).waitFor();
  await tap(page, whole('handOff.copy'));
  await expect.poll(() => clipboard(page)).toBe('https://portal3.clicsante.ca');
});
