import { statusOf } from '../../../shared/testing/guidance';
import { ageBands } from './ageBands';

const bands = (checkId, answers, today = undefined) =>
  ageBands(statusOf(checkId, answers, [], today)).map(({ minAge, maxAge, recommendation }) => [
    minAge,
    maxAge,
    recommendation,
  ]);

test('each advice has its own run of ages, and the last is open-ended', () => {
  expect(bands('breast', { jurisdiction: 'quebec' })).toEqual([
    [40, 49, 'discuss'],
    [50, 74, 'recommended'],
    [75, null, 'discuss'],
  ]);
});

test('neighbouring rules with the same advice are one run, whatever their order', () => {
  expect(bands('colorectal', { jurisdiction: 'us' })).toEqual([
    [45, 75, 'recommended'],
    [76, 85, 'discuss'],
    [86, null, 'not_recommended'],
  ]);
});

test('a rule for relatives shows only once a relative is known to have had that cancer', () => {
  const family = { jurisdiction: 'quebec', familyCancer: 'yes' };
  expect(bands('colorectal', family)).toEqual([[50, 74, 'recommended']]);
  expect(bands('colorectal', { ...family, relativesHad: ['colorectal'] })).toEqual([
    [40, 49, 'discuss'],
    [50, 74, 'recommended'],
  ]);
});

test('a rule with a first day shows from that day', () => {
  const on = (today) => bands('breast', { jurisdiction: 'nz', age: 60 }, today).slice(0, 2);
  expect(on('2027-09-30')).toEqual([
    [45, 70, 'recommended'],
    [71, 73, 'discuss'],
  ]);
  expect(on('2027-10-01')).toEqual([
    [45, 71, 'recommended'],
    [72, 73, 'discuss'],
  ]);
});

test('where rules overlap the first wins, and a gap stays a gap', () => {
  const ownRules = [
    { minAge: 50, maxAge: 59, recommendation: 'recommended' },
    { minAge: 45, maxAge: 55, recommendation: 'discuss' },
    { minAge: 65, maxAge: 65, recommendation: 'recommended' },
  ];
  expect(ageBands({ ownRules, relative: 'no' })).toEqual([
    { minAge: 45, maxAge: 49, recommendation: 'discuss' },
    ownRules[0],
    ownRules[2],
  ]);
});
