import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { control, drawn, launch, person, record, shown, stored, tap } from './support/app.mjs';
import { printed, unspaced } from './support/pdf.mjs';
import {
  answerable,
  BACK,
  choose,
  field,
  NEXT,
  openTab,
  SAVE,
  screenText,
  t,
  taps,
  title,
  UNDO,
  whole,
} from './support/screens.mjs';

const MAMMOGRAM = record('breast', 'mammogram', '2026-05-01');
const ME = { id: 'me', profile: person({ age: 54 }), records: [MAMMOGRAM] };
const someone = (name, age) => ({ id: `id${age}`, name, profile: person({ age }) });

const bar = (page) => control(page, /^Showing: /);
const listOf = (name) => (name ? t('checks.title_named', { person: name }) : t('checks.title'));

async function switchTo(page, name) {
  await tap(page, /^Showing: /);
  await choose(page, name ?? /^Me/);
  await expect(title(page)).toHaveText(listOf(name));
}

async function expectAccessible(page) {
  await answerable(page);
  await drawn(page);
  const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa']);
  expect((await axe.setLegacyMode().analyze()).violations).toEqual([]);
}

async function add(page, name, age, answers) {
  await openTab(page, 'Settings');
  await tap(page, t('people.add'));
  await field(page, 'people.name').fill(name);
  await taps(page, t('common.continue'), NEXT);
  await expect(title(page)).toHaveText(`How old is ${name}?`);
  await field(page, 'questions.age.label').fill(age);
  for (const answer of answers.split(' ')) {
    await tap(page, NEXT);
    await choose(page, whole(`answers.${answer}`));
  }
  await tap(page, t('questions.finish_named'));
  await expect(title(page)).toHaveText(listOf(name));
}

test('she adds her husband and her mother, prints a call sheet, and is back in two taps', async ({
  page,
}) => {
  test.slow();
  const mother = '<b>Hélène</b> {{name}}';
  const outside = [];
  page.on('request', (request) => outside.push(request.url(), request.postData()));
  page.on('framenavigated', (frame) => outside.push(frame.url()));
  await launch(page, { people: [ME] }, { url: process.env.FULL_URL });
  await expect(title(page)).toHaveText(listOf(null));
  await expect(bar(page)).toBeHidden();
  await add(page, 'Luc', '58', 'no no yes no no no');
  await add(page, mother, '73', 'yes yes no no no no');
  await expect(control(page, t('check.breast'))).toContainText('Due now');
  await expectAccessible(page);

  await taps(page, /^See all/, t('callSheet.open'));
  await expect(shown(page, `I am speaking for ${mother}`)).toBeVisible();
  const paper = (await printed(page, 'Letter')).map(({ text }) => text).join('');
  for (const words of [`${mother} · Quebec`, `I am speaking for ${mother}`, '450-978-2129'])
    expect(paper).toContain(unspaced(words));
  outside.push(await page.title(), JSON.stringify(await stored(page, 'counts')));

  await switchTo(page, null);
  await expect(control(page, t('check.breast'))).not.toContainText('Due now');
  await expect(page.locator('#printout')).toHaveCount(0);
  expect(outside.join()).not.toMatch(/Luc|Hélène|H%C3%A9l/);
  expect(await stored(page, 'people')).toMatchObject([
    ME,
    { name: 'Luc', profile: { age: 58, area: '13' }, records: [] },
    { name: mother, profile: { age: 73 }, records: [] },
  ]);
});

test('a change of age from 54 to 73 asks whether this is someone else', async ({ page }) => {
  await launch(page, { people: [ME] });
  await openTab(page, 'Settings');
  await tap(page, RegExp(`^${t('questions.age.short')}`));
  await field(page, 'questions.age.label').fill('73');
  await tap(page, SAVE);
  await expectAccessible(page);
  await tap(page, t('people.ageDoubt.add'));
  await expect(title(page)).toHaveText(t('people.add'));
  await expectAccessible(page);
  expect(await stored(page, 'people')).toMatchObject([ME]);
});

