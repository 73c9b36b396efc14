import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { serve } from '../bin/serve.mjs';
import { launch, person, shown, stored, tap } from './support/app.mjs';
import { BUILDS } from './support/builds.mjs';
import { BACK, choose, openTab, SAVE, screenText, t, taps, whole } from './support/screens.mjs';

// The manual's recipes, followed with the code that they print, on a copy of the source.

const SOURCE = 'src web tools bin assets package.json tsconfig.json vite.config.mts'.split(' ');

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async copy({}, use) {
    const root = mkdtempSync(path.join(tmpdir(), 'checkup-guide-'));
    const inCopy = (file) => path.join(root, file);
    for (const part of SOURCE) cpSync(part, inCopy(part), { recursive: true });
    symlinkSync(path.resolve('node_modules'), inCopy('node_modules'));
    const write = (file, text) => writeFileSync(inCopy(file), text);
    const edit = (file, change) => write(file, change(readFileSync(inCopy(file), 'utf8')));
    const editJson = (file, change) =>
      edit(file, (text) => {
        const content = JSON.parse(text);
        change(content);
        return JSON.stringify(content);
      });
    await use({ root, write, edit, editJson });
    rmSync(root, { recursive: true });
  },
});

/** The code blocks under a heading. */
function codeIn(page, heading) {
  const sections = readFileSync(`docs/${page}.md`, 'utf8').split(/^## /m);
  const section = sections.find((text) => text.startsWith(heading));
  return [...section.matchAll(/```\w+\n(.*?)```/gs)].map(([, code]) => code);
}

const declare = (copy, fact) =>
  copy.edit('src/shared/stored/profileFacts.ts', (text) =>
    text.replace(/(?<=const PROFILE_FACTS = \{.*?\n)(?=\};)/s, fact),
  );

function samplesOpenedBy(cwd) {
  const script = ['--import', 'tsx', 'src/services/storage/testing/openSamples.ts'];
  return JSON.parse(execFileSync(process.execPath, script, { cwd }));
}

test('after "Changing the format", every old sample opens with the new fact', ({ copy }) => {
  const [step, fact] = codeIn('storage', 'Changing the format');
  copy.write('src/shared/stored/formats/format3.ts', step);
  copy.edit(
    'src/shared/stored/formats/index.ts',
    (text) => `import { toFormat4 } from './format3';\n${text.replace('];', ', toFormat4];')}`,
  );
  declare(copy, fact);

  const expected = samplesOpenedBy('.');
  for (const sample of Object.values(expected)) {
    if (sample.storedAs) sample.storedAs = 4;
    for (const { profile, choices } of sample.people) {
      if (profile) profile.insured = !choices.exceptions.includes('noRamq');
    }
  }
  expect(Object.keys(expected)).toEqual(
    expect.arrayContaining(['format-1.json', '0.2.0.json', 'backup-2.json', 'backup-3.json']),
  );
  expect(samplesOpenedBy(copy.root)).toEqual(expected);
});

test(
  'after "Add a fact about a person", it is asked, stored, used and shown',
  BUILDS,
  async ({ copy, page }) => {
    test.slow();
    const [fact, ...json] = codeIn('content', 'Add a fact about a person');
    const [question, clauses, condition] = json.map((fields) => JSON.parse(`{${fields}}`));
    declare(copy, fact);
    for (const language of ['en', 'fr']) {
      const strings = `src/shared/i18n/strings/${language}`;
      copy.editJson(`${strings}/details.json`, (details) => Object.assign(details, question));
      copy.editJson(`${strings}/rule.json`, (rule) => Object.assign(rule.if, clauses));
    }
    copy.editJson('src/shared/content/data/jurisdictions/ie/rules.json', (rules) => {
      const usual = rules.find(({ checkId }) => checkId === 'breast');
      rules.unshift({
        ...usual,
        id: 'made-up',
        minAge: 40,
        maxAge: usual.minAge - 1,
        ...condition,
      });
    });
    execFileSync('npm', ['run', '--silent', 'build'], { cwd: copy.root });
    const server = await serve(path.join(copy.root, 'dist'), 0);

    try {
      const profile = person({
        age: 45,
        health: [],
        jurisdiction: 'ie',
        countryCode: 'IE',
        area: null,
      });
      await launch(page, { profile }, { url: `http://127.0.0.1:${server.address().port}/` });
      await tap(page, t('details.card'));
      await expect(shown(page, 'Do you work at night?')).toBeVisible();
      await choose(page, whole('answers.yes'));
      await taps(page, whole('common.next'), t('details.skip'), t('details.skip'));
      await expect.poll(() => stored(page, 'profile')).toMatchObject({ nightShifts: 'yes' });

      await page.reload();
      await tap(page, RegExp(`${t('check.breast')}.*${t('chips.due')}`));
      await tap(page, t('test.parts.Rule'));
      expect(await screenText(page)).toMatch(/40 to 49, [^.]*if you work at night/);
      await taps(page, BACK, BACK, whole('checks.summary'));
      await expect.poll(() => screenText(page)).toMatch(/Night work\W+Yes/);

      await tap(page, BACK);
      await openTab(page, 'Settings');
      await tap(page, /Night work.*Yes/);
      await choose(page, whole('answers.no'));
      await tap(page, SAVE);
      await openTab(page, 'MyChecks');
      await expect(shown(page, 'Starts at 50')).toBeVisible();
    } finally {
      server.close();
    }
  },
);
