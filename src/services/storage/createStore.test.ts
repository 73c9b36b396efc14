import {
  CheckRecordSchema,
  DEFAULT_SETTINGS,
  deleteRecord,
  editProfile,
  editRecord,
  forPerson,
  NO_COUNTS,
  putAppointment,
  putRecord,
  recordTest,
  setDeclined,
  setSettings,
} from '../../shared/stored';
import { FORMAT } from '../../shared/stored/formats';
import { appointmentOf, profileOf, recordOf } from '../../shared/testing/people';
import { createStore } from './createStore';
import { KEYS } from './keys';
import { STORED_IN_FORMAT_3 as sample } from './testing/expected';
import formatThree from './testing/format-3.json';
import { memoryStorage } from './testing/memoryStorage';
import { opened } from './testing/opened';
import { fromStored, toStored } from './testing/storedValues.mjs';

const another = recordOf('lung', 'ct', '2026-09-15');
const { records: RECORDS } = sample.people[0];
const NEWER = `{"format":${FORMAT + 1},"data":{}}`;
const NOTHING_STORED = { settings: DEFAULT_SETTINGS, people: [], counts: NO_COUNTS };
const OPTED_OUT = { ...NOTHING_STORED, settings: { ...DEFAULT_SETTINGS, sendCounts: false } };

test('what format 3 stored opens whole, and opening writes nothing', async () => {
  const device = memoryStorage(formatThree);
  const app = await opened(device);
  expect([app.state().phase, app.damaged(), app.data()]).toEqual(['ready', [], sample]);
  expect(app.quarantined()).toEqual(['["record",{"id":"4d1']);
  expect(device.setItem).not.toHaveBeenCalled();
});

test('a first launch finds nothing, and writes nothing', async () => {
  const device = memoryStorage();
  expect([(await opened(device)).data(), device.values.size]).toEqual([NOTHING_STORED, 0]);
});

test('the app writes exactly the sample', async () => {
  const device = memoryStorage(formatThree);
  const app = await opened(device);
  const { settings, people, counts } = fromStored(formatThree);
  await app.save(() => NOTHING_STORED);
  await app.save(() => ({ settings, people, counts }));
  expect(Object.fromEntries(device.values)).toEqual(formatThree);
});

test('ids and facts that this release does not know are kept', async () => {
  const from = { route: 'moon/a/b', area: 'far side', phone: null };
  const wait = { goal: 'test', awaits: 'drone', from, since: '2027-01-04', chaseOn: '2027-01-11' };
  const future = {
    profile: {
      ...profileOf(),
      jurisdiction: 'moon',
      area: 'far side',
      relativesHad: ['pancreatic'],
      relativeDetails: { pancreatic: { count: 1, youngestAge: 60, unusual: false } },
      health: ['radiation'],
      hadBefore: ['skin'],
      assessed: { skin: 'followed' },
      sunburns: { often: true, at: [12, 14] },
    },
    records: [recordOf('skin', 'photo', '2026')],
    searches: [{ checkId: 'skin/mole', tried: [from], waits: [wait] }],
    appointments: [appointmentOf('skin', '2027-02-01')],
    choices: { exceptions: ['noAir'], lastTests: { eye: 'never' }, declined: { ear: null } },
  };
  const device = memoryStorage(toStored(future));
  const edit = editProfile({ hasFamilyDoctor: true }, future.profile.updatedAt);
  expect(await (await opened(device)).savePerson(edit)).toBe(true);
  const app = await opened(device);
  const profile = { ...future.profile, hasFamilyDoctor: true };
  expect([app.person(), app.quarantined()]).toMatchObject([{ ...future, profile }, []]);
});

test('a save made during a slow first read waits for it, and loses nothing', async () => {
  const device = memoryStorage(formatThree);
  let answer;
  device.getMany.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  const app = createStore(device);
  void app.load();
  const saved = app.saveQuietly(({ counts }) => ({ counts: { ...counts, lastTriedOn: null } }));
  await new Promise((resolve) => setTimeout(resolve, 10));
  expect(app.store.getState().phase).toBe('loading');
  expect(device.setItem).not.toHaveBeenCalled();
  answer(formatThree);
  expect(await saved).toBe(true);
  expect((await opened(device)).person().records).toEqual(RECORDS);
});

