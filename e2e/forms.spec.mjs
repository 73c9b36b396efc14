import { expect, test } from '@playwright/test';
import { control, drawn, launch, person, record, tap } from './support/app.mjs';
import { BACK, choose, openStep, openTab, SAVE, t, title, whole } from './support/screens.mjs';

test.use({ viewport: { width: 360, height: 480 } });

const onCheck = (page) => tap(page, t('check.breast'));
const onStep = (page) => tap(page, t('check.cervix')).then(() => openStep(page));
const onSettings = (page) => openTab(page, 'Settings');

/** Each form, with the way to its screen and the control that opens it. */
const FORMS = {
  Record: [onCheck, t('record.add')],
  Booking: [onStep, whole('step.outcomes.booked')],
  Details: [() => undefined, t('details.card')],
  EditAnswer: [onSettings, t('questions.hasFamilyDoctor.short')],
  EditRegion: [onSettings, t('region.short')],
};

/** In the page: where a screen is scrolled to, and how large its page is. */
function layoutOf(heading) {
  let page = heading;
  while (getComputedStyle(page).overflowY !== 'auto') page = page.parentElement;
  const { scrollTop, scrollHeight, clientHeight, clientWidth } = page;
  return { scrollTop, scrollHeight, clientHeight, clientWidth };
}

/** Scrolls a little, and opens a form from there. Gives the screen's heading and its layout. */
async function openForm(page, [goToScreen, opener]) {
  await launch(page, { profile: person(), records: [record('breast', 'mammogram', '2020')] });
  await goToScreen(page);
  await control(page, opener).waitFor();
  await drawn(page);
  const heading = await title(page).elementHandle();
  await heading.evaluate((it) => it.parentElement.nextElementSibling.scrollIntoView());
  const layout = await heading.evaluate(layoutOf);
  expect(layout.scrollTop).toBeGreaterThan(0);
  // All that the screen has, its bars included.
  const beneath = await page.evaluateHandle(() => [
    ...document.querySelectorAll('[dir=auto], [tabindex], svg'),
  ]);
  // A real click would scroll to the control first.
  await control(page, opener).dispatchEvent('click');
  await expect(title(page)).not.toHaveText(await heading.textContent());
  await drawn(page);
  return { heading, layout, beneath };
}

for (const [name, form] of Object.entries(FORMS)) {
  test(`${name} opens over its screen, which keeps its place and is out of reach`, async ({
    page,
  }) => {
    const { heading, layout, beneath } = await openForm(page, form);
    expect(await heading.evaluate(layoutOf)).toEqual(layout);
    const seen = await beneath.evaluate((all) =>
      all.filter((it) => it.checkVisibility({ visibilityProperty: true })),
    );
    expect(seen).toHaveLength(0);

    const stops = await page.locator('[tabindex]:visible, input:visible, textarea:visible').count();
    // Twice round, since a date field is several stops.
    for (let presses = 0; presses < 2 * stops + 2; presses++) {
      await page.keyboard.press('Tab');
      expect(await beneath.evaluate((all) => all.includes(document.activeElement))).toBe(false);
    }

    await tap(page, BACK);
    await expect(title(page)).toHaveText(await heading.textContent());
    await drawn(page);
    expect(await heading.evaluate(layoutOf)).toEqual(layout);
  });
}

test('a save shows on the screen beneath, which is still where it was', async ({ page }) => {
  const { heading, layout } = await openForm(page, FORMS.EditAnswer);
  await choose(page, whole('answers.yes'));
  await tap(page, SAVE);
  await expect(control(page, FORMS.EditAnswer[1])).toContainText(t('answers.yes'));
  await drawn(page);
  expect(await heading.evaluate(layoutOf)).toMatchObject({ scrollTop: layout.scrollTop });
});
