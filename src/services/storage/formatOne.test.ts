import { putRecord } from '../../shared/stored';
import { FORMAT } from '../../shared/stored/formats';
import { recordOf } from '../../shared/testing/people';
import { KEYS, OLD_KEYS } from './keys';
import { STORED_IN_FORMAT_1 as MIGRATED } from './testing/expected';
import formatOne from './testing/format-1.json';
import { memoryStorage } from './testing/memoryStorage';
import { opened } from './testing/opened';
import { fromStored } from './testing/storedValues.mjs';

const [person] = MIGRATED.people;
const changed = (key, edit) => memoryStorage({ ...formatOne, [key]: edit(formatOne[key]) });

test('what format 1 stored opens whole, and is stored in the current format', async () => {
  const device = memoryStorage(formatOne);
  const app = await opened(device);
  expect([app.data(), app.damaged()]).toEqual([MIGRATED, []]);
  expect([...device.values.keys()]).toEqual([KEYS.data, KEYS.counts]);
  const { settings, people, counts } = fromStored(Object.fromEntries(device.values));
  expect({ settings, people, counts }).toEqual(MIGRATED);
});

test('0.1.0 reads the migrated value as a newer format', async () => {
  const device = memoryStorage(formatOne);
  await opened(device);
  expect(JSON.parse(device.values.get('checkup-guide/records'))).toEqual({
    format: FORMAT,
    data: expect.any(Array),
  });
});

test.each([0, 1, 2, 3])(
  'a migration stopped after removing %i old keys loses nothing',
  async (n) => {
    const device = memoryStorage(formatOne);
    device.removeMany.mockImplementationOnce(async (keys) => {
      keys.slice(0, n).forEach((key) => device.values.delete(key));
      throw new Error('killed');
    });
    await opened(device);
    expect((await opened(device)).data()).toEqual(MIGRATED);
    expect(device.values.size).toBe(2);
  },
);

test('with no room to migrate, the app opens, and migrates once there is room', async () => {
  const device = memoryStorage(formatOne);
  device.leaveRoom(0);
  const app = await opened(device);
  expect([app.state().phase, app.state().failure, app.data()]).toEqual(['ready', null, MIGRATED]);
  const add = putRecord(recordOf('lung', 'ct', '2026'));
  expect([await app.savePerson(add), app.state().failure]).toEqual([false, 'full']);
  expect(Object.fromEntries(device.values)).toEqual(formatOne);
  device.leaveRoom(2000);
  expect(await app.savePerson(add)).toBe(true);
  expect([(await opened(device)).person().records.length, device.values.size]).toEqual([3, 2]);
});

test('with no room to migrate, deleting everything still works and keeps an opt-out', async () => {
  const device = changed(OLD_KEYS.settings, (raw) => raw.replace('true', 'false'));
  device.values.delete(KEYS.data);
  device.leaveRoom(0);
  expect(await (await opened(device)).deleteAll()).toBe(true);
  expect((await opened(device)).state()).toMatchObject({
    people: [],
    settings: { sendCounts: false },
  });
  expect(device.values.size).toBe(1);
});

test.each([
  ['cut short', (raw) => raw.slice(0, -40), [0]],
  ['cut after the last record', (raw) => raw.slice(0, -1), [0, 1]],
  ['with a quote missing', (raw) => raw.replace('"mammogram"', '"mammogram'), [1]],
  ['with one of 2026-02-31', (raw) => raw.replace('2026-01-06', '2026-02-31'), [1]],
  ['emptied', () => '', []],
])('of records %s, the sound ones open', async (_, damage, sound) => {
  const device = changed(KEYS.data, damage);
  await opened(device);
  const app = await opened(device);
  const records = sound.map((at) => person.records[at]);
  expect(app.data()).toEqual({ ...MIGRATED, people: [{ ...person, records }] });
  expect(app.damaged()).toEqual(['records']);
});

test.each([
  (raw) => raw.replace('"checks":{', '"checks":{"lung":{"tried":7},'),
  (raw) => raw.replace(/\}\}\}$/, ',"lung":{"tried":7'),
])('one damaged entry of progress costs only itself, and is kept', async (damage) => {
  const device = changed(OLD_KEYS.progress, damage);
  await opened(device);
  const app = await opened(device);
  expect([app.data(), app.damaged()]).toEqual([MIGRATED, ['progress']]);
  expect(app.quarantined()).toEqual([expect.stringContaining('{"tried":7')]);
});

test('unreadable settings never turn usage counts back on', async () => {
  const app = await opened(changed(OLD_KEYS.settings, (raw) => raw.slice(0, 20)));
  expect([app.state().settings.sendCounts, app.damaged()]).toEqual([false, ['settings']]);
});

test('settings that were never changed are no opt-out', async () => {
  const app = await opened(changed(OLD_KEYS.settings, () => null));
  expect([app.state().settings.sendCounts, app.damaged()]).toEqual([true, []]);
});

test('what format 1 kept aside stays kept', async () => {
  const device = changed(OLD_KEYS.keptAside, () => '{"key":"a","raw":"b"}\n');
  await opened(device);
  const app = await opened(device);
  expect([app.damaged(), app.quarantined()]).toEqual([[], ['{"key":"a","raw":"b"}\n']]);
});
