import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import {
  catchLinks,
  control,
  doubleTap,
  drawn,
  inOneInstant,
  launch,
  person,
  record,
  savesDone,
  stored,
  tap,
} from './support/app.mjs';
import {
  answerable,
  BACK,
  booked,
  booking,
  catchCalls,
  choose,
  field,
  NEXT,
  offered,
  openStep,
  openTab,
  SAVE,
  t,
  taps,
  title,
  whole,
  WITH_LETTER,
} from './support/screens.mjs';

test.describe('at 360 by 740', () => {
  test.use({ viewport: { width: 360, height: 740 } });

  test('each double tap through the first questions is one step', async ({ page }) => {
    await launch(page);
    await doubleTap(page, control(page, t('common.continue')));
    await expect(title(page)).toHaveText(t('region.title'));
    await expect(page.getByRole('alert')).toHaveCount(0);
    await choose(page, offered('quebec'));
    await tap(page, 'Health region');
    await field(page, 'areas.search').fill('laval');
    await drawn(page);
    await doubleTap(page, control(page, /^Laval/, 'radio'));
    await expect(page.getByRole('radio', { checked: true })).toHaveText([/^Quebec/]);
    await doubleTap(page, control(page, NEXT));
    await field(page, 'questions.age.label').fill('52');
    for (const answer of ['yes', 'yes', 'no', 'no', 'no', 'no']) {
      await doubleTap(page, control(page, NEXT));
      await expect(page.getByRole('alert')).toHaveCount(0);
      await choose(page, whole(`answers.${answer}`));
    }
    await doubleTap(page, control(page, t('questions.finish')));
    await expect(title(page)).toHaveText(t('tabs.MyChecks'));
    expect(await stored(page, 'profile')).toEqual(person());
  });

  test('so is one on No luck, or on Save for a booking or a record', async ({ page }) => {
    await launch(page, { profile: person({ age: 38 }) });
    await tap(page, t('check.cervix'));
    await openStep(page);
    await doubleTap(page, control(page, t('step.outcomes.noLuck')));
    await expect(title(page)).toHaveText('Your CLSC');
    await doubleTap(page, control(page, t('step.outcomes.noneHelped')));
    await expect(title(page)).toContainText('(GAP)');

    await tap(page, whole('step.outcomes.booked'));
    await field(page, 'booking.day').fill('2027-03-18');
    await doubleTap(page, control(page, SAVE));
    await expect(title(page)).toHaveText(t('booking.yours'));

    await tap(page, BACK);
    await tap(page, t('record.add'));
    for (const name of ['2024', /^Pap/, whole('record.results.normal.label')]) {
      await choose(page, name);
    }
    await doubleTap(page, control(page, SAVE));
    await expect(title(page)).toHaveText(t('check.cervix'));
    expect(await stored(page)).toMatchObject({
      profile: person({ age: 38 }),
      records: [{ doneOn: '2024' }],
      choices: { exceptions: [] },
      searches: [
        { checkId: 'cervix', tried: [{ route: 'quebec/clic-sante' }, { route: 'quebec/clsc' }] },
      ],
      appointments: [booking('cervix', '2027-03-18')],
    });
  });

  test('a tap elsewhere is never lost, however soon it follows', async ({ page }) => {
    await launch(page, { profile: person() });
    await openTab(page, 'Settings');
    await inOneInstant(page, async () => {
      await control(page, t('questions.familyCancer.short')).click();
      await control(page, BACK).click();
      await control(page, t('questions.everSmoked.short')).click();
      // Neighbours, one under the other.
      for (const answer of ['yes', 'no', 'yes']) {
        await control(page, whole(`answers.${answer}`), 'radio').click();
        await expect(page.getByRole('radio', { checked: true })).toHaveText(t(`answers.${answer}`));
      }
      await control(page, SAVE).click();
    });
    expect(await stored(page, 'profile')).toMatchObject({ everSmoked: true });
  });

  test('nor is a second tap in one place, after a pause', async ({ page }) => {
    await launch(page, { profile: person() });
    await taps(page, t('check.breast'), t('test.parts.Rule'), BACK, BACK);
    await expect(title(page)).toHaveText(t('tabs.MyChecks'));
  });
});

const STEPS = 70;
const MESSAGE_MS = 8000;

