// The main journey in Firefox and WebKit, on a production build, with the real date and storage.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { contentOf, wordsIn } from '../support/app.mjs';
import { serveBuild } from '../support/builds.mjs';
import { BROWSERS, findPrograms } from './browsers.mjs';
import { userOf } from './user.mjs';

const WHOLE = { whole: true };
const LANGUAGES = {
  en: { name: 'English', script: "Hello, I'm 52" },
  fr: { name: 'Français', script: "Bonjour, j'ai 52 ans" },
};
const ANSWERS = {
  hasBreasts: 'yes',
  hasCervix: 'yes',
  hasProstate: 'no',
  everSmoked: 'no',
  familyCancer: 'no',
  hasFamilyDoctor: 'no',
};

/** As a woman of 52 in Laval with no family doctor. */
async function answerFirstQuestions({ see, tap, type }, language) {
  const t = wordsIn(language);
  const next = () => tap('button', t('common.next'), WHOLE);
  await tap('radio', LANGUAGES[language].name);
  await tap('button', t('common.continue'), WHOLE);
  await tap('radio', contentOf('quebec', 'jurisdiction').offered.hint[language]);
  await tap('button', contentOf('quebec', 'areas').label[language]);
  await tap('radio', 'Laval');
  await next();
  await type(t('questions.age.label'), '52');
  for (const [question, answer] of Object.entries(ANSWERS)) {
    await next();
    await see('heading', t(`questions.${question}.title`));
    await tap('radio', t(`answers.${answer}`), WHOLE);
  }
  await tap('button', t('questions.finish'));
}

async function journey(driver, language) {
  const t = wordsIn(language);
  const user = userOf(driver);
  const { see, tap, type } = user;
  await answerFirstQuestions(user, language);
  const card = await see('button', t('check.breast'));
  assert.match(await card.getText(), RegExp(t('chips.due')));

  await tap('button', t('check.breast'));
  await see('button', '450-978-2129');
  await tap('button', t('script.readAloud'));
  await see('heading', t('script.readAloud'));
  await see('text', LANGUAGES[language].script);
  await tap('button', t('common.back'), WHOLE);

  const note = 'Côté gauche';
  await tap('button', t('record.add'));
  await tap('radio', t('record.today'));
  await tap('radio', t('record.results.normal.label'), WHOLE);
  await type(t('record.note'), note);
  await tap('button', t('common.save'), WHOLE);
  await see('text', t('chips.covered'));

  await driver.navigate().refresh();
  await tap('button', t('check.breast'));
  await see('text', t('chips.covered'));
  await tap('button', t('test.parts.History'));
  await see('text', note);
}

const { paths, missing } = findPrograms();
if (missing.length > 0) {
  console.error(missing.join('\n'));
  process.exit(1);
}
const { url, close } = await serveBuild('cross-browser');
after(close);

for (const [browser, open] of Object.entries(BROWSERS)) {
  for (const language of Object.keys(LANGUAGES)) {
    const name = `${browser}, in ${language}: a call script, and a test that outlasts a reload`;
    test(name, { timeout: 180_000 }, async (context) => {
      const driver = await open(context, paths);
      context.diagnostic(`${browser} ${(await driver.getCapabilities()).getBrowserVersion()}`);
      await driver.manage().window().setRect({ width: 390, height: 844 });
      await driver.get(url);
      await journey(driver, language);
    });
  }
}
