import { guidanceFor, planOf } from '../../../shared/testing/guidance';
import { profileOf, recordOf, TODAY } from '../../../shared/testing/people';
import { arrange, overviewOf } from './groups';

const { checks } = guidanceFor('international');
const ids = (statuses) => statuses.map(({ checkId }) => checkId);
/** Named, so that a new check changes none of these examples. */
const CANCERS = ['breast', 'cervix', 'colorectal', 'lung', 'prostate'];
const isCancer = ({ checkId }) => CANCERS.includes(checkId);

function laidOut(answers, records = [], { progress: given = {}, keep = isCancer } = {}) {
  const statuses = planOf(profileOf(answers), records).statuses.filter(keep);
  const entries = Object.entries(given).map(([id, it]) => [id, { ...NOT_STARTED, ...it }]);
  const progress = { ...NOTHING_STORED.progress, checks: Object.fromEntries(entries) };
  const { shown, groups, others, folded } = arrange(statuses, checks, progress);
  return {
    groups: groups.map((entry) => [entry.group, ids(entry.statuses)]),
    others: ids(others),
    folded: ids(folded),
    overview: overviewOf(statuses, shown, progress),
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
  const progress = { colorectal: { folded: true } };
  expect(laidOut({}, [], { progress })).toMatchObject({ groups: [], folded: ['colorectal'] });
  expect(laidOut({}, [abnormal('colorectal', 'fit')], { progress })).toMatchObject({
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
  ['booked', { booking: { day: '2027-03-18', time: null, place: null, phone: null } }, 1],
  ['folded away', { folded: true }, 0],
])('nobody is up to date while a due check is only %s', (_, breast, booked) => {
  const { overview } = laidOut({ hasBreasts: 'yes' }, [fit], { progress: { breast } });
  expect(overview).toMatchObject({ kind: 'nothingNow', toDo: 0, upToDate: 1, booked });
});
