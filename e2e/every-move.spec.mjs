import { readdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { contentOf, control, launch, NOW, person, seed, tap } from './support/app.mjs';
import { openWithStorage } from './support/blankPage.mjs';
import { BUILDS } from './support/builds.mjs';
import {
  card,
  COLORECTAL,
  EVERY_CHECK,
  livingIn,
  screenText,
  smoker,
  t,
} from './support/screens.mjs';

const DATA = 'src/shared/content/data';
const JURISDICTIONS = readdirSync(`${DATA}/jurisdictions`);
const CHECKS = readdirSync(`${DATA}/checks`).map((file) => file.replace('.json', ''));

/** A closed walk that steps from each stop to each other stop exactly once. */
function circuit([first, ...others]) {
  if (others.length === 0) return [first];
  const thereAndBack = others.slice(1).flatMap((other) => [other, first]);
  return [first, ...thereAndBack, ...circuit(others), first];
}

const WINDOWS = {
  'My checks': (page) => control(page, t('record.allHistory')).waitFor(),
  async 'a check'(page) {
    await tap(page, COLORECTAL);
    await control(page, t('where.title'), 'heading').waitFor();
  },
};

test(
  'after a move from any jurisdiction to any other, open windows say what a fresh start does',
  BUILDS,
  async ({ page: saver, context }) => {
    test.setTimeout(600_000);
    await seed(saver, {
      profile: person({ ...EVERY_CHECK, ...smoker(40) }),
      settings: { keepAdviceClosed: true },
    });
    await openWithStorage(saver);
    async function moveTo(jurisdiction) {
      const saved = await saver.evaluate(
        ([place, now]) => app.storage.save(app.forPerson('first', app.editProfile(place, now))),
        [livingIn(jurisdiction), NOW.toISOString()],
      );
      expect(saved).toBe(true);
    }

    const errors = [];
    context.on('weberror', (failure) => errors.push(failure.error()));
    const windows = [];
    for (const [name, open] of Object.entries(WINDOWS)) {
      const page = await context.newPage();
      await launch(page);
      windows.push({ name, open, page, fresh: {} });
    }
    const [list, check] = windows;
    const inEachWindow = (work) => Promise.all(windows.map(work));
    for (const id of CHECKS) await expect(card(list.page, id)).toBeVisible();

    const [start, ...stops] = circuit(JURISDICTIONS);
    for (const id of JURISDICTIONS.toReversed()) {
      await moveTo(id);
      await inEachWindow(async ({ open, page, fresh }) => {
        await page.reload();
        await open(page);
        fresh[id] = await screenText(page);
      });
      expect(list.fresh[id]).toContain(contentOf(id, 'jurisdiction').guidanceName.en);
    }
    // So a window that stayed as it was cannot pass.
    expect(new Set(Object.values(check.fresh)).size).toBe(JURISDICTIONS.length);

    const moves = new Set();
    let from = start;
    for (const to of stops) {
      await moveTo(to);
      await inEachWindow(({ name, page, fresh }) =>
        expect(page.locator('body'), `${name}, from ${from} to ${to}`).toHaveText(fresh[to], {
          useInnerText: true,
        }),
      );
      moves.add(`${from} ${to}`);
      from = to;
    }
    expect(moves.size).toBe(JURISDICTIONS.length * (JURISDICTIONS.length - 1));
    expect(errors).toEqual([]);
  },
);
