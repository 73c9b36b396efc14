import { readStrings } from '../../../tools/generate/strings';
import { removeIntlThatHermesLacks } from '../testing/hermes';
import { readLocale } from './locale';
import { flat, textsInSource } from './testing/keys';

const en = flat(readStrings('en'));
const fr = flat(readStrings('fr'));
const PLURAL = /_(one|other)$/;
const NAMED = /_named$/;
const matching = (strings, pattern) => strings.filter(([, text]) => pattern.test(text));

/**
 * French needs `when` ("en mars", "le 3 mars") in places where English has the bare `date`. Every
 * `_named` string is given the `person`, and may leave them out.
 */
const blanksOf = (text) =>
  [
    ...new Set(
      text
        .replaceAll('{{when}}', '{{date}}')
        .replaceAll('{{person}}', '')
        .match(/{{.*?}}/g),
    ),
  ].sort();

test('French has every English string, with the same blanks', () => {
  // French may have plurals where one English form serves for every count.
  const shape = (strings) => [
    ...new Set(strings.map(([key, text]) => `${key.replace(PLURAL, '')} ${blanksOf(text)}`).sort()),
  ];
  expect(shape(fr)).toEqual(shape(en));
  expect(matching([...en, ...fr], /^\s*$/)).toEqual([]);
});

test.each([
  ['English', en],
  ['French', fr],
])('every %s plural has both forms', (_, strings) => {
  const stems = (form) =>
    strings.flatMap(([key]) => (key.endsWith(form) ? key.replace(PLURAL, '') : [])).sort();
  expect(stems('_one')).toEqual(stems('_other'));
});

test('a string about someone else has a twin for the reader, with the same blanks', () => {
  for (const strings of [en, fr]) {
    const plain = new Map(strings.filter(([key]) => !NAMED.test(key)));
    for (const [key, text] of strings.filter(([key]) => NAMED.test(key))) {
      expect([key, blanksOf(text)]).toEqual([key, blanksOf(plain.get(key.replace(NAMED, '')))]);
    }
    expect(matching([...plain], /{{person}}/)).toEqual([]);
  }
});

test('French punctuation cannot start a line, and is spaced as in Canada', () => {
  expect(matching(fr, / [:»]|« |«\S|\S»|[^\s\d]:(\s|$)|\s[?!;]/)).toEqual([]);
});

test('no string needs a glyph that the font lacks, or has a curled apostrophe', () => {
  expect(matching([...en, ...fr], /[\u202f←→✓’]/)).toEqual([]);
});

test('French counts 0 and 1 as singular where there is no Intl.PluralRules', () => {
  removeIntlThatHermesLacks();
  const { t } = require('../testing/words').wordsFor('fr');
  const days = (count) => t('why.dueSoon', { count, date: '' }).split('dans ')[1];
  expect([0, 1, 2].map(days)).toEqual(['0 jour', '1 jour', '2 jours']);
});

test('the source uses every string', () => {
  const used = textsInSource();
  const keys = new Set(en.map(([key]) => key.replace(PLURAL, '').replace(NAMED, '')));
  // `ErrorScreen` imports its own strings, since it shows when they could not be loaded.
  expect([...keys].filter((key) => !used.has(key) && !key.startsWith('startUp.'))).toEqual([]);
});

test.each([
  ['fr-CA', 'fr', 'CA'],
  ['fr_CA', 'fr', 'CA'],
  ['FR-fr', 'fr', 'FR'],
  ['en-CA', 'en', 'CA'],
  ['zh-Hant-TW', 'en', 'TW'],
  ['es-419', 'en', undefined],
  ['fr', 'fr', undefined],
  [undefined, 'en', undefined],
])('locale %s gives %s, in %s', (tag, language, countryCode) =>
  expect(readLocale(tag)).toEqual({ language, countryCode }),
);
