const SHAPE = /^[a-z][\doil][a-z]([\doil]([a-z][\doil]?)?)?$/;
const PREFIX_LENGTH = 3;
const CODE_LENGTH = 6;

/** A second character of 0 marks a rural prefix, whose centre is a median 31 km off. */
export const isRural = (code: string) => code[1] === '0';
export const prefixOf = (code: string) => code.slice(0, PREFIX_LENGTH);
export const spaced = (code: string) => `${prefixOf(code)} ${code.slice(PREFIX_LENGTH)}`.trim();

/** People type O for a zero, and I or L for a one. */
const corrected = (code: string) =>
  [...code.toUpperCase()]
    .map((sign, index) => (index % 2 ? sign.replace('O', '0').replace(/[IL]/, '1') : sign))
    .join('');

/** A Canadian postal code, or the start of one, anywhere among folded words. */
export function postalCodeIn(words: string[]): { code: string; rest: string[] } | undefined {
  for (let first = 0; first < words.length; first++) {
    for (let end = Math.min(words.length, first + CODE_LENGTH); end > first; end--) {
      const run = words.slice(first, end).join('');
      // "Foy" and "Low" have the shape too, so there must be a real digit.
      if (SHAPE.test(run) && /\d/.test(run)) {
        return { code: corrected(run), rest: [...words.slice(0, first), ...words.slice(end)] };
      }
    }
  }
}
