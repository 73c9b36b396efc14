import { readFileSync } from 'node:fs';
import { guidanceFor, JURISDICTIONS, statusOf } from '../testing/guidance';
import { recordOf } from '../testing/people';
import { dialDigits } from '../wording/phone';
import { LANGUAGES } from '../i18n/languages';
import countries from './data/countries.json';
import quebecPlaces from './data/jurisdictions/quebec/places.json';

/** Every string under a value, by its path. */
function textsOf(value, path = '') {
  if (typeof value === 'string') return [[path, value]];
  return Object.entries(value ?? {}).flatMap(([key, part]) =>
    textsOf(part, `${path}/${key}${part?.id ? `:${part.id}` : ''}`),
  );
}

/** Ours, as against a source's own words and addresses. */
const isOurs = ([path, text]) =>
  !/\/(quote|title)\/value|\/locator$/.test(path) && !/^https?:/.test(text);

/** The checks and the common parts once, and then each jurisdiction's own. */
const PARTS = ['languages/', ...JURISDICTIONS.map((id) => `packs/${id}.`)];
const textsIn = (part, language) => {
  const { strings, ...content } = require(`./generated/${part}${language}.json`);
  if (!content.checkFields) return textsOf(content);
  // Local words can change a field in one language only, so a pack's checks are read whole.
  const { checks } = guidanceFor(content.id, language);
  const changed = LANGUAGES.flatMap((it) =>
    Object.keys(require(`./generated/${part}${it}.json`).checkFields),
  );
  return textsOf({ ...content, checkFields: checks.filter(({ id }) => changed.includes(id)) });
};

/** Our words in one language: what is loaded for it, and its half of each script. */
const wordsIn = (part, language) =>
  textsIn(part, language)
    .filter(isOurs)
    .filter(
      ([path]) => !LANGUAGES.some((other) => other !== language && path.endsWith(`/${other}`)),
    )
    .map(([path, text]) => [path.replace(/\/(en|fr)$/, ''), text]);

/** The code points in a TrueType font's format 4 character map. */
function glyphsOf(file) {
  const font = readFileSync(file);
  const cmap = font.readUInt32BE(font.indexOf('cmap') + 8);
  const table = Array.from(
    { length: font.readUInt16BE(cmap + 2) },
    (_, index) => cmap + font.readUInt32BE(cmap + 8 + index * 8),
  ).find((start) => font.readUInt16BE(start) === 4);
  const size = font.readUInt16BE(table + 6);
  const glyphs = new Set(['\n']);
  for (let at = 0; at < size; at += 2) {
    const [last, first] = [14, 16 + size].map((offset) => font.readUInt16BE(table + offset + at));
    for (let point = first; point <= last; point++) glyphs.add(String.fromCodePoint(point));
  }
  return glyphs;
}
const glyphs = glyphsOf('assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');

/** French has a 24-hour clock, and sets thousands apart with a space. */
const figures = (text) =>
  `${
    text
      .replace(
        /(\d+)(?::(\d\d))?\s?([ap])\.?m\b/g,
        (_, hour, minutes = '', half) => `${(hour % 12) + (half === 'p' ? 12 : 0)} ${minutes}`,
      )
      .replace(/\b(noon|midi)\b(?<!après-midi)/g, '12')
      .replace(/(?<![\d-])(\d{1,3})[,\u00a0](?=\d{3}\b)/g, '$1')
      .replace(/24\sh(eures)?\ssur\s24/g, '24')
      .replace(/7\sjours\ssur\s7/g, '7')
      .match(/\d+/g)
      ?.sort() ?? ''
  }`;

