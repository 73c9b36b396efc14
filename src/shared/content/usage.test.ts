import { callScript } from '../access';
import { LANGUAGES } from '../i18n/languages';
import { guidanceFor, JURISDICTIONS } from '../testing/guidance';
import { recordOf } from '../testing/people';
import { situationFor } from '../testing/situations';
import { wordsFor } from '../testing/words';

const DAY_FIRST = ['au', 'fr', 'gb-eng', 'gb-nir', 'gb-sct', 'gb-wls', 'ie', 'nz'];

/** Our words in the guidance's language: no address, id, other language or source's own words. */
function wordsOf(id, language) {
  const { checks, routes, scripts, rules } = guidanceFor(id, language);
  const texts = [];
  const leftOut = ['id', 'when', 'quote', 'usage', ...LANGUAGES.filter((it) => it !== language)];
  JSON.stringify([checks, routes, scripts, rules], (key, value) => {
    if (typeof value === 'string' && !leftOut.includes(key) && !value.startsWith('http'))
      texts.push(value);
    return leftOut.includes(key) ? undefined : value;
  });
  return texts;
}

test.each(JURISDICTIONS)('in %s, a script and a screen give a date in the local order', (id) => {
  const records = [recordOf('breast', 'mammogram', '2022-03-01')];
  const situation = situationFor('breast', { jurisdiction: id }, { records });
  const date = DAY_FIRST.includes(id) ? '1\u00a0March 2022' : 'March\u00a01, 2022';
  expect(callScript(situation, 'own-clinic', 'en').parts.lastTest).toContain(date);
  expect(wordsFor('en', situation.guidance).date('2022-03-01')).toBe(date);
  expect(wordsFor('fr', situation.guidance).date('2022-03-01')).toBe('1er\u00a0mars 2022');
});

test.each(JURISDICTIONS)('in %s, a test or a cancer has one name', (id) => {
  const otherFrench = id === 'fr' ? /\b(VPH|APS|[Tt]est Pap)\b/ : /\b(HPV|PSA)\b/;
  expect(wordsOf(id, 'fr').filter((text) => otherFrench.test(text))).toEqual([]);
  const { checks } = guidanceFor(id);
  const otherEnglish = DAY_FIRST.includes(id)
    ? /[Cc]olorectal (cancer|screening)|"Colorectal"/
    : /bowel (cancer|screening)/i;
  expect(JSON.stringify(checks)).not.toMatch(otherEnglish);
});

test.each([
  ['quebec', 'en', 'Do you have a family doctor or nurse practitioner?'],
  ['gb-sct', 'en', 'Are you registered with a GP?'],
  ['au', 'en', 'Do you have a regular GP?'],
  ['us', 'en', 'Do you have a primary care doctor or nurse practitioner?'],
  ['fr', 'fr', 'Avez-vous un médecin traitant?'],
])('in %s, in %s, the question is: %s', (id, language, question) => {
  const { t } = wordsFor(language, guidanceFor(id, language));
  expect(t('questions.hasFamilyDoctor.title')).toBe(question);
});
