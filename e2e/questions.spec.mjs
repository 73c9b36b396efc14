import { expect, test } from '@playwright/test';
import { control, launch, person, record, shown, stored, tap } from './support/app.mjs';
import {
  BACK,
  card,
  choose,
  field,
  MAN,
  openTab,
  SAVE,
  screenText,
  smoker,
  t,
  taps,
  title,
  UNDO,
  whole,
} from './support/screens.mjs';

const NORMAL = whole('record.results.normal.label');
const abnormal = (...what) => record(...what, { result: 'abnormal' });
const open = (page, checkId) => tap(page, RegExp(`^${t(`check.${checkId}`)}`));
const healthy = (answers) => person({ health: [], ...answers });

test('after a Skip, the health question is still offered, and "up to date" waits for it', async ({
  page,
}) => {
  const records = [record('cervix', 'hpv', '2026-03')];
  await launch(page, { profile: person({ age: 30 }), records });
  await taps(page, t('details.card'), t('details.skip'));
  await expect(title(page)).toHaveText(t('tabs.MyChecks'));
  expect(await screenText(page)).not.toContain(t('checks.standing.upToDate'));
  await taps(page, t('details.card'), t('questions.finish'));
  await expect(shown(page, t('details.health.unanswered'))).toBeInViewport();
  await tap(page, t('details.none'), 'checkbox');
  await tap(page, t('questions.finish'));
  await expect(shown(page, t('checks.standing.upToDate'))).toBeVisible();
});

test('naming a new cancer asks its details, and reopens only its own assessment', async ({
  page,
}) => {
  const profile = healthy({
    familyCancer: 'yes',
    relativesHad: ['colorectal'],
    relativeDetails: { colorectal: { count: 1, youngestAge: 70, unusual: false } },
    assessed: { colorectal: 'routine', breast: 'routine' },
  });
  await launch(page, { profile });
  await openTab(page, 'Settings');
  await tap(page, t('details.relativesHad.short'));
  await tap(page, t('cancers.breast.name'), 'checkbox');
  await tap(page, SAVE);
  await choose(page, t('details.relatives.counts.2'));
  await tap(page, t('details.relatives.ageUnknown'), 'checkbox');
  await choose(page, whole('answers.yes'));
  await tap(page, SAVE);
  await expect(shown(page, t('details.relatives.noAge_other'))).toBeVisible();
  const { assessed, relativeDetails } = await stored(page, 'profile');
  expect(assessed).toEqual({ colorectal: 'routine' });
  expect(relativeDetails.breast).toEqual({ count: 2, youngestAge: null, unusual: true });
});

test('45 years of smoking are asked again once the age is corrected to 42', async ({ page }) => {
  await launch(page, { profile: healthy({ age: 62, ...smoker(45) }) });
  await openTab(page, 'Settings');
  await tap(page, RegExp(`^${t('questions.age.short')}`));
  await field(page, 'questions.age.label').fill('42');
  await tap(page, SAVE);
  await tap(page, t('people.ageDoubt.correct'));
  await expect(control(page, RegExp(`^${t('details.smoking.short')}`))).toContainText(
    t('details.notAnswered'),
  );
});

test('"Never" and "Another year" are never both selected', async ({ page }) => {
  await launch(page, { profile: healthy() });
  await tap(page, t('details.card'));
  const chosen = page.getByRole('radio', { checked: true });
  for (const key of ['details.lastTest.never', 'record.otherYear', 'details.lastTest.never']) {
    await choose(page, t(key));
    await expect(chosen).toHaveText([t(key)]);
  }
});

test('an awaited result is completed from its check, with a return date that can be dropped', async ({
  page,
}) => {
  await launch(page, { profile: healthy() });
  await open(page, 'breast');
  await tap(page, t('record.add'));
  await choose(page, t('record.today'));
  await choose(page, t('record.results.pending.label'));
  await taps(page, SAVE, t('record.addResult'));
  await choose(page, NORMAL);
  await tap(page, t('record.return.add'));
  await choose(page, t('record.return.inMonths', { months: 6 }));
  await tap(page, SAVE);
  await expect(shown(page, /Told to come back on July\s6, 2027/)).toBeVisible();
  await taps(page, t('record.return.drop'), t('record.return.dropYes'));
  await expect(shown(page, /January\s6, 2029/)).toBeVisible();
  await tap(page, UNDO);
  await expect(shown(page, /Told to come back on July\s6, 2027/)).toBeVisible();
  expect(await stored(page, 'records')).toMatchObject([
    { result: 'normal', returnOn: '2027-07-06' },
  ]);
});

