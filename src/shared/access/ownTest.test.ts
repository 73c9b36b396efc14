import { existsSync } from 'node:fs';
import { guidanceFor, JURISDICTIONS } from '../testing/guidance';
import { everySituation, PLACES, situationFor } from '../testing/situations';
import { LANGUAGES } from '../i18n/languages';
import { callScript, journeyOf, noteAbout, routeToPlace } from '.';

const NOT_SHOWN = [
  'id',
  'destination',
  'role',
  'when',
  'url',
  'source',
  'kinds',
  'scripts',
  'mapSearch',
  'email',
];
const textsOf = (value) =>
  typeof value === 'string'
    ? [value]
    : Object.entries(value ?? {}).flatMap(([key, part]) =>
        NOT_SHOWN.includes(key) ? [] : textsOf(part),
      );

const stringsIn = (language) => require(`../content/generated/languages/${language}.json`).strings;

const wordsOf = (text) =>
  (text.toLowerCase().match(/[\p{L}\d]+/gu) ?? []).map((word) => word.replace(/(?<=...)s$/, ''));
const spaced = (text) => ` ${wordsOf(text).join(' ')} `;

/**
 * What names each check's tests: their whole names, and each word of those that tells them from
 * other checks' tests. A word is everyday language if My checks uses it, or two other checks' own
 * pages do, or it only qualifies another name, as in "coloscopie virtuelle".
 */
function testWordsIn(language) {
  const everyday = textsOf(stringsIn(language).checks).flatMap(wordsOf);
  const checks = guidanceFor(JURISDICTIONS[0], language).checks.map((check) => {
    const names = check.tests.map(({ name }) => spaced(name));
    const plain = names.filter((name) => !names.some((it) => it !== name && name.includes(it)));
    const page = new Set(textsOf(check).flatMap(wordsOf));
    return { ...check, names, words: plain.flatMap(wordsOf), page };
  });
  return checks.flatMap(({ id, spoken, names, words }) => {
    const others = checks.filter((other) => other.id !== id);
    const telling = words.filter(
      (word) =>
        !everyday.includes(word) &&
        !others.some((other) => other.words.includes(word)) &&
        others.filter(({ page }) => page.has(word)).length < 2,
    );
    return [...names, spoken.test[language], ...telling].map((it) => ({ id, word: spaced(it) }));
  });
}
const TEST_WORDS = Object.fromEntries(LANGUAGES.map((it) => [it, testWordsIn(it)]));

const namedIn = (text, language) => {
  const words = spaced(text);
  return TEST_WORDS[language].filter(({ word }) => words.includes(word));
};

function directoryOf(id) {
  const file = `${__dirname}/../content/data/jurisdictions/${id}/places.json`;
  return existsSync(file) ? require(file) : { places: [] };
}

/** All that Where to go, Nearby and the lists of places show or give to say. */
function textsFor(situation, directory) {
  const { guidance, status, exceptions } = situation;
  const { checkId } = status;
  const { routes, lead } = journeyOf(situation, []);
  const nearby = guidance.nearby[checkId];
  const kinds = [nearby, ...routes.map(({ lists }) => lists)].flatMap((it) => it?.kinds ?? []);
  const toPlaces = kinds.flatMap((kind) => routeToPlace(guidance.routes, checkId, kind) ?? []);
  const notes = directory.places
    .filter(({ kind, note }) => note && kinds.includes(kind))
    .map((place) => noteAbout(place, checkId, directory, guidance)?.[guidance.language]);
  const scripts = [...routes.filter(({ takesScript }) => takesScript), ...toPlaces].map(({ id }) =>
    callScript(situation, id, guidance.language),
  );
  const links = toPlaces.map(({ link }) => link);
  return textsOf([routes, lead, exceptions, nearby?.note, notes, links, scripts]);
}

test.each(PLACES)("nothing in %s, area %s, names another check's test", (jurisdiction, area) => {
  const directory = directoryOf(jurisdiction);
  const seen = new Set();
  const faults = [];
  for (const situation of everySituation(jurisdiction, area)) {
    const { checkId } = situation.status;
    for (const text of textsFor(situation, directory)) {
      if (seen.has(checkId + text)) continue;
      seen.add(checkId + text);
      const other = namedIn(text, situation.guidance.language).find(({ id }) => id !== checkId);
      if (other) faults.push(`${checkId}, "${other.word.trim()}": ${text}`);
    }
  }
  expect(faults).toEqual([]);
});

test.each(LANGUAGES)(
  "in %s, the screens' own words, which every check shares, name no test",
  (language) => {
    const strings = stringsIn(language);
    const texts = textsOf(
      ['where', 'step', 'visit', 'booking', 'script', 'nearby', 'centres'].map((it) => strings[it]),
    );
    expect(texts.length).toBeGreaterThan(50);
    expect(texts.filter((text) => namedIn(text, language).length > 0)).toEqual([]);
  },
);

test.each(LANGUAGES)(
  'in %s, the sweep knows each test as calls and records name it',
  (language) => {
    for (const { id, tests, spoken } of guidanceFor(JURISDICTIONS[0], language).checks) {
      for (const text of [spoken.test[language], ...tests.map(({ phrase }) => phrase)]) {
        expect([text, ...new Set(namedIn(text, language).map((it) => it.id))]).toEqual([text, id]);
      }
    }
  },
);

test.each([
  ['colorectal', 'clsc', 'can I book the stool test (FIT) with you?'],
  ['blood_pressure', 'clsc', 'can I book a blood pressure check with you?'],
  ['prostate', 'clsc', 'whether I should have a PSA blood test'],
  ['prostate', 'local_service_point', 'once it is prescribed, can I have a PSA blood test'],
  ['cervix', 'clsc', 'a Pap test or an HPV test with you, and which one'],
])('at 61 in Montréal, a call about %s to a %s asks: %s', (checkId, kind, request) => {
  const situation = situationFor(checkId, { age: 61, area: '06' });
  const { id } = routeToPlace(situation.guidance.routes, checkId, kind);
  expect(callScript(situation, id, 'en').sentences[1]).toContain(request);
});

test('a call about blood to a service point gets none of the replies about the stool test', () => {
  const said = (checkId) =>
    textsOf(callScript(situationFor(checkId), 'service-point', 'en').replies).join(' ');
  expect(said('colorectal')).toContain('The nurse at the service point follows it up');
  expect(said('cholesterol')).not.toContain('nurse');
});
