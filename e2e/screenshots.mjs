// Takes the README's pictures from a fresh production build.
import { chromium } from '@playwright/test';
import { drawn, launch, person, record, tap } from './support/app.mjs';
import { launchOptions, PHONE } from './support/browser.mjs';
import { serveBuild } from './support/builds.mjs';

const hpv = record('cervix', 'hpv', '2025-06');
const bloodPressure = record('blood_pressure', 'bp', '2026-11');
const twoDue = {
  profile: person({ health: [] }),
  records: [hpv, bloodPressure],
  choices: { lastTests: { breast: 'never', colorectal: 'never' } },
};
const allDone = {
  profile: person({ health: [] }),
  records: [
    hpv,
    bloodPressure,
    record('breast', 'mammogram', '2026-05'),
    record('colorectal', 'fit', '2027-01-04'),
  ],
};
const french = { locale: 'fr-CA' };

const { url, close } = await serveBuild('screenshots');
const browser = await chromium.launch(launchOptions);
for (const [name, data, options, taps] of [
  ['my-checks', twoDue, {}, []],
  ['where-to-go', twoDue, {}, ['Breast screening']],
  ['read-aloud', twoDue, french, ['cancer du sein', 'Lire à voix haute']],
  ['up-to-date-dark', allDone, { ...french, colorScheme: 'dark' }, []],
]) {
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5, ...options });
  await launch(page, data, { url });
  for (const label of taps) await tap(page, label);
  await page.waitForLoadState('networkidle');
  await drawn(page);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}
await browser.close();
close();