test('a colonoscopy in "2026" is put after a positive stool test of March, and asked once', async ({
  page,
}) => {
  await launch(page, { profile: healthy(), records: [abnormal('colorectal', 'fit', '2026-03')] });
  await open(page, 'colorectal');
  await tap(page, t('record.add'));
  for (const name of ['2026', /^Colonoscopy/, NORMAL]) await choose(page, name);
  await tap(page, t('record.return.add'));
  await choose(page, t('record.return.inYears_other', { count: 5 }));
  await tap(page, SAVE);
  await expect(shown(page, t('record.order.title'))).toBeVisible();
  await choose(page, /^Stool test.*March/);
  await tap(page, t('common.continue'));
  await expect(shown(page, /Told to come back in 2031/)).toBeVisible();

  await taps(page, t('test.parts.History'), /Colonoscopy/);
  await field(page, 'record.note').fill('At the Cité');
  await tap(page, SAVE);
  await expect(title(page)).toHaveText(t('record.history'));
  expect((await stored(page, 'records'))[1]).toMatchObject({
    doneOn: '2026-03',
    returnOn: '2031',
    note: 'At the Cité',
  });
});

test('two abnormal results return to routine together, can be undone, and cannot be declined', async ({
  page,
}) => {
  const records = [abnormal('cervix', 'hpv', '2025-03'), abnormal('cervix', 'hpv', '2026-04')];
  await launch(page, { profile: healthy(), records });
  await open(page, 'cervix');
  await expect(control(page, t('verdict.tell'))).toBeVisible();
  expect(await screenText(page)).not.toContain(t('checks.decline.action'));
  await tap(page, t('verdict.tell'));
  await choose(page, t('verdict.answers.routine'));
  await tap(page, SAVE);
  await expect(shown(page, t('chips.covered'))).toBeVisible();
  await tap(page, UNDO);
  await expect(shown(page, t('chips.follow_up'))).toBeVisible();
  expect(await stored(page, 'records')).toEqual(records);

  await tap(page, t('verdict.tell'));
  await choose(page, t('verdict.answers.date'));
  await choose(page, t('record.return.inYears_one', { count: 1 }));
  await tap(page, SAVE);
  await expect(shown(page, 'Follow-up due in January 2028')).toBeVisible();
  await tap(page, BACK);
  await expect(card(page, 'cervix')).toContainText('January 2028');
});

test('a check that was only folded away is not called a decision', async ({ page }) => {
  await launch(page, {
    profile: healthy({ ...MAN, age: 60 }),
    choices: { declined: { prostate: null } },
  });
  await card(page, 'prostate').waitFor();
  expect(await screenText(page)).not.toMatch(/decided/i);
  await open(page, 'prostate');
  await expect(shown(page, t('checks.decline.undated'))).toBeVisible();
  await tap(page, t('checks.decline.action'));
  await expect(card(page, 'prostate')).toContainText(t('chips.declined'));
});

test.describe('coming back', () => {
  const seenOn = async (page) => (await stored(page, 'choices')).seenOn;
  const profile = healthy({ age: 49, ageAnsweredOn: '2025-12-01' });

  test('after five months, the day is noted and nothing is asked', async ({ page }) => {
    await launch(page, { profile, choices: { seenOn: '2026-08-01' } });
    await expect.poll(() => seenOn(page)).toBe('2027-01-06');
    expect(await screenText(page)).not.toContain(t('welcomeBack.title'));
  });

  test('after a year, one card says what changed, and stays until it is answered', async ({
    page,
  }) => {
    await launch(page, { profile, choices: { seenOn: '2025-12-01' } });
    await expect(shown(page, t('welcomeBack.age', { age: 50 }))).toBeInViewport();
    await expect(shown(page, /^Now due: Breast screening, Colorectal/)).toBeInViewport();
    await page.reload();
    await taps(page, whole('answers.yes'), t('welcomeBack.doctor'));
    await choose(page, whole('answers.yes'));
    await taps(page, SAVE, whole('common.done'));
    await expect(page.getByText(t('welcomeBack.title'))).toHaveCount(0);
    expect(await seenOn(page)).toBe('2027-01-06');
    expect((await stored(page, 'profile')).hasFamilyDoctor).toBe(true);
  });
});
