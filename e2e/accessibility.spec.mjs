import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import readability from 'text-readability';
import { launch, person, shown } from './support/app.mjs';
import { take, tour } from './support/tour.mjs';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Screens that the tour does not reach, each with what is stored and what it then shows. */
const OTHER_SCREENS = [
  ['Empty state', { profile: person({ age: 17, familyCancer: 'yes' }) }],
  ['Damaged data', { profile: person(), records: '[' }],
  ['Cannot open', { profile: '{"format":2}' }],
];

/** Runs `inspect` on every screen, and gives what it found as "screen: fault". */
async function onEveryScreen(page, language, inspect) {
  const found = [];
  const look = async (screen) => {
    await page.getByRole('heading').first().waitFor();
    // What is below the fold is drawn once the page is idle.
    await page.evaluate(() => new Promise((idle) => requestIdleCallback(idle)));
    found.push(...(await inspect(page)).map((fault) => `${screen}: ${fault}`));
  };
  await launch(page);
  for (const step of tour(language)) {
    await take(page, step);
    if (step.screen) await look(step.screen);
  }
  for (const [screen, data] of OTHER_SCREENS) {
    await page.evaluate((parts) => {
      localStorage.clear();
      for (const [part, value] of Object.entries(parts)) {
        localStorage[`checkup-guide/${part}`] = value.age
          ? JSON.stringify({ format: 1, data: value })
          : value;
      }
    }, data);
    await page.reload();
    await look(screen);
  }
  return found;
}

/** Text or a control that sticks out of the window, or out of a box around it. */
function clipped() {
  const leaves = [...document.querySelectorAll('[dir=auto], input, textarea, svg')];
  return leaves.flatMap((leaf) => {
    if (!leaf.checkVisibility()) return [];
    const box = leaf.getBoundingClientRect();
    let cut = leaf.matches('[dir]:not(input)') && leaf.scrollWidth > leaf.clientWidth + 1;
    let scrolls = false;
    for (let outer = leaf.parentElement; outer && !cut; outer = outer.parentElement) {
      const around = outer.getBoundingClientRect();
      if (!around.height) continue;
      scrolls ||= getComputedStyle(outer).overflowY === 'auto';
      cut =
        box.left < around.left - 1 ||
        box.right > around.right + 1 ||
        (!scrolls && box.bottom > around.bottom + 1);
    }
    return cut ? [leaf.textContent || leaf.tagName] : [];
  });
}

function tooSmall() {
  const controls = 'button, input, [role=link], [role=radio], [role=checkbox], [role=tab]';
  return [...document.querySelectorAll(controls)]
    .filter((it) => it.checkVisibility() && Math.min(it.offsetWidth, it.offsetHeight) < 48)
    .map((it) => `under 48 points: ${it.textContent}`);
}

test.describe.configure({ timeout: 240_000 });

for (const language of ['en', 'fr']) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${language}, ${colorScheme}`, () => {
      test.use({ locale: `${language}-CA`, colorScheme });
      test('no screen has an axe violation or a small target', async ({ page }) => {
        const faults = await onEveryScreen(page, language, async () => {
          const { violations } = await new AxeBuilder({ page }).withTags(WCAG).analyze();
          return [
            ...violations.map(({ id, nodes }) => `${id} ${nodes[0].html}`),
            ...(await page.evaluate(tooSmall)),
          ];
        });
        expect(faults).toEqual([]);
      });
    });
  }

  test.describe(`${language}, 320 points wide`, () => {
    test.use({ locale: `${language}-CA`, viewport: { width: 320, height: 640 } });
    test('nothing is clipped with text at 200%', async ({ page }) => {
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      const faults = await onEveryScreen(page, language, () => page.evaluate(clipped));
      await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('font-size', '52px');
      expect(faults).toEqual([]);
    });
  });
}

test('the whole journey works by keyboard, and focus moves to each new heading', async ({
  page,
}) => {
  const tabTo = async (target) => {
    await target.waitFor();
    for (let presses = 0; presses < 80; presses++) {
      if (await target.evaluate((it) => it === document.activeElement))
        return page.keyboard.press('Enter');
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${target}`);
  };
  const title = page.getByRole('heading', { level: 1 });
  await launch(page);
  for (const step of tour('en')) {
    const before = await title.textContent();
    await take(page, step, tabTo);
    if ((await title.textContent()) !== before) await expect(title).toBeFocused();
  }
  await expect(shown(page, 'Not medical advice')).toBeVisible();
});

test('the English reads at about grade 8', async ({ page }) => {
  const sentences = new Set();
  await onEveryScreen(page, 'en', async () => {
    const lines = (await page.locator('body').innerText()).split('\n');
    // Whole sentences only: labels and buttons would flatter the score.
    for (const line of lines) if (/^(?!Bonjour).{30,}[.?]$/.test(line)) sentences.add(line);
    return [];
  });
  const grade = readability.fleschKincaidGrade([...sentences].join(' '));
  console.log(`Flesch-Kincaid grade ${grade} over ${sentences.size} passages`);
  expect(sentences.size).toBeGreaterThan(100);
  expect(grade).toBeLessThanOrEqual(8.5);
});
