import { readStrings } from '../../../tools/generate/strings';
import { flat } from '../i18n/testing/keys';
import { guidanceFor } from '../testing/guidance';

describe.each([
  ['en', /\b(I|me|my|[Yy]ou|[Yy]our)\b/],
  ['fr', /(?<![\p{L}-])(j'|(je|mon|ma|mes|vous|votre|vos)(?!\p{L}))/iu],
])('in %s, nothing speaks as if it were about the reader', (language, ofTheReader) => {
  test("in someone else's health checklist, or the explanation of their status", () => {
    const strings = new Map(flat(readStrings(language)));
    const shown = [...strings]
      .filter(([key]) => /^(why|details\.health)\./.test(key))
      .map(([key, text]) => strings.get(`${key}_named`) ?? text);
    expect(shown.length).toBeGreaterThan(50);
    expect(shown.filter((text) => ofTheReader.test(text))).toEqual([]);
  });

  test('in a diagnosis, which a clinician reads too', () => {
    const diagnoses = guidanceFor('quebec', language).checks.map(({ hadBefore }) => hadBefore);
    expect(diagnoses.filter((text) => ofTheReader.test(text))).toEqual([]);
  });
});
