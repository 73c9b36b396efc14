import { planViewOf } from '../../../services/plan/planView';
import { guidanceFor } from '../../../shared/testing/guidance';
import { personOf, recordOf, TODAY } from '../../../shared/testing/people';
import { awaySince, changesSince } from './absence';

test.each([
  [null, false],
  ['2026-07-07', false],
  ['2026-07-06', true],
  ['2030-01-01', false],
])('last seen on %s, they were away: %s', (seenOn, away) =>
  expect(Boolean(awaySince(seenOn, TODAY))).toBe(away),
);

function changes(answers, more) {
  const then = '2025-12-01';
  const person = personOf({ jurisdiction: 'quebec', ageAnsweredOn: then, ...answers }, more);
  const { newAge, newly } = changesSince(then, planViewOf(person, guidanceFor('quebec'), TODAY));
  return [newAge, ...newly.map(({ need, checks }) => `${need} ${checks.map(({ id }) => id)}`)];
}

test('a birthday brings its checks, and what was already due is not news', () =>
  expect(changes({ age: 49, hasBreasts: 'yes', hasCervix: 'yes' })).toEqual([
    50,
    'due breast,colorectal',
  ]));

test('a date that has come is news, unless they decided against the check', () => {
  const records = [recordOf('colorectal', 'fit', '2024-10')];
  expect(changes({ age: 55 }, { records })).toEqual([56, 'due colorectal']);
  const choices = { declined: { colorectal: '2025-12-01' } };
  expect(changes({ age: 55 }, { records, choices })).toEqual([56]);
});
