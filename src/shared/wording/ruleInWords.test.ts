import { byId } from '../content/lookup';
import { intervalsOf, yearsOutside } from '../screening';
import { guidanceFor, JURISDICTIONS } from '../testing/guidance';
import { wordsFor } from '../testing/words';
import { ruleAsText } from './citation';
import { ruleInWords } from './ruleInWords';

const inWords = (language, words = wordsFor(language)) =>
  JURISDICTIONS.flatMap((jurisdiction) => {
    const guidance = guidanceFor(jurisdiction, language);
    return guidance.rules.map((rule) => {
      const check = byId(guidance.checks, rule.checkId);
      const text = ruleInWords(rule, check, words, guidance.rules);
      const { url } = byId(guidance.sources, rule.sourceId);
      const alone = ruleInWords(rule, check, words, [rule]);
      return {
        jurisdiction,
        rule,
        check,
        text,
        alone,
        url,
        shared: ruleAsText(rule, guidance, words),
      };
    });
  });
const ALL = { en: inWords('en'), fr: inWords('fr') };
const figures = (text) => (text.match(/\d+/g) ?? []).map(Number);

describe.each([
  ['en', { against: /advises against/, smoking: /smok/, every: /every/, once: /once/ }],
  [
    'fr',
    { against: /déconseill/, smoking: /fum/, every: /tous les|chaque/, once: /une seule fois/ },
  ],
])('every rule in %s', (language, says) => {
  /** Of the rules that `applies` picks, those that `holds` fails. There must be some to pick. */
  function breaking(applies, holds) {
    const picked = ALL[language].filter(({ rule }) => applies(rule));
    expect(picked).not.toEqual([]);
    return picked
      .filter((one) => !holds(one))
      .map(({ jurisdiction, text }) => `${jurisdiction}: ${text}`);
  }

  test('is whole sentences, with no blank and no "1 years"', () => {
    const broken =
      /{{|undefined|null|NaN|rule\.\w|cancers\.\w| {2}| [.,]|\b1\s(ans|years|months)\b/;
    expect(
      breaking(Boolean, ({ text }) => /^\p{Lu}.*\.$/u.test(text) && !broken.test(text)),
    ).toEqual([]);
  });

  test('gives its ages and amounts', () => {
    const given = ({ minAge, maxAge, when = {} }) =>
      [minAge > 18 && minAge, maxAge, ...Object.values(when)].filter(Number.isFinite);
    expect(
      breaking(
        ({ recommendation }) => recommendation !== 'not_offered',
        ({ rule, alone }) => given(rule).every((figure) => figures(alone).includes(figure)),
      ),
    ).toEqual([]);
  });

  test.each([
    ['us', 'colorectal', 47, [45, 75]],
    ['au', 'colorectal', 46, [45, 74]],
    ['gb-eng', 'cervix', 30, [25, 64]],
    ['quebec', 'cholesterol', 50, [40, 75]],
  ])('in %s, %s at %i gives the ages of the whole run of that advice', (id, checkId, age, run) => {
    const { text } = ALL[language].find(
      ({ jurisdiction, rule }) =>
        jurisdiction === id && rule.checkId === checkId && !rule.when && !yearsOutside(rule, age),
    );
    expect(figures(text).slice(0, 2)).toEqual(run);
  });

  const textOf = (id) => ALL[language].find(({ rule }) => rule.id === id).text;

  test.each([
    ['qc-colorectal-40', [40, 74]],
    ['qc-cervix-25-immunity', [25, 65, 3, 1]],
    ['ca-lung-55-74', [55, 74, 30, 15, 3, 20]],
    ['au-lung-50-70', [50, 70, 30, 10, 2, 1, 2025, 20]],
    ['nz-breast-70', [45, 70, 2]],
    ['nz-breast-71', [71, 2, 1, 2027]],
    ['nz-breast-73', [73, 2, 1, 2029]],
    ['nz-breast-74', [74, 2]],
  ])('%s gives its own figures and days, and those of no other rule', (id, expected) => {
    expect(figures(textOf(id))).toEqual(expected);
  });

  test('names the condition of health that it is for', () => {
    expect([textOf('qc-cervix-25-immunity'), textOf('qc-cervix-25')]).toEqual([
      expect.stringContaining('immun'),
      expect.not.stringContaining('immun'),
    ]);
  });

  test.each([
    [{ until: '2028-03-31' }, { until: '2028-03-31' }],
    [{}, { from: '2028-04-01' }],
    [{}, { maxTests: 3 }],
    [{}, { staysInFrom: '2025-07-01' }],
  ])('with %j is not run together with a next band that has %j', (own, next) => {
    const { rule, check } = ALL[language].find((one) => one.rule.id === 'qc-breast-50');
    const bands = [
      { ...rule, ...own },
      { ...rule, ...next, minAge: 75, maxAge: 79 },
    ];
    const text = ruleInWords(bands[0], check, wordsFor(language), bands);
    expect(figures(text).slice(0, 2)).toEqual([50, 74]);
  });

  test('gives each interval of more than a year', () => {
    const given = (rule) =>
      Object.values(intervalsOf(rule))
        .filter((months) => months !== 12)
        .map((months) => (months % 12 ? months : months / 12));
    expect(
      breaking(intervalsOf, ({ rule, text }) =>
        given(rule).every((figure) => figures(text).includes(figure)),
      ),
    ).toEqual([]);
  });

  test('never asks for a colonoscopy every so many years', () => {
    const repeated = (sentence, { tests }) =>
      sentence.includes(byId(tests, 'colonoscopy').phrase) && says.every.test(sentence);
    expect(
      breaking(
        (rule) => intervalsOf(rule)?.colonoscopy,
        ({ text, check }) => !text.split('. ').some((sentence) => repeated(sentence, check)),
      ),
    ).toEqual([]);
  });

  test('says "against" exactly when that is the advice', () => {
    expect(
      breaking(
        Boolean,
        ({ rule, text }) => says.against.test(text) === (rule.recommendation === 'not_recommended'),
      ),
    ).toEqual([]);
  });

  test('says when once is enough', () => {
    expect(
      breaking(
        ({ schedule }) => schedule === 'once',
        ({ text }) => says.once.test(text),
      ),
    ).toEqual([]);
  });

  test('names smoking when it offers a lung scan', () => {
    expect(
      breaking(
        ({ checkId, recommendation }) => checkId === 'lung' && recommendation !== 'not_offered',
        ({ text }) => says.smoking.test(text),
      ),
    ).toEqual([]);
  });

  test('is shared with our words, each quote and the link', () => {
    expect(
      breaking(Boolean, ({ rule, text, url, shared }) =>
        [text, ...(rule.quote?.value ?? []), url].every((part) => shared.includes(part)),
      ),
    ).toEqual([]);
  });
});

test('English and French give the same figures', () => {
  const sorted = ({ rule, text }) => `${rule.id} ${figures(text).sort()}`;
  expect(ALL.fr.map(sorted)).toEqual(ALL.en.map(sorted));
});
