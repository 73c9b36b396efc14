import { removeIntlThatHermesLacks } from '../testing/hermes';
import en from './en.json';
import fr from './fr.json';
import { guessFromLocale } from './locale';

const flat = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flat(value, `${prefix}${key}.`),
  );

test('French has every English string, with the same blanks', () => {
  const shape = (tree) => flat(tree).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]);
  expect(shape(fr)).toEqual(shape(en));
  expect([...flat(en), ...flat(fr)].filter(([, text]) => !text.trim())).toEqual([]);
});

test('French punctuation cannot start a line, and no string needs a glyph that the font lacks', () => {
  expect(flat(fr).filter(([, text]) => / [:»]|« /.test(text))).toEqual([]);
  expect([...flat(en), ...flat(fr)].filter(([, text]) => /[\u202f←→✓]/.test(text))).toEqual([]);
});

test('French counts 0 and 1 as singular where there is no Intl.PluralRules', () => {
  removeIntlThatHermesLacks();
  const t = require('./setup').i18n.getFixedT('fr');
  const days = (count) => t('why.dueSoon', { count, date: '' }).split('dans ')[1];
  expect([0, 1, 2].map(days)).toEqual(['0 jour', '1 jour', '2 jours']);
});

test.each([
  ['fr-CA', 'fr', 'quebec'],
  ['fr_CA', 'fr', 'quebec'],
  ['fr-FR', 'fr', 'international'],
  ['en-CA', 'en', undefined],
  ['zh-Hant-TW', 'en', 'international'],
  ['fr', 'fr', undefined],
  [undefined, 'en', undefined],
])('locale %s gives %s, and preselects %s', (tag, language, region) => {
  const guess = guessFromLocale(tag);
  expect([guess.language, guess.region]).toEqual([language, region]);
});