/** The only controls that may change an answer, a record or a booking. */
const CONFIRMING = [
  ...['common.save', 'common.next', 'questions.finish', 'common.undo', 'common.delete'],
  ...['where.confirmException', 'record.return.dropYes', 'record.duplicate.action'],
  'booking.remove',
].map((key) => t(key));

/** These end the walk or change its language, or open a window of the browser's own. */
const AVOIDED = ['Français', 'Print', t('settings.deleteYes'), t('backup.restore.choose')];

/** In the page: the control that a number from 0 to 1 stands for. Leaving and saving weigh more. */
function controlAt({ share, avoided }) {
  const within = document.querySelector('[role=dialog]') ?? document;
  const all = [
    ...within.querySelectorAll('button:enabled, [role=radio], [role=checkbox], [role=tab]'),
  ];
  const weighted = all
    .filter(
      (it) => it.checkVisibility({ visibilityProperty: true }) && !avoided.includes(it.textContent),
    )
    .flatMap((it) => Array(/^(Back|Save|Next|Close)$/.test(it.textContent) ? 3 : 1).fill(it));
  return weighted[Math.floor(share * weighted.length)];
}

/** In the page: which screen and dialog are showing, and what is chosen or open on them. */
const view = () =>
  [...document.querySelectorAll('h1, [role=dialog], [aria-checked=true], [aria-expanded=true]')]
    .filter((it) => it.checkVisibility({ visibilityProperty: true }))
    .map((it) => it.ariaLabel ?? it.textContent);

const precious = ({ profile, records, appointments, choices: { exceptions } }) => ({
  profile,
  records,
  exceptions,
  appointments,
});

for (const [seed, width, height] of [
  [1, 320, 568],
  [2, 360, 740],
  [3, 390, 844],
  [4, 768, 1024],
]) {
  test.describe(`at ${width} by ${height}`, () => {
    test.use({ viewport: { width, height } });

    test('a random walk of double taps changes only what it confirms', async ({ page }) => {
      test.slow();
      const errors = [];
      page.on('pageerror', (error) => errors.push(error));
      await catchLinks(page);
      await catchCalls(page);
      await launch(page, {
        profile: person({ age: 60, everSmoked: true, familyCancer: 'yes' }),
        records: [
          record('cervix', 'pap', '2019'),
          record('colorectal', 'fit', '2026-05', { result: 'abnormal' }),
        ],
        ...WITH_LETTER,
        ...booked('breast', '2027-03-18'),
      });
      async function settled() {
        await savesDone(page);
        await title(page).waitFor({ state: 'attached' });
        // Else the machine's speed would decide whether a message is gone, or a Yes enabled.
        await page.clock.fastForward(MESSAGE_MS);
        await answerable(page);
        await drawn(page);
        return { data: await stored(page), view: await page.evaluate(view) };
      }
      const shares = fc.noBias(fc.integer({ min: 0, max: 999 })).map((it) => it / 1000);
      const walk = fc.sample(fc.tuple(shares, shares), { seed, numRuns: STEPS });
      const seen = new Set();
      let before = await settled();

      for (const [index, [share, across]] of walk.entries()) {
        // The walk sets the time of each tap itself, and so never waits.
        await page.evaluate((value) => {
          Object.defineProperty(MouseEvent.prototype, 'timeStamp', { configurable: true, value });
        }, index * 1000);
        const target = await page.evaluateHandle(controlAt, { share, avoided: AVOIDED });
        const { name, x, y, picksArea } = await target.evaluate((it, part) => {
          it.scrollIntoView({ block: 'nearest' });
          const { left, top, width, height } = it.getBoundingClientRect();
          return {
            name: it.textContent,
            x: left + 12 + (width - 24) * part,
            y: top + height / 2,
            picksArea: Boolean(it.closest('[role=radiogroup][aria-label="Health region"]')),
          };
        }, across);
        const last = `step ${index}, "${name}" on "${before.view[0]}"`;

        await page.mouse.click(x, y);
        const after = await settled();
        if (!CONFIRMING.includes(name) && !picksArea) {
          expect(precious(after.data), last).toEqual(precious(before.data));
        }
        await page.mouse.click(x + 4, y - 4);
        before = await settled();
        expect(before, `the second tap of ${last}`).toEqual(after);
        seen.add(after.view[0]);
      }
      expect(errors).toEqual([]);
      expect(seen.size).toBeGreaterThan(10);
    });
  });
}
