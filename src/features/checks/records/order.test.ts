import { byId } from '../../../shared/content/lookup';
import { earliestDay, overlap } from '../../../shared/dates';
import { withItem } from '../../../shared/stored';
import { guidanceFor, statusOf } from '../../../shared/testing/guidance';
import { recordOf, TODAY } from '../../../shared/testing/people';
import { redated, unorderedPairs } from './order';

const check = byId(guidanceFor('quebec').checks, 'colorectal');
const pairOf = (stool, scope) => ({
  abnormal: recordOf('colorectal', 'fit', stool, { result: 'abnormal' }),
  settling: recordOf('colorectal', 'colonoscopy', scope, { returnOn: '2031' }),
});
const asked = (record, ...records) => unorderedPairs(record, records, check, TODAY);

const IN_DOUBT = [
  ['2026-03', '2026'],
  ['2026-03-10', '2026'],
  ['2026-01', '2026'],
  ['2026', '2026'],
  ['2026', '2026-12'],
  ['2026', '2026-02-01'],
  ['2026-05', '2026-05'],
  ['2027', '2027'],
];

describe.each(IN_DOUBT)('an abnormal stool test in %s, a colonoscopy in %s', (stool, scope) => {
  const pair = pairOf(stool, scope);
  const { abnormal, settling } = pair;

  test('is asked about, whichever is entered second', () => {
    expect(asked(abnormal, settling)).toEqual([pair]);
    expect(asked(settling, abnormal)).toEqual([pair]);
  });

  test.each([
    ['abnormal', 'toldDate'],
    ['settling', 'followUp'],
  ])('with the %s one first gives %s, and a note does not ask again', (first, reason) => {
    const moved = redated(pair, first, TODAY);
    const records = moved ? withItem([abnormal, settling], moved) : [abnormal, settling];
    expect(statusOf('colorectal', { jurisdiction: 'quebec' }, records).reason).toBe(reason);
    expect([overlap(records[0].doneOn, stool), overlap(records[1].doneOn, scope)]).toEqual([
      true,
      true,
    ]);
    expect(records.filter(({ doneOn }) => earliestDay(doneOn) > TODAY)).toEqual([]);
    for (const record of records) expect(asked({ ...record, note: 'a' }, ...records)).toEqual([]);
  });
});

test.each([
  ['2026-03-10', '2026-06-01'],
  ['2026-03-10', '2026-03-10'],
  ['2025', '2026'],
  ['2026', '2026-12-31'],
  ['2026-01-01', '2026'],
  ['2027', TODAY],
])('%s and %s leave no doubt', (stool, scope) => {
  const { abnormal, settling } = pairOf(stool, scope);
  expect(asked(abnormal, settling)).toEqual([]);
});

test('a result that is changed to abnormal is asked about', () => {
  const { abnormal, settling } = pairOf('2026', '2026');
  expect(asked(abnormal, { ...abnormal, result: 'pending' }, settling)).toHaveLength(1);
});
