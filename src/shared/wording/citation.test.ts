import { guidanceFor, JURISDICTIONS } from '../testing/guidance';
import { pagesOf } from './citation';

test.each(JURISDICTIONS)("each of %s's pages is listed once, and no caveat is lost", (id) => {
  const { sources } = guidanceFor(id);
  const pages = pagesOf(sources);
  const all = (list, field) => [...new Set(list.flatMap((it) => it[field] ?? []))];
  expect(pages.map(({ url }) => url)).toEqual(all(sources, 'url'));
  expect(all(pages, 'caveat')).toEqual(all(sources, 'caveat'));
});

test('a page that was checked in several ways claims the weakest, with its date', () => {
  const checked = (checkedAgainst, checkedOn) => ({ url: 'a', checkedAgainst, checkedOn });
  const weakest = checked('reproduction', '2027-01-06');
  const others = [checked('live', '2026-12-01'), checked('copy', '2027-02-01')];
  expect(pagesOf([others[0], weakest, others[1]])).toEqual([weakest]);
});
