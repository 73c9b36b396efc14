import { planViewOf } from '../../../services/plan/planView';
import { overviewOf } from '../../../shared/screening';
import { guidanceFor } from '../../../shared/testing/guidance';
import { appointmentOf, personOf, recordOf, TODAY } from '../../../shared/testing/people';
import { groupsOf } from './groups';

const guidance = guidanceFor('international');
const ids = (views) => views.map(({ check }) => check.id);
/** Named, so that a new check changes none of these examples. */
const CANCERS = ['breast', 'cervix', 'colorectal', 'lung', 'prostate'];
const isCancer = ({ checkId }) => CANCERS.includes(checkId);

function laidOut(answers, records = [], { keep = isCancer, ...more } = {}) {
  const person = personOf({ health: [], ...answers }, { records, ...more });
  const checks = planViewOf(person, guidance, TODAY).checks.filter(({ status }) => keep(status));
  return {
    groups: groupsOf(checks).map(({ group, views }) => [group, ids(views)]),
    overview: overviewOf(checks, person.profile),
  };
}

const abnormal = (checkId, test) => recordOf(checkId, test, TODAY, { result: 'abnormal' });
const fit = recordOf('colorectal', 'fit', TODAY);

test('a follow-up is pinned on top, and dates come before start ages', () => {
  const records = [recordOf('cervix', 'hpv', TODAY), abnormal('colorectal', 'fit')];
  expect(laidOut({ age: 35, hasBreasts: 'yes', hasCervix: 'yes' }, records).groups).toEqual([
    ['follow_up', ['colorectal']],
    ['later', ['cervix', 'breast']],
  ]);
});

test('the sooner date comes first', () => {
  const records = [recordOf('breast', 'mammogram', TODAY), { ...fit, doneOn: '2026-01-06' }];
  expect(laidOut({ hasBreasts: 'yes' }, records).groups).toEqual([
    ['later', ['colorectal', 'breast']],
  ]);
});

test('a check beyond cancer sits in the same groups', () => {
  const keep = ({ checkId }) => ['blood_pressure', 'colorectal'].includes(checkId);
  expect(laidOut({}, [], { keep }).groups).toEqual([['due', ['colorectal', 'blood_pressure']]]);
  expect(laidOut({}, [abnormal('blood_pressure', 'bp')], { keep }).groups).toEqual([
    ['follow_up', ['blood_pressure']],
    ['due', ['colorectal']],
  ]);
});

test('deciding against a check sets it aside, but never its follow-up', () => {
  const choices = { declined: { colorectal: TODAY } };
  expect(laidOut({}, [], { choices }).groups).toEqual([['declined', ['colorectal']]]);
  expect(laidOut({}, [abnormal('colorectal', 'fit')], { choices })).toMatchObject({
    groups: [['follow_up', ['colorectal']]],
    overview: { kind: 'toDo', counts: { toDo: 1, declined: 0 } },
  });
});

test('the empty state shows only when nothing is due, dated or to discuss', () => {
  const overview = (...given) => laidOut(...given).overview;
  expect(overview({ age: 19, hasCervix: 'yes' })).toMatchObject({ kind: 'empty', firstAge: 30 });
  expect(overview({ age: 90 })).toMatchObject({ kind: 'empty', firstAge: null });
  expect(overview({ age: 45, hasBreasts: 'unspecified' })).toMatchObject({
    kind: 'nothingNow',
    counts: { choice: 1 },
  });
  expect(overview({ age: 55 }, [fit])).toMatchObject({ kind: 'upToDate', counts: { covered: 1 } });
});

test.each([
  ['booked', { appointments: [appointmentOf('breast', '2027-03-18')] }, 'underWay', 1],
  ['set aside', { choices: { declined: { breast: TODAY } } }, 'nothingNow', 0],
])('nobody is up to date while a due check is only %s', (_, more, kind, booked) => {
  const { overview } = laidOut({ hasBreasts: 'yes' }, [fit], more);
  expect(overview).toMatchObject({ kind, counts: { toDo: 0, covered: 1, booked } });
});
