import { expect } from '@playwright/test';
import { contentOf, control, diagnosis, drawn, exactly, readyToTap, tap, wordsIn } from './app.mjs';

export const t = wordsIn('en');

export const whole = (key, words = t) => exactly(words(key));

export const [BACK, NEXT, SAVE, CANCEL, UNDO] = ['back', 'next', 'save', 'cancel', 'undo'].map(
  (name) => whole(`common.${name}`),
);

export const WHOLLY = { ratio: 1 };

export const MAN = { hasBreasts: 'no', hasCervix: 'no', hasProstate: 'yes' };

/** At 65, with every organ, all the checks apply. */
export const EVERY_CHECK = { age: 65, hasProstate: 'yes', everSmoked: true };

export const livingIn = (jurisdiction) => ({
  jurisdiction,
  countryCode: contentOf(jurisdiction, 'jurisdiction').country ?? 'KE',
  area: jurisdiction === 'quebec' ? '06' : null,
});

export const smoker = (years) => ({
  everSmoked: true,
  smoking: { years, perDay: 20, quitYear: null, answeredOn: '2027-01-06' },
});

/** It has no id, so that it also matches one that the app made. */
export const booking = (checkId, day) => ({
  checks: [{ checkId, goal: 'test' }],
  ...{ day, time: null, place: null, phone: null, extension: null },
});

/** What to store for someone with one appointment. */
export const booked = (checkId, day, more) => ({
  appointments: [{ id: `${checkId}-${day}`, ...booking(checkId, day), ...more }],
});

export const WITH_LETTER = { searches: [{ checkId: 'breast', hasLetter: true }] };

/** A jurisdiction's own choice on the Region screen. The international one follows the country. */
export const offered = (id, language = 'en') =>
  contentOf(id, 'jurisdiction').offered.hint[language];

export const exceptionLabel = (id) =>
  contentOf('quebec', 'jurisdiction').exceptions.find((it) => it.id === id).label.en;

/** Taps buttons in turn. */
export async function taps(page, ...names) {
  for (const name of names) await tap(page, name);
}

export const choose = (page, name) => tap(page, name, 'radio');

export const openTab = (page, name) => tap(page, t(`tabs.${name}`), 'tab');

export const title = (page) => page.getByRole('heading', { level: 1 });

/** A check's card or row on My checks. */
export const card = (page, checkId, words = t) => control(page, words(`check.${checkId}`));

export const field = (page, key, words = t) =>
  page.getByLabel(words(key), { exact: true }).and(page.locator('input:visible, textarea:visible'));

/** On a check's screen, the card of the one thing to do now. */
export const mainRoute = (page, words = t) =>
  ['startHere', 'tryNext', 'lastResort']
    .map((key) => page.getByRole('heading', { name: words(`where.${key}`) }))
    .reduce((either, or) => either.or(or))
    .locator('..');

const mainControls = (page, words) => mainRoute(page, words).locator('button, [role=link]');

/** It follows the row that names the step. */
export const mainButton = (page, words = t) => mainControls(page, words).nth(1);

/** From a check's screen to its step, with no call made and no site opened. */
export async function openStep(page, words = t) {
  const row = mainControls(page, words).first();
  await readyToTap(row);
  await row.click();
}

/** All that the screen says, once it is drawn whole. */
export async function screenText(page) {
  await title(page).waitFor();
  await drawn(page);
  return (await page.locator('body').innerText()).replace(/\s+/g, ' ');
}

/** Resolves once the Yes of any open confirmation is enabled. */
export const answerable = (page) =>
  expect(page.getByRole('dialog').locator('button:disabled')).toHaveCount(0);

/** A tap where the control already is: Playwright's own click would scroll to it first. */
export async function tapInView(page, target, how = WHOLLY) {
  await expect(target).toBeInViewport(how);
  await readyToTap(target);
  await target.click({ position: { x: 24, y: 24 } });
}

/** Notes the numbers that the page hands to the dialler, in `window.dialled`, and dials none. */
export const catchCalls = (page) =>
  page.addInitScript(() => {
    window.dialled = [];
    navigation.addEventListener('navigate', (event) => {
      if (!/^(tel|mailto):/.test(event.destination.url)) return;
      window.dialled.push(event.destination.url);
      event.preventDefault();
    });
  });

export async function confirmException(page, label) {
  await tap(page, t('where.exceptions'));
  await page.getByRole('dialog').waitFor();
  const row = page.getByRole('dialog').getByRole('button', { name: label });
  await readyToTap(row);
  await row.click();
  await tap(page, t('where.confirmException'));
}

export async function pickArea(page, typed, name) {
  await field(page, 'areas.search').fill(typed);
  await drawn(page);
  await choose(page, name);
}

/** From the Region screen, through Elsewhere. It finds a country, or a part of one. */
export async function pickCountry(page, typed, name, words = t) {
  await choose(page, words('region.anotherCountry'));
  await field(page, 'region.search', words).fill(typed);
  await drawn(page);
  await readyToTap(control(page.getByRole('dialog'), name, 'radio'));
  await control(page.getByRole('dialog'), name, 'radio').click();
}

/** On the health checklist: ticks a diagnosis, and says whether someone follows it. */
export async function tickDiagnosis(page, checkId, followed, language = 'en') {
  const label = diagnosis(checkId, language);
  await tap(page, exactly(label), 'checkbox');
  const name = wordsIn(language)(followed ? 'answers.yes' : 'answers.no');
  const answer = page.getByRole('radiogroup', { name: label }).getByRole('radio', { name });
  await readyToTap(answer);
  await answer.click();
}

/** From any tab to the Region form with Ontario chosen, and not yet saved. */
export async function pickOntario(page) {
  await openTab(page, 'Settings');
  await tap(page, t('region.short'));
  await choose(page, /^Canada/);
  await choose(page, 'Ontario');
}

/** The colorectal check's row, under its name in any jurisdiction. */
export const COLORECTAL = /^(Colorectal|Bowel)\sscreening/;
