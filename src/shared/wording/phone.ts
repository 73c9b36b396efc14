/** What is dialled for a number with nothing else beside it, as the content's numbers are. */
export const dialDigits = (number: string): string => number.replace(/[^\d+]/g, '');

/** Direction marks and other characters with no width, which come with a pasted number. */
const UNSEEN = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

const tidy = (text: string) =>
  text
    .replace(UNSEEN, '')
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

const EXTENSION_WORD = '(?:extension|extn?|poste|p|x|#)[ .:#]*(?=\\d)';
const MENU_WORD = '(?:option|opt|press|faites le)[ .:#]*(?=\\d)';
const FIRST_WORD = new RegExp(`^${EXTENSION_WORD}`, 'i');
const AN_EXTENSION = new RegExp(`^(?:\\d|${MENU_WORD})`, 'i');
const NAMED = new RegExp(`\\(?(?<![a-zà-ÿ])(?:${EXTENSION_WORD}|${MENU_WORD}).*`, 'i');
/** "(3238)" or ",3238" */
const BARE = /(?:\(\d{1,6}\)|,[, ]*\d{1,6})$/;

/**
 * What to dial once the line answers: "3238" for "poste 3238", and a way through a menu as it is
 * written, such as "option 5, extension 5525". Null for text that is neither.
 */
export function readExtension(text: string): string | null {
  const extension = tidy(text)
    .replace(/^[, ]+/, '')
    .replace(/^\(([^()]*)\)/, '$1')
    .replace(FIRST_WORD, '');
  return AN_EXTENSION.test(extension) ? extension : null;
}

export type SplitPhone = { number: string; extension: string | null };

/**
 * Parts any typed or stored text into its extension and the rest, and drops nothing that it says.
 * Whether the rest can be dialled is for `readTypedPhone`. This needs no library and no country.
 */
export function splitPhone(text: string): SplitPhone {
  const whole = tidy(text);
  // Bare digits may be the end of the number itself, unless a whole one comes before them.
  for (const [ending, fewestDigits] of [
    [NAMED, 2],
    [BARE, 7],
  ] as const) {
    const found = ending.exec(whole);
    const number = whole.slice(0, found?.index).replace(/[ ,;-]+$/, '');
    const extension = found && readExtension(found[0]);
    if (extension && dialDigits(number).length >= fewestDigits) return { number, extension };
  }
  return { number: whole, extension: null };
}

/** An extension is its digits alone, while a menu option names itself. */
export const isMenuOption = (extension: string): boolean => !/^\d/.test(extension);

/** One text, which `splitPhone` reads back. */
export function joinPhone({ number, extension }: SplitPhone): string {
  if (!extension) return number;
  return isMenuOption(extension) ? `${number}, ${extension}` : `${number} x${extension}`;
}