test('with the clock set back a year, nothing stored is refused', async () => {
  jest.useFakeTimers({ now: new Date('2025-01-06T12:00:00') });
  const app = await opened(memoryStorage(formatThree));
  jest.useRealTimers();
  expect([app.damaged(), app.data()]).toEqual([[], sample]);
});

describe('what did not change', () => {
  test('is the same object after a save here, a save elsewhere and a read', async () => {
    const device = memoryStorage(formatThree);
    const [app, other] = [await opened(device), await opened(device)];
    const [before, person] = [app.state(), app.person()];
    await app.savePerson(putRecord(another));
    expect(app.person().choices).toBe(person.choices);
    const { records } = app.person();
    await other.savePerson(setDeclined('lung', '2027-01-06'));
    await app.load();
    const after = app.state();
    expect(app.person().choices.declined.lung).toBe('2027-01-06');
    for (const part of ['settings', 'counts', 'quarantined']) {
      expect(after[part]).toBe(before[part]);
    }
    for (const part of ['profile', 'searches', 'appointments']) {
      expect(app.person()[part]).toBe(person[part]);
    }
    expect(after.people[1]).toBe(before.people[1]);
    expect(app.person().records).toBe(records);
    expect(records[0]).toBe(person.records[0]);
    await app.load();
    expect(app.state()).toBe(after);
  });

  test('is not parsed or validated again', async () => {
    const records = Array.from({ length: 500 }, (_, id) => ({ ...another, id: `r${id}` }));
    const app = await opened(memoryStorage(toStored({ profile: profileOf(), records })));
    const spies = [jest.spyOn(JSON, 'parse'), jest.spyOn(CheckRecordSchema, '~run')];
    await app.savePerson(putRecord({ ...another }));
    const calls = spies.map((spy) => spy.mock.calls.length);
    jest.restoreAllMocks();
    expect([app.person().records.length, calls]).toEqual([501, [0, 1]]);
  });
});

describe('two windows', () => {
  async function both() {
    const device = memoryStorage(formatThree);
    return [await opened(device), await opened(device), () => opened(device)];
  }

  test('that save in turn keep the records of each other', async () => {
    const [one, two, reopen] = await both();
    await one.savePerson(putRecord(another));
    await two.savePerson(putRecord({ ...another, id: 'b' }));
    expect((await reopen()).person().records).toHaveLength(RECORDS.length + 2);
  });

  test('that edit one record keep both the mark and the note', async () => {
    const [one, two, reopen] = await both();
    const { id } = RECORDS[0];
    await one.savePerson(editRecord(id, { result: 'abnormal' }));
    await two.savePerson(editRecord(id, { note: 'Called' }));
    expect((await reopen()).person().records[0]).toMatchObject({
      result: 'abnormal',
      note: 'Called',
    });
  });

  test("refuse a save after the other's deletion", async () => {
    const [one, two, reopen] = await both();
    await one.savePerson(deleteRecord(RECORDS[0].id));
    expect(await two.savePerson(editRecord(RECORDS[0].id, { note: 'Called' }))).toBe(false);
    await one.deleteAll();
    expect(await two.savePerson(recordTest(another))).toBe(false);
    expect(two.state()).toMatchObject({ failure: 'gone', people: [] });
    expect((await reopen()).data()).toEqual(NOTHING_STORED);
  });
});

