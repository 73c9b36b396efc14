import fc from 'fast-check';
import { FAMILY_CANCERS } from '../../shared/stored';
import { readBackup, restore, writeBackup } from '../../shared/stored/backup';
import { profileOf } from '../../shared/testing/people';
import formatTwo from './testing/format-2.json';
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
  result: oneOf('normal', 'unknown', 'abnormal'),
  backToRoutine: fc.boolean(),
  returnOn: fc.option(rough),
  note: fc.option(text),
  createdAt: day,
});
const check = plain({
  tried: fc.array(id),
  hasLetter: fc.boolean(),
  searchedOn: fc.option(day),
  booking: fc.option(
    plain({ day, time: oneOf(null, '09:30'), place: fc.option(text), phone: fc.option(text) }),
  ),
  lastTest: oneOf(null, 'never', 'long_ago', 'unknown'),
  folded: fc.boolean(),
});
const people = (records) =>
  plain({
    profile: plain({
      age: fc.nat(120),
      jurisdiction: id,
      area: fc.option(id),
      bornIn: fc.option(day.map((whole) => whole.slice(0, 7))),
      relativesHad: fc.oneof(oneOf(null, 'unsure'), fc.subarray([...FAMILY_CANCERS])),
      smoking: fc.option(
        plain({
          years: fc.nat(60),
          perDay: oneOf(0.5, 20),
          quitYear: oneOf(null, 1998),
          answeredOn: day,
        }),
      ),
      hadBefore: fc.array(id),
    }).map(profileOf),
    records: fc.array(record, records),
    settings: plain({
      language: oneOf(null, 'en', 'fr'),
      callLanguage: oneOf(null, 'en', 'fr'),
      sendCounts: fc.boolean(),
      locationRefused: fc.boolean(),
      keepAdviceClosed: fc.boolean(),
    }),
    progress: plain({
      exceptions: fc.array(id),
      skipped: fc.array(id),
      newGuidance: oneOf(null, 'unchecked', 'moved'),
      checks: fc.dictionary(id, check, { noNullPrototype: true }),
    }),
    draft: fc.option(fc.dictionary(id, text, { noNullPrototype: true })),
  });

async function survives(person) {
  const device = memoryStorage();
  const app = await opened(device);
  await app.save(() => person);
  const file = Buffer.from(writeBackup(app.state(), '2027-01-06')).toString();
  await app.deleteAll();
  expect(app.state().profile).toBeNull();
  expect(await app.save(restore(readBackup(file)))).toBe(true);
  const { counts, ...restored } = (await opened(device)).data();
  expect(restored).toEqual(person);
}

test('backing up, deleting everything and restoring gives the same data', () =>
  fc.assert(fc.asyncProperty(people({}), survives), { seed: 2027, numRuns: 100 }));

test('it does with 2,000 records', () =>
  fc.assert(fc.asyncProperty(people({ minLength: 2000, maxLength: 2000 }), survives), {
    seed: 2027,
    numRuns: 2,
    endOnFailure: true,
  }));

test('a restore that finds no room changes nothing', async () => {
  const [person] = fc.sample(people({ minLength: 50 }), { seed: 2027, numRuns: 1 });
  const device = memoryStorage(formatTwo);
  device.leaveRoom(500);
  const app = await opened(device);
  expect(await app.save(restore(readBackup(writeBackup(person, '2027-01-06'))))).toBe(false);
  expect([app.state().failure, Object.fromEntries(device.values)]).toEqual(['full', formatTwo]);
});
