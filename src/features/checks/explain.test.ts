import { i18n } from '../../shared/i18n/setup';
import { buildPlan } from '../../shared/screening';
import { profileOf, recordOf, TODAY } from '../../shared/testing/people';
import { explain } from './explain';
import { emptyState, grouped } from './groups';

const words = { t: i18n.getFixedT('en'), say: ({ en }) => en, date: (day) => day };
const planOf = (answers, records = []) =>
  buildPlan({ profile: profileOf(answers), records, today: TODAY }).statuses;
function said(checkId, answers, records) {
  const status = planOf(answers, records).find((each) => each.checkId === checkId);
  const { headline, notes } = explain(status, profileOf(answers), TODAY, words);
  return [headline, ...notes].join(' ');
}

test('a start age never stands alone with a family history, or outside Quebec', () => {
  const young = { age: 30, region: 'quebec' };
  expect(said('colorectal', young)).toBe('Starts at 50');
  expect(said('colorectal', { ...young, familyCancer: 'unsure' })).toMatch(/close relative.*now/);
  expect(said('colorectal', { age: 30 })).toMatch(/Some countries start earlier/);
});

test('a date says what it assumes, and when it falls past the ages', () => {
  const text = said('cervix', { age: 63, hasCervix: 'yes' }, [recordOf('cervix', 'hpv', TODAY)]);
  expect(text).toMatch(/2032-01-06.*normal result.*HIV.*Ask whether to continue/);
});

test('being past the ages is not worded as advice against', () => {
  expect(said('colorectal', { age: 80 })).toMatch(/past the ages/);
  expect(said('prostate', { age: 80, hasProstate: 'yes' })).toMatch(/advises against/);
});

test('a follow-up is pinned on top, and dates come before start ages', () => {
  const statuses = planOf({ age: 35, hasBreasts: 'yes', hasCervix: 'yes' }, [
    recordOf('cervix', 'hpv', TODAY),
    recordOf('colorectal', 'fit', TODAY, { needsFollowUp: true }),
  ]);
  expect(
    grouped(statuses).map((entry) => [entry.group, entry.statuses.map((s) => s.checkId)]),
  ).toEqual([
    ['follow_up', ['colorectal']],
    ['later', ['cervix', 'breast']],
  ]);
});

test('the empty state shows only when nothing is due, dated or to discuss', () => {
  expect(emptyState(planOf({ age: 19, hasCervix: 'yes' }))).toEqual({ firstAge: 30 });
  expect(emptyState(planOf({ age: 90 }))).toEqual({ firstAge: null });
  expect(emptyState(planOf({ age: 19, hasBreasts: 'unspecified' }))).toBeNull();
  expect(emptyState(planOf({ age: 55 }, [recordOf('colorectal', 'fit', TODAY)]))).toBeNull();
});
