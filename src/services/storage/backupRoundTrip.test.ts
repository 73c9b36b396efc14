import fc from 'fast-check';
import { readBackup, writeBackup } from '../../shared/stored/backup';
import { restore } from '../../shared/stored/restore';
import { profileOf } from '../../shared/testing/people';
import formatThree from './testing/format-3.json';
import { memoryStorage } from './testing/memoryStorage';
import { opened } from './testing/opened';

const oneOf = fc.constantFrom;
const plain = (fields) => fc.record(fields, { noNullPrototype: true });
const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  oneOf('a, b; « é »\r\n<b>x</b>', '"}],\n["end"]]}', '\ud83d', '\u2028', ' 007 '),
);
const id = fc.stringMatching(/^[a-z][a-z_/-]{0,8}-\d$/);
const day = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const rough = fc.tuple(day, oneOf(4, 7, 10)).map(([whole, length]) => whole.slice(0, length));
const record = plain({
  id: fc.uuid(),
  checkId: id,
  test: id,
  doneOn: rough,
  result: oneOf('normal', 'unknown', 'abnormal', 'pending'),
  backToRoutine: fc.boolean(),
  followed: fc.boolean(),
  returnOn: fc.option(rough),
  note: fc.option(text),
  createdAt: day,
});
const goal = oneOf('test', 'assessment');
const few = (item, minLength = 0) => fc.array(item, { minLength, maxLength: 3 });
const byId = (item) => fc.dictionary(id, item, { noNullPrototype: true });
const attempt = plain({ route: id, area: fc.option(id), phone: fc.option(text) });
const search = plain({
  checkId: id,
  tried: few(attempt),
  hasLetter: fc.boolean(),
  waits: few(plain({ goal, awaits: id, from: fc.option(attempt), since: day, chaseOn: day })),
  searchedOn: fc.option(day),
});
const appointment = plain({
  id,
  checks: few(plain({ checkId: id, goal }), 1),
  day,
  time: oneOf(null, '09:30'),
  place: fc.option(text),
  phone: fc.option(text),
  extension: fc.option(text),
});
const profile = plain({
  age: fc.nat(120),
  jurisdiction: id,
  area: fc.option(id),
  bornIn: fc.option(day.map((whole) => whole.slice(0, 7))),
  relativesHad: fc.oneof(oneOf(null, 'unsure'), few(id)),
  smoking: fc.option(
    plain({
      years: fc.nat(60),
      perDay: oneOf(0.5, 20),
      quitYear: oneOf(null, 1998),
      answeredOn: day,
    }),
  ),
  relativeDetails: byId(
    plain({ count: oneOf(1, 2), youngestAge: fc.option(fc.nat(99)), unusual: fc.boolean() }),
  ),
  health: fc.option(few(id)),
  hadBefore: few(id),
  assessed: byId(oneOf('routine', 'followed')),
}).map(profileOf);
const person = (records) =>
  plain({
    id: fc.oneof(fc.uuid(), oneOf('settings', 'end', '"],\n')),
    name: fc.option(text),
    profile,
    draft: fc.option(byId(text)),
    records: fc.array(record, records),
    searches: few(search),
    appointments: few(appointment),
    choices: plain({
      exceptions: few(id),
      skipped: few(id),
      lastTests: byId(oneOf('never', 'long_ago', 'unknown')),
      declined: byId(fc.option(day)),
      newGuidance: oneOf(null, 'unchecked', 'moved'),
      interpreter: fc.option(text),
      seenOn: fc.option(day),
    }),
  });
const household = (records, maxLength = 3) =>
  plain({
    settings: plain({
      language: oneOf(null, 'en', 'fr'),
      callLanguage: oneOf(null, 'en', 'fr'),
      sendCounts: fc.boolean(),
      locationRefused: fc.boolean(),
      keepAdviceClosed: fc.boolean(),
      lastPerson: fc.option(id),
    }),
    people: fc.uniqueArray(person(records), { minLength: 1, maxLength, selector: (it) => it.id }),
  });

async function survives(data) {
  const device = memoryStorage();
  const app = await opened(device);
  expect(await app.save(() => data)).toBe(true);
  const file = Buffer.from(writeBackup(app.state(), '2027-01-06')).toString();
  await app.deleteAll();
  expect(app.state().people).toEqual([]);
  expect(await app.save(restore(readBackup(file)))).toBe(true);
  const { counts, ...restored } = (await opened(device)).data();
  expect(restored).toEqual(data);
}

test('backing up, deleting everything and restoring gives the same data', () =>
  fc.assert(fc.asyncProperty(household({}), survives), { seed: 2027, numRuns: 100 }));

test('it does with 2,000 records', () =>
  fc.assert(fc.asyncProperty(household({ minLength: 2000, maxLength: 2000 }, 1), survives), {
    seed: 2027,
    numRuns: 2,
    endOnFailure: true,
  }));

test('a restore that finds no room changes nothing', async () => {
  const [data] = fc.sample(household({ minLength: 50 }), { seed: 2027, numRuns: 1 });
  const device = memoryStorage(formatThree);
  device.leaveRoom(500);
  const app = await opened(device);
  expect(await app.save(restore(readBackup(writeBackup(data, '2027-01-06'))))).toBe(false);
  expect([app.state().failure, Object.fromEntries(device.values)]).toEqual(['full', formatThree]);
});
