import { addStrings } from '../i18n/setup';
import { wordsIn } from '../i18n/words';

/** The interface's words in a language, with no loading to wait for. */
export function wordsFor(language = 'en', guidance = undefined) {
  const { strings } = jest.requireActual(`../content/generated/languages/${language}.json`);
  addStrings(language, strings);
  return wordsIn(language, guidance?.usage);
}
