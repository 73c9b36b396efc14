import { recordOf } from '../testing/people';
import { spaced, summarize } from './testing/summarize';

test('a summary in French words the rules of a plan that was built in English', () => {
  const { secondPage, guidance } = summarize({
    language: 'fr',
    answers: { jurisdiction: 'gb-wls', age: 62 },
    records: [recordOf('colorectal', 'fit', '2026-06')],
  });
  const { dateNote } = guidance.rules.find(({ id }) => id === 'wls-colorectal-50-74');
  expect(secondPage).toContain(spaced(dateNote));
});
