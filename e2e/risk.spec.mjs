import { expect, test } from '@playwright/test';
import {
  answerQuestions,
  contentOf,
  control,
  drawn,
  launch,
  readyToTap,
  shown,
  stored,
  tap,
  wordsIn,
} from './support/app.mjs';
import {
  card,
  choose,
  field,
  offered,
  screenText,
  tickDiagnosis,
  title,
  whole,
} from './support/screens.mjs';

for (const language of ['en', 'fr']) {
  test.describe(`a new user in Montréal, in ${language}`, () => {
    test.use({ locale: `${language}-CA` });
    const t = wordsIn(language);
    const pick = (page, key) => choose(page, whole(key, t));
    const tick = (page, key) => tap(page, t(key), 'checkbox');
    const next = (page) => tap(page, whole('common.next', t));
    const save = (page) => tap(page, whole('common.save', t));

    /** From Welcome to the health checklist. The answers are to the six questions after the age. */
    async function start(page, age, answers) {
      await launch(page);
      await tap(page, t('common.continue'));
      await choose(page, offered('quebec', language));
      await tap(page, contentOf('quebec', 'areas').label[language]);
      await field(page, 'areas.search', t).fill('H2X');
      await drawn(page);
      await choose(page, /^Montréal/);
      await next(page);
      await answerQuestions(page, age, answers, t);
      await tap(page, t('details.card'));
      await expect(title(page)).toHaveText(t('details.health.title'));
    }

    /** Says that they never had each test that is still asked about. */
    async function neverTested(page, checkIds) {
      for (const checkId of checkIds) {
        await expect(shown(page, t(`check.${checkId}`))).toBeVisible();
        await pick(page, 'details.lastTest.never');
        await (checkId === checkIds.at(-1) ? tap(page, t('questions.finish')) : next(page));
      }
    }

    /** Each check's row says these things, within the first two screens of My checks. */
    async function expectRows(page, rows) {
      await expect(title(page)).toHaveText(t('tabs.MyChecks'));
      expect(await screenText(page)).not.toContain(t('checks.standing.upToDate'));
      const top = (await title(page).boundingBox()).y;
      for (const [checkId, keys] of Object.entries(rows)) {
        const row = control(page, RegExp(`^(?=.*${t(`check.${checkId}`)}).*${t(keys[0])}`));
        for (const key of keys) await expect(row).toContainText(t(key).replace(/\.$/, ''));
        const { y, height } = await row.boundingBox();
        expect(y + height - top).toBeLessThan(2 * (page.viewportSize().height - 80));
      }
    }

    test('44, with a kidney transplant and a father diagnosed at 48', async ({ page }) => {
      await start(page, '44', ['yes', 'yes', 'no', 'no', 'yes', 'no']);
      await tick(page, 'details.health.facts.weak_immunity.short');
      await next(page);
      await tick(page, 'cancers.colorectal.name');
      await next(page);
      await pick(page, 'details.relatives.counts.1');
      await field(page, 'details.relatives.age', t).fill('48');
      await next(page);
      await choose(page, '2025');
      await choose(page, /^(HPV|Test VPH|Test de dépistage du VPH)/);
      await pick(page, 'record.results.normal.label');
      await next(page);
      await neverTested(page, ['blood_pressure']);
      await expectRows(page, {
        colorectal: ['chips.assess', 'why.risk.family'],
        cervix: ['chips.covered'],
      });
      // Three years, where routine screening would say five.
      await expect(card(page, 'cervix', t)).toContainText('2028');

      await tap(page, RegExp(`^${t('check.colorectal')}`));
      await tap(page, t('verdict.tell'));
      await pick(page, 'verdict.answers.followed');
      await save(page);
      await tap(page, whole('common.back', t));
      await expectRows(page, { colorectal: ['chips.followed'] });
      await tap(page, t('tabs.Settings'), 'tab');
      const settings = await screenText(page);
      expect(settings).toContain(t('details.health.facts.weak_immunity.short'));
      expect(settings).toContain(t('details.relatives.atAge_one', { age: 48 }));
      await tap(page, t('verdict.short.followed'));
      await expect(control(page, t('verdict.answers.followed'), 'radio')).toBeChecked();
    });

    test('68, with treated diabetes and blood pressure, who refuses a PSA test', async ({
      page,
    }) => {
      await start(page, '68', ['no', 'no', 'yes', 'no', 'no', 'yes']);
      await tickDiagnosis(page, 'blood_pressure', true, language);
      await tickDiagnosis(page, 'diabetes', true, language);
      await next(page);
      await pick(page, 'answers.male');
      await next(page);
      await neverTested(page, ['colorectal', 'aneurysm']);
      await tap(page, RegExp(`^${t('check.prostate')}`));
      await tap(page, t('checks.decline.action'));
      await expectRows(page, {
        colorectal: ['chips.due'],
        blood_pressure: ['chips.followed'],
        diabetes: ['chips.followed'],
        cholesterol: ['chips.followed'],
        prostate: ['chips.declined'],
      });
      expect((await stored(page, 'choices')).declined).toEqual({ prostate: '2027-01-06' });
      await tap(page, RegExp(`^${t('check.prostate')}`));
      await tap(page, t('checks.decline.putBack'));
      await expect(shown(page, t('checks.decline.isBack'))).toBeVisible();
      expect((await stored(page, 'choices')).declined).toEqual({});
    });

    test('57, with 30 pack-years, who cut down', async ({ page }) => {
      await start(page, '57', ['no', 'no', 'yes', 'yes', 'no', 'no']);
      await tick(page, 'details.none');
      await next(page);
      await field(page, 'details.smoking.years', t).fill('36');
      await tick(page, 'details.smoking.cutDown');
      await field(page, 'details.smoking.heavyYears', t).fill('28');
      for (const [group, amount] of [
        ['heavyAmount', 'one'],
        ['lightAmount', 'quarter'],
      ]) {
        const chip = page
          .getByRole('radiogroup', { name: t(`details.smoking.${group}`) })
          .getByRole('radio', { name: whole(`details.smoking.amounts.${amount}`, t) });
        await readyToTap(chip);
        await chip.click();
      }
      await expect(shown(page, t('details.smoking.average', { perDay: 17 }))).toBeVisible();
      await pick(page, 'details.smoking.stillSmoke');
      await next(page);
      await neverTested(page, ['colorectal', 'blood_pressure']);
      await expectRows(page, { lung: ['chips.assess', 'why.askIfYouQualify'] });
      await tap(page, t('tabs.Settings'), 'tab');
      await expect(control(page, t('details.health.short'))).toContainText(/poumon|lung/);
      await tap(page, t('details.health.short'));
      await expect(control(page, t('details.none'), 'checkbox')).toBeChecked();
    });
  });
}
