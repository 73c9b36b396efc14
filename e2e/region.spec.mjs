import { expect, test } from '@playwright/test';
import {
  ABROAD,
  answerQuestions,
  control,
  drawn,
  launch,
  person,
  shown,
  stored,
  tap,
} from './support/app.mjs';
import {
  card,
  choose,
  field,
  NEXT,
  offered,
  openTab,
  pickArea,
  SAVE,
  t,
  taps,
  title,
  whole,
} from './support/screens.mjs';

const CLOSE = whole('common.close');
const ELSEWHERE = /^Elsewhere/;
const chosen = (page) => page.getByRole('radio', { checked: true });
const listed = (page) => page.getByRole('dialog').getByRole('radio');

async function toRegion(page, data) {
  await launch(page, data);
  await tap(page, t('common.continue'));
}

async function editRegion(page, answers) {
  await launch(page, { profile: person(answers) });
  await openTab(page, 'Settings');
  await tap(page, /^Region/);
}

async function search(page, typed) {
  await page.getByRole('dialog').getByRole('textbox').fill(typed);
  await drawn(page);
}

async function finish(page) {
  await tap(page, NEXT);
  await answerQuestions(page, '47', Array(6).fill('no'));
  await expect(title(page)).toHaveText(t('tabs.MyChecks'));
  return stored(page, 'profile');
}

test.describe('on a phone in US English', () => {
  test.use({ locale: 'en-US' });

  test('Elsewhere asks the country, then offers Ontario', async ({ page }) => {
    await toRegion(page);
    await choose(page, ELSEWHERE);
    await choose(page, /^Canada/);
    await expect(control(page, t('region.part'), 'heading')).toBeInViewport();
    await choose(page, /^Ontario/);
    await expect(chosen(page)).toHaveText([/^Canada/, "Ontario's guidance"]);
    expect(await finish(page)).toMatchObject({ jurisdiction: 'ca-on', countryCode: 'CA' });
    await expect(card(page, 'colorectal')).toContainText(t('chips.due'));
  });

  test("Elsewhere never goes on with the phone's country", async ({ page }) => {
    await toRegion(page);
    await choose(page, ELSEWHERE);
    await taps(page, CLOSE, NEXT);
    await expect(page.getByRole('alert')).toHaveText(t('problems.noCountry'));
    await expect(control(page, t('region.country'))).toContainText(t('region.notChosen'));
  });

  test('a city sets the country and the province', async ({ page }) => {
    await toRegion(page);
    await choose(page, ELSEWHERE);
    await search(page, 'toronto');
    await expect(listed(page)).toHaveText([/^Ontario.*Toronto · Canada$/]);
    await choose(page, /^Ontario/);
    expect(await finish(page)).toMatchObject({ jurisdiction: 'ca-on', countryCode: 'CA' });
  });

  test('WHO gives the international guidance, and still asks the country', async ({ page }) => {
    await toRegion(page);
    await choose(page, ELSEWHERE);
    await search(page, 'WHO');
    await choose(page, /^International guidance/);
    await expect(field(page, 'picker.searchCountries')).toHaveValue('');
    await choose(page, /^Australia/);
    await expect(chosen(page)).toHaveText([/^Australia/, /^International guidance/]);
    expect(await finish(page)).toMatchObject({ jurisdiction: 'international', countryCode: 'AU' });
  });

  test('"Not sure" of the health region shows as an answer', async ({ page }) => {
    await toRegion(page);
    await choose(page, offered('quebec'));
    await tap(page, /^Health region/);
    await pickArea(page, '', t('areas.notSure'));
    await expect(control(page, /^Health region/)).toContainText(t('areas.notSure'));
    await tap(page, /^Health region/);
    await expect(control(page, t('areas.notSure'), 'radio')).toBeChecked();
    await tap(page, CLOSE);
    expect(await finish(page)).toMatchObject({ jurisdiction: 'quebec', area: null });
  });
});

test.describe('Settings', () => {
  test('Elsewhere asks the country, and preselects its guidance', async ({ page }) => {
    await editRegion(page, ABROAD);
    await choose(page, ELSEWHERE);
    await taps(page, CLOSE, SAVE);
    await expect(page.getByRole('alert')).toHaveText(t('problems.noCountry'));
    await tap(page, t('region.country'));
    await search(page, 'UK');
    await choose(page, /^United Kingdom/);
    await choose(page, /^Wales/);
    await tap(page, SAVE);
    await expect(control(page, /^Region/)).toContainText('Wales');
    expect(await stored(page, 'profile')).toMatchObject({ countryCode: 'GB' });
  });

  test('Elsewhere, then Quebec, keeps the health region', async ({ page }) => {
    await editRegion(page);
    await choose(page, ELSEWHERE);
    await page.keyboard.press('Escape');
    await choose(page, offered('quebec'));
    await expect(control(page, /^Health region/)).toContainText('Laval');
    await tap(page, SAVE);
    await expect(control(page, /^Region/)).toContainText('Quebec · Laval');
  });

  test('names the country of someone with the international guidance', async ({ page }) => {
    await launch(page, { profile: person(ABROAD) });
    await openTab(page, 'Settings');
    await expect(control(page, /^Region/)).toContainText('Kenya · International guidance');
    await tap(page, /^Region/);
    await expect(chosen(page)).toHaveText([/^Kenya/]);
  });
});

test('the sources of other places are found by their other names', async ({ page }) => {
  await launch(page, { profile: person() });
  await openTab(page, 'Sources');
  await tap(page, t('sources.others'));
  for (const [typed, ...found] of [
    ['Toronto', 'Ontario'],
    ['BC', 'British Columbia'],
    ['PEI', 'Prince Edward Island'],
    ['USA', 'United States'],
    ['UK', 'England', 'Northern Ireland', 'Scotland', 'Wales', 'International guidance'],
    ['Kosovo', 'International guidance'],
    ['WHO', 'International guidance'],
  ]) {
    await search(page, typed);
    await expect(listed(page)).toHaveText(found);
  }
  await choose(page, 'International guidance');
  await expect(shown(page, 'World Health Organization')).toBeVisible();
});
