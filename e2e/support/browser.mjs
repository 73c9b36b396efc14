import { execSync } from 'node:child_process';

const DISABLED_FEATURES = [
  // Each new profile would spend a second of CPU on its address bar, beside what is being timed.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, of which these bear on a page served from loopback.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    execSync('command -v chromium || { echo "Install Chromium, or set CHROMIUM." >&2; exit 1; }')
      .toString()
      .trim(),
  args: [
    // No name resolves, so that not even a mistake in a test can leave this machine.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    `--disable-features=${DISABLED_FEATURES}`,
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-CA',
  timezoneId: 'America/Toronto',
  serviceWorkers: 'block',
};
