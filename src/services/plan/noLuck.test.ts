import { noteNoLuck } from '../../shared/access';
import { matterOf } from '../../shared/screening';
import { deleteRecord, editRecord, recordTest, setVerdict } from '../../shared/stored';
import { personOf, recordOf, TODAY } from '../../shared/testing/people';
import { now } from '../device/clock';
import { savePerson } from '.';
import { plan, start } from './testing/started';

const ANSWERS = { jurisdiction: 'quebec', area: '13', hasCervix: 'yes' };
const hpv = (doneOn, result) => recordOf('cervix', 'hpv', doneOn, { id: 'hpv', result });
const errand = () => plan().errands.find(({ checkId }) => checkId === 'cervix');

/** Every route says no. */
async function refusedAfter(records) {
  await start(personOf(ANSWERS, { records }));
  while (!errand().journey.exhausted) await savePerson(noteNoLuck(errand(), TODAY));
}

const toRoutine = (person) => {
  const { guidance } = plan();
  const check = guidance.checks.find(({ id }) => id === 'cervix');
  const matter = matterOf(check, { ...person, today: TODAY }, guidance);
  return setVerdict(matter, { verdict: 'routine' }, now())(person);
};

test.each([
  [
    'a result to its follow-up',
    [hpv('2026-03', 'pending')],
    editRecord('hpv', { result: 'abnormal' }),
    'follow_up',
  ],
  [
    'a result to the next test',
    [hpv('2020', 'pending')],
    editRecord('hpv', { result: 'normal' }),
    'screen',
  ],
  [
    'a result that was entered by mistake',
    [hpv('2026-03', 'pending')],
    deleteRecord('hpv'),
    'screen',
  ],
  [
    'a test to the follow-up of an older one',
    [],
    recordTest(hpv('2026-03', 'abnormal')),
    'follow_up',
  ],
  ['a test to the result of an older one', [], recordTest(hpv('2026-03', 'pending')), 'result'],
  ['a follow-up to routine screening', [hpv('2020', 'abnormal')], toRoutine, 'screen'],
])('no luck does not carry over from %s', async (_, records, change, purpose) => {
  await refusedAfter(records);
  await savePerson(change);
  const { situation, journey } = errand();
  expect([situation.status.purpose, journey.tried.map(({ id }) => id)]).toEqual([purpose, []]);
});

test.each([
  ['an old test is added', [], recordTest(hpv('2015', 'normal'))],
  ['a note is edited', [hpv('2026-03', 'abnormal')], editRecord('hpv', { note: 'Dr Roy' })],
  [
    'another check needs a follow-up',
    [],
    recordTest(recordOf('colorectal', 'fit', '2026', { result: 'abnormal' })),
  ],
])('no luck stands when %s', async (_, records, change) => {
  await refusedAfter(records);
  await savePerson(change);
  expect(errand().journey.exhausted).toBe(true);
});
