import { profileOf, TODAY } from '../../../shared/testing/people';
import { timelineOf } from './timeline';

const status = (checkId, more) => ({
  checkId,
  need: 'covered',
  nextDue: null,
  startsAtAge: null,
  recommendedAtAge: null,
  ...more,
});
const dueIn = (year) => status(`in ${year}`, { nextDue: `${year}-06-01` });
const stops = (statuses, answers) =>
  timelineOf(statuses, profileOf(answers), TODAY).map(({ year, andLater, checkIds }) => [
    `${year ?? 'now'}${andLater ? '+' : ''}`,
    ...checkIds,
  ]);

test('there is no line when nothing has a time', () => {
  expect(stops([status('talk', { need: 'choice' })])).toEqual([]);
});

test('what is overdue or needs a follow-up is now, and quiet years fill the line', () => {
  const statuses = [
    status('overdue', { need: 'due', nextDue: '2024-01-01' }),
    status('abnormal', { need: 'follow_up' }),
    dueIn(2027),
    dueIn(2037),
  ];
  expect(stops(statuses)).toEqual([
    ['now', 'overdue', 'abnormal'],
    ['2027', 'in 2027'],
    ['2028'],
    ['2029'],
    ['2037', 'in 2037'],
  ]);
});

test('a start age falls in the year of that birthday', () => {
  const starts = [status('starts', { need: 'later', startsAtAge: 50 })];
  expect(stops(starts, { age: 45 })).toContainEqual(['2032', 'starts']);
  expect(stops(starts, { age: 45, bornIn: '1981-06' })).toContainEqual(['2031', 'starts']);
});

test('the last stop holds the years beyond it, and says so only then', () => {
  const four = [2028, 2029, 2030, 2032].map(dueIn);
  expect(stops(four).at(-1)).toEqual(['2032', 'in 2032']);
  expect(stops([...four, dueIn(2037)]).at(-1)).toEqual(['2032+', 'in 2032', 'in 2037']);
});