test('a thirteenth person is refused, and a removal can be undone', async ({ page }) => {
  const people = [ME, ...Array.from({ length: 11 }, (_, n) => someone(`Tante ${n}`, 60 + n))];
  await launch(page, { people });
  await tap(page, /^Showing: /);
  await expect(control(page, 'Tante 10', 'radio')).toContainText(/\d things to do/);
  await expectAccessible(page);
  await choose(page, 'Tante 10');
  await expect(title(page)).toHaveText(listOf('Tante 10'));
  await openTab(page, 'Settings');
  await tap(page, t('people.add'));
  await expect(shown(page, t('people.full', { most: 12 }))).toBeVisible();
  await taps(page, BACK, t('settings.deleteAll'));
  await expect(page.getByRole('dialog')).toContainText('everyone on this device: Me, Tante 0');
  await taps(page, t('common.cancel'), /^Tante 10/, t('people.remove'), t('people.removeYes'));
  await expect(title(page)).toHaveText(listOf(null));
  expect(await stored(page, 'people')).toHaveLength(11);
  await tap(page, UNDO);
  expect(await stored(page, 'people')).toMatchObject(people);
});

test('a diagnosis that nobody follows heads their row and their list', async ({ page }) => {
  const profile = person({ age: 20, health: [], hadBefore: ['diabetes'] });
  const records = [record('blood_pressure', 'bp', '2026-11')];
  await launch(page, { people: [ME, { id: 'id20', name: 'Zoé', profile, records }] });
  await tap(page, /^Showing: /);
  await expect(control(page, 'Zoé', 'radio')).toContainText('A diagnosis to ask about');
  await choose(page, 'Zoé');
  await expect(control(page, 'A diagnosis to ask about', 'heading')).toBeVisible();
});

test('a seeded walk in two windows keeps each test under its own person', async ({
  page,
  context,
}) => {
  test.slow();
  const people = [{ ...ME, name: null, records: [] }, someone('Léa', 61), someone('Hélène', 73)];
  const notes = new Map(people.map(({ id }) => [id, []]));
  await launch(page, { people });
  await expect(title(page)).toBeVisible();
  const windows = [page, await context.newPage()].map((it) => ({ page: it, whose: people[0] }));
  await launch(windows[1].page);
  const seen = new Set();

  async function openForm(window, n) {
    await taps(window.page, t('check.breast'), /had this check/);
    window.note = `note-${window.whose.id}-${n}`;
    await field(window.page, 'record.date').fill(`${2026 - n}-01-05`);
    await field(window.page, 'record.note').fill(window.note);
    await choose(window.page, whole('record.results.normal.label'));
    await expect(bar(window.page)).toBeDisabled();
  }

  async function saveForm(window) {
    await tap(window.page, SAVE);
    await expect(bar(window.page)).toBeEnabled();
    notes.get(window.whose.id).push(window.note);
    window.note = undefined;
    await taps(window.page, BACK, /^All .*past tests/);
    const onScreen = (await screenText(window.page)).match(/note-\w+-\d+/g);
    expect(onScreen.sort()).toEqual([...notes.get(window.whose.id)].sort());
    await tap(window.page, BACK);
  }

  /** This is the one way in which a window with an open form is turned to someone else. */
  async function removeAndUndo(window, other) {
    const { name } = other.whose;
    await openTab(window.page, 'Settings');
    await taps(window.page, RegExp(`^${name}`), t('people.remove'), t('people.removeYes'));
    await expect(title(other.page)).not.toHaveText(listOf(name));
    await expect(field(other.page, 'record.note')).toBeHidden();
    other.note = undefined;
    await tap(window.page, UNDO);
    await expect.poll(() => stored(other.page, 'people')).toHaveLength(3);
    await openTab(window.page, 'MyChecks');
    for (const it of windows) await switchTo(it.page, it.whose.name);
  }

  const steps = fc.sample(fc.tuple(fc.nat(1), fc.nat(2), fc.nat(2)), {
    seed: 2035,
    numRuns: 20,
    unbiased: true,
  });
  for (const [n, [index, act, whom]] of steps.entries()) {
    const [window, other] = [windows[index], windows[1 - index]];
    if (window.note) {
      await saveForm(window);
    } else if (act === 0 && other.note && other.whose.name) {
      await removeAndUndo(window, other);
      seen.add('removed under a form');
    } else if (act === 1) {
      await openForm(window, n);
    } else {
      window.whose = people[whom];
      await switchTo(window.page, window.whose.name);
      if (other.note) seen.add('switched beside a form');
    }
    for (const { page: it, whose } of windows)
      await expect(bar(it)).toHaveText(whose.name ?? t('people.me'));
    const onDevice = await stored(window.page, 'people');
    expect(new Map(onDevice.map((it) => [it.id, it.records.map(({ note }) => note)]))).toEqual(
      notes,
    );
  }
  expect(seen.size).toBe(2);
});
