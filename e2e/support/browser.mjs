import { execSync } from 'node:child_process';

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    execSync('command -v chromium || { echo "Install Chromium, or set CHROMIUM." >&2; exit 1; }')
      .toString()
      .trim(),
  // No name resolves, so that not even a mistake in a test can leave this machine.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-CA',
  timezoneId: 'America/Toronto',
  serviceWorkers: 'block',
};