describe.each(PARTS)('%s*', (part) => {
  test('English and French give the same figures', () => {
    const french = Object.fromEntries(wordsIn(part, 'fr'));
    const pairs = wordsIn(part, 'en').map(([path, en]) => ({ path, en, fr: french[path] }));
    expect(pairs.map(({ path }) => path)).toEqual(Object.keys(french));
    expect(pairs).not.toEqual([]);
    expect(pairs.filter(({ en, fr }) => figures(en) !== figures(fr))).toEqual([]);
  });

  test('French punctuation cannot start a line, and apostrophes are straight', () => {
    const wrong = /[^\u00a0\d][:»](?!\/)|«[^\u00a0]|\s[?!;]|’/;
    expect(wordsIn(part, 'fr').filter(([, text]) => wrong.test(text))).toEqual([]);
  });

  test('no text needs a glyph that the font lacks', () => {
    const texts = LANGUAGES.flatMap((language) => textsIn(part, language));
    expect(texts.filter(([, text]) => [...text].some((letter) => !glyphs.has(letter)))).toEqual([]);
  });
});

test('the font has accents, and no narrow space or tick', () => {
  expect([...'éœ\u00a0\u202f✓'].map((letter) => glyphs.has(letter))).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});

test.each(JURISDICTIONS)("%s's rules leave no gap in a check's ages", (id) => {
  const { rules } = guidanceFor(id);
  const gaps = rules.filter(({ checkId, maxAge }) => {
    const older = rules.filter(
      (rule) => rule.checkId === checkId && (rule.maxAge ?? Infinity) > (maxAge ?? Infinity),
    );
    return older.length > 0 && !older.some(({ minAge }) => minAge <= maxAge + 1);
  });
  expect(gaps).toEqual([]);
});

test("every one of Quebec's regions outside the north has a designated centre with a number", () => {
  const { list } = guidanceFor('quebec').areas;
  const centres = quebecPlaces.places.filter(
    ({ kind, phone }) => kind === 'mammography_centre' && dialDigits(phone).length >= 10,
  );
  expect([list.length, centres.length]).toEqual([18, 103]);
  expect([...new Set(centres.map(({ area }) => area))].sort()).toEqual(
    list.filter(({ facts }) => facts?.has811 !== false).map(({ code }) => code),
  );
});

test('every country has a name in both languages', () => {
  expect(countries.filter(({ en, fr }) => en && fr)).toHaveLength(250);
});

test.each(LANGUAGES)(
  "in %s, a check's references can be told apart by their labels",
  (language) => {
    for (const { references } of guidanceFor(JURISDICTIONS[0], language).checks) {
      const labels = references.map(({ label }) => label);
      expect(labels).toEqual([...new Set(labels)]);
      expect(labels.filter((label) => !label.includes(' '))).toEqual([]);
    }
  },
);

test.each(LANGUAGES)("in %s, Carnet santé's delay is not given as the result's", (language) => {
  const texts = PARTS.flatMap((part) => wordsIn(part, language)).map(([, text]) => text);
  const claims = texts.filter((text) => /Carnet santé|month or more|mois ou plus/.test(text));
  expect(claims).not.toEqual([]);
  expect(claims.filter((text) => !/(sometimes|parfois).*Carnet santé/i.test(text))).toEqual([]);
});

test("a rule's notes, which everyone under it reads, never say where one person stands", () => {
  const STATUS =
    /(?:^|[.,] )you(?: are|'re)(?: not)? (?:due|overdue|up to date)|due now|il est temps/i;
  const rules = JURISDICTIONS.flatMap((id) => LANGUAGES.flatMap((it) => guidanceFor(id, it).rules));
  const notes = rules.flatMap(({ note, dateNote }) => [note ?? '', dateNote ?? '']);
  expect(notes.filter((note) => STATUS.test(note))).toEqual([]);
});

test("New Zealand's last free mammogram is not hidden by a later date", () => {
  const records = [recordOf('breast', 'mammogram', '2025-10-01')];
  const { nextDue, rule } = statusOf('breast', { jurisdiction: 'nz', age: 74 }, records);
  expect(nextDue).toBe('2027-10-01');
  expect(rule.dateNote).toContain('end when you turn 75');
});
