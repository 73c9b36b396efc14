import { planViewOf } from '../../../services/plan/planView';
import { guidanceFor } from '../../../shared/testing/guidance';
import { appointmentOf, personOf, recordOf, TODAY } from '../../../shared/testing/people';
import { arrange, overviewOf } from './groups';

const guidance = guidanceFor('international');
const ids = (views) => views.map(({ check }) => check.id);
/** Named, so that a new check changes none of these examples. */
const CANCERS = ['breast', 'cervix', 'colorectal', 'lung', 'prostate'];
const isCancer = ({ checkId }) => CANCERS.includes(checkId);

function laidOut(answers, records = [], { keep = isCancer, ...more } = {}) {
  const { statuses, checks } = planViewOf(personOf(answers, { records, ...more }), guidance, TODAY);
  const { shown, groups, others, folded } = arrange(checks.filter(({ status }) => keep(status)));
  return {
    groups: groups.map((entry) => [entry.group, ids(entry.views)]),
    others: ids(others),
    folded: ids(folded),
    overview: overviewOf(statuses.filter(keep), shown),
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

test('a check beyond cancer is a row, until it needs a follow-up', () => {
  const keep = ({ checkId }) => checkId === 'blood_pressure';
  expect(laidOut({}, [], { keep })).toMatchObject({ groups: [], others: ['blood_pressure'] });
  expect(laidOut({}, [abnormal('blood_pressure', 'bp')], { keep })).toMatchObject({
    groups: [['follow_up', ['blood_pressure']]],
    others: [],
  });
});

test('"Not for me now" folds a check away, but never its follow-up', () => {
  const choices = { declined: { colorectal: TODAY } };
  expect(laidOut({}, [], { choices })).toMatchObject({ groups: [], folded: ['colorectal'] });
  expect(laidOut({}, [abnormal('colorectal', 'fit')], { choices })).toMatchObject({
    folded: [],
    overview: { kind: 'toDo', toDo: 1 },
  });
});

test('the empty state shows only when nothing is due, dated or to discuss', () => {
  const overview = (...given) => laidOut(...given).overview;
  expect(overview({ age: 19, hasCervix: 'yes' })).toMatchObject({ kind: 'empty', firstAge: 30 });
  expect(overview({ age: 90 })).toMatchObject({ kind: 'empty', firstAge: null });
  expect(overview({ age: 45, hasBreasts: 'unspecified' })).toMatchObject({
    kind: 'nothingNow',
    toDiscuss: 1,
  });
  expect(overview({ age: 55 }, [fit])).toMatchObject({ kind: 'upToDate', upToDate: 1 });
});

test.each([
  ['booked', { appointments: [appointmentOf('breast', '2027-03-18')] }, 1],
  ['folded away', { choices: { declined: { breast: TODAY } } }, 0],
])('nobody is up to date while a due check is only %s', (_, more, booked) => {
  const { overview } = laidOut({ hasBreasts: 'yes' }, [fit], more);
  expect(overview).toMatchObject({ kind: 'nothingNow', toDo: 0, upToDate: 1, booked });
});