describe('a save that fails', () => {
  const forFirst = (change) => forPerson('first', change);

  test('stores none of the change, however little room is missing', async () => {
    const outcomes = new Set();
    for (let room = 0; room <= 400; room += 20) {
      const choices = { declined: { lung: null } };
      const device = memoryStorage(toStored({ profile: profileOf(), choices }));
      device.leaveRoom(room);
      const app = await opened(device);
      const saved = await app.savePerson(recordTest(another));
      const person = (await opened(device)).person();
      const declined = 'lung' in person.choices.declined;
      outcomes.add([saved, app.state().failure, person.records.length, declined].join());
    }
    expect([...outcomes]).toEqual(['false,full,0,true', 'true,,1,false']);
  });

  test.each([
    ['invalid', forFirst(putRecord({ ...another, doneOn: '2026-02-31' }))],
    ['invalid', forFirst(putAppointment(appointmentOf('lung', 'soon')))],
    ['invalid', forFirst(({ records }) => ({ appointments: records }))],
    ['invalid', ({ people }) => ({ people: [...people, people[0]] })],
    ['invalid', () => ({ people: [], counts: { pending: [{ event: 'age' }] } })],
    [
      'full',
      forFirst(putRecord(another)),
      new Error('database or disk is full (code 13 SQLITE_FULL)'),
    ],
    ['blocked', forFirst(putRecord(another)), new Error('The operation is insecure.')],
  ])('names its cause, %s, and changes nothing', async (failure, change, error = undefined) => {
    const device = memoryStorage(formatThree);
    const app = await opened(device);
    if (error) device.setItem.mockRejectedValueOnce(error);
    expect(await app.save(change)).toBe(false);
    expect([app.state().failure, app.data()]).toEqual([failure, sample]);
    expect(Object.fromEntries(device.values)).toEqual(formatThree);
    expect(await app.savePerson(putRecord(another))).toBe(true);
    expect(app.state().failure).toBeNull();
  });

  test('because a newer release has written says so, and leaves its data alone', async () => {
    const device = memoryStorage(formatThree);
    const app = await opened(device);
    device.values.set(KEYS.data, NEWER);
    expect(await app.savePerson(putRecord(another))).toBe(false);
    expect(app.state().failure).toBe('newerFormat');
    expect((await opened(device)).state().phase).toBe('newerFormat');
    expect(device.setItem).not.toHaveBeenCalled();
  });
});

test('a read that fails once is tried again', async () => {
  const device = memoryStorage(formatThree);
  device.getMany.mockRejectedValueOnce(new Error('busy'));
  expect((await opened(device)).data()).toEqual(sample);
});

test('a read that keeps failing is reported, writes nothing, and can be retried', async () => {
  const device = memoryStorage(formatThree);
  for (let read = 0; read < 4; read++) device.getMany.mockRejectedValueOnce(new Error('busy'));
  const app = await opened(device);
  expect(app.state().phase).toBe('readFailed');
  expect(await app.save(setSettings({ language: 'en' }))).toBe(false);
  expect(device.setItem).not.toHaveBeenCalled();
  await app.load();
  expect(app.data()).toEqual(sample);
});

describe('"Delete all my data"', () => {
  test('leaves no key, quarantined items included', async () => {
    const damaged = formatThree[KEYS.data].replace('"fit"', 'fit');
    const device = memoryStorage({ ...formatThree, [KEYS.data]: damaged });
    const app = await opened(device);
    expect(await app.deleteAll()).toBe(true);
    expect(device.values.size).toBe(0);
    expect(app.state()).toMatchObject({ ...NOTHING_STORED, quarantined: [] });
  });

  test('keeps an opt-out, and nothing else', async () => {
    const device = memoryStorage(formatThree);
    const app = await opened(device);
    await app.save(setSettings({ sendCounts: false }));
    await app.deleteAll();
    expect(Object.fromEntries(device.values)).toEqual(toStored({ settings: OPTED_OUT.settings }));
    expect((await opened(device)).data()).toEqual(OPTED_OUT);
  });

  test('opens the app on data that it could not read, with counts off', async () => {
    const app = await opened(memoryStorage({ [KEYS.data]: NEWER }));
    await app.deleteAll();
    expect([app.state().phase, app.data()]).toEqual(['ready', OPTED_OUT]);
  });

  test('says so when it fails', async () => {
    const device = memoryStorage(formatThree);
    const app = await opened(device);
    device.removeMany.mockRejectedValueOnce(new Error('busy'));
    expect(await app.deleteAll()).toBe(false);
    expect([app.state().failure, app.data()]).toEqual(['deleteFailed', sample]);
  });
});
