import { planOf } from '../testing/guidance';
import { profileOf, recordOf, TODAY } from '../testing/people';
import { overviewOf } from '.';

const RECENT = [
  recordOf('blood_pressure', 'bp', '2026-12'),
  recordOf('colorectal', 'fit', '2026-12'),
  recordOf('cholesterol', 'lipids', '2026-12'),
];

/** The headline of a Quebec woman who answered everything, and whose routine tests are recent. */
function headline(answers, records = RECENT, declined = []) {
  const profile = profileOf({ jurisdiction: 'quebec', sex: 'female', health: [], ...answers });
  const checks = planOf(profile, records).statuses.map((status) => {
    const isDeclined = declined.includes(status.checkId);
    const stage = status.goals.length > 0 && !isDeclined ? 'toDo' : undefined;
    return { status, declined: isDeclined, stage };
  });
  return overviewOf(checks, profile).kind;
}

const parent = { familyCancer: 'yes', relativesHad: ['colorectal'] };
const smoker = (years) => ({
  everSmoked: true,
  smoking: { years, perDay: 20, quitYear: null, answeredOn: TODAY },
});
const england = { jurisdiction: 'gb-eng', age: 57, everSmoked: true };
const breastsUnsaid = { age: 38, hasBreasts: 'unspecified' };
const australia = { jurisdiction: 'au', age: 50 };

test.each([
  ['a parent had bowel cancer, at 44', { age: 44 }, parent, 'toDo'],
  ['30 pack-years were never scanned', { age: 57 }, smoker(30), 'toDo'],
  ['the sex question is unanswered at 66', { age: 66 }, { sex: null }, 'unknown'],
  ['the health question is unanswered', {}, { health: null }, 'unknown'],
  ['the family question is unanswered', {}, { familyCancer: 'yes' }, 'unknown'],
  [
    'the years of smoking are unanswered',
    { ...england, ...smoker(5) },
    { smoking: null },
    'unknown',
  ],
  [
    'a risk concerns an unspecified organ',
    breastsUnsaid,
    { ...parent, relativesHad: ['ovarian'] },
    'unknown',
  ],
  [
    'their weight could make a test due',
    { ...australia, overweight: 'no' },
    { overweight: null },
    'unknown',
  ],
  [
    'a diagnosis is followed',
    {},
    { hadBefore: ['diabetes'], assessed: { diabetes: 'followed' } },
    'nothingNow',
  ],
])('someone who is up to date no longer is when %s', (_, person, change, kind) => {
  expect([headline(person), headline({ ...person, ...change })]).toEqual(['upToDate', kind]);
});

test('a blood pressure reading from 2005 is a thing to do', () => {
  expect(headline({}, [recordOf('blood_pressure', 'bp', '2005'), ...RECENT.slice(1)])).toBe('toDo');
});

test('declining a choice leaves them up to date, and declining a recommended test does not', () => {
  expect(headline({ age: 60, hasProstate: 'yes' }, RECENT, ['prostate'])).toBe('upToDate');
  expect(headline({ age: 60, hasBreasts: 'yes' }, RECENT, ['breast'])).toBe('nothingNow');
});

test('choices alone are not being up to date', () => {
  expect(headline({ age: 22, hasCervix: 'yes' }, [])).toBe('nothingNow');
});
