import { existsSync } from 'node:fs';
import { noteAbout, routeToPlace } from '..';
import { LANGUAGES } from '../../i18n/languages';
import { guidanceFor, JURISDICTIONS } from '../../testing/guidance';

const NOT_SHOWN = new Set([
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
]);

/** Every text in a value that is shown or said. */
export function textsOf(value, texts = []) {
  if (typeof value === 'string') texts.push(value);
  else if (Array.isArray(value)) for (const item of value) textsOf(item, texts);
  else for (const key in value) if (!NOT_SHOWN.has(key)) textsOf(value[key], texts);
  return texts;
}

export const stringsIn = (language) =>
  jest.requireActual(`../../content/generated/languages/${language}.json`).strings;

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

const known = Object.fromEntries(LANGUAGES.map((it) => [it, new Map()]));

/** The words of a text that name a test, each with its check. The sweep meets a text many times. */
export function namedIn(text, language) {
  if (!known[language].has(text)) {
    const words = spaced(text);
    known[language].set(
      text,
      TEST_WORDS[language].filter(({ word }) => words.includes(word)),
    );
  }
  return known[language].get(text);
}

export function directoryOf(id) {
  const file = `${__dirname}/../../content/data/jurisdictions/${id}/places.json`;
  return existsSync(file) ? jest.requireActual(file) : { places: [] };
}

/** All that Where to go, Nearby and the lists of places show or give to say. */
function textsFor({ situation, journey: { routes, lead }, scriptOf }, directory) {
  const { guidance, status, exceptions } = situation;
  const { checkId } = status;
  const nearby = guidance.nearby[checkId];
  const kinds = [nearby, ...routes.map(({ lists }) => lists)].flatMap((it) => it?.kinds ?? []);
  const toPlaces = kinds.flatMap((kind) => routeToPlace(guidance.routes, checkId, kind) ?? []);
  const notes = directory.places
    .filter(({ kind, note }) => note && kinds.includes(kind))
    .map((place) => noteAbout(place, checkId, directory, guidance)?.[guidance.language]);
  const scripts = [...routes.filter(({ takesScript }) => takesScript), ...toPlaces].map(({ id }) =>
    scriptOf(id),
  );
  const links = toPlaces.map(({ link }) => link);
  return textsOf([routes, lead, exceptions, nearby?.note, notes, links, scripts]);
}

/** Each text that someone meets on the way to one check, and that names another check's test. */
export function otherTestsNamed(visit, directory) {
  const {
    status: { checkId },
    guidance: { language },
  } = visit.situation;
  const faults = [];
  for (const text of textsFor(visit, directory)) {
    const other = namedIn(text, language).find(({ id }) => id !== checkId);
    if (other) faults.push(`${checkId}, "${other.word.trim()}": ${text}`);
  }
  return faults;
}
