// Takes the README's pictures from a fresh production build.
import { chromium } from '@playwright/test';
import { launch, person, record, tap } from './support/app.mjs';
import { launchOptions, PHONE } from './support/browser.mjs';
import { serveBuild } from './support/builds.mjs';

const data = { profile: person(), records: [record('cervix', 'hpv', '2025-06-12')] };

const { url, close } = await serveBuild('screenshots');
const browser = await chromium.launch(launchOptions);
for (const [name, options, taps] of [
  ['my-checks', {}, []],
  ['where-to-go', {}, ['Breast screening']],
  ['read-aloud', { locale: 'fr-CA' }, ['cancer du sein', 'Lire à voix haute']],
  ['booking-dark', { locale: 'fr-CA', colorScheme: 'dark' }, ['cancer colorectal']],
]) {
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5, ...options });
  await launch(page, data, { url });
  for (const label of taps) await tap(page, label);
  await page.waitForLoadState('networkidle');
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}
await browser.close();
close();
