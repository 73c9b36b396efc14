import { deleteRecord, editRecord, putRecord, recordTest } from '../../shared/stored';
import { setSettings } from '../../shared/stored/changes';
import { profileOf, recordOf } from '../../shared/testing/people';
import { createStore } from './createStore';
import { KEYS } from './keys';
import formatTwo from './testing/format-2.json';
import { memoryStorage } from './testing/memoryStorage';
import { opened } from './testing/opened';
import { fromStored, toStored } from './testing/storedValues.mjs';

const another = recordOf('lung', 'ct', '2026-09-15');
const sample = fromStored(formatTwo);
const OPTED_OUT = {
  ...NOTHING_STORED,
  settings: { ...NOTHING_STORED.settings, sendCounts: false },
};

test('what format 2 stored opens whole, and opening writes nothing', async () => {
  const device = memoryStorage(formatTwo);
  const app = await opened(device);
  expect(app.state()).toMatchObject({ phase: 'ready', damaged: [], profile: { age: 58 } });
  expect(app.data()).toEqual(sample);
  expect(device.setItem).not.toHaveBeenCalled();
});

test('the app writes exactly the sample', async () => {
  const device = memoryStorage();
  await (await opened(device)).save(() => sample);
  expect(Object.fromEntries(device.values)).toEqual(formatTwo);
  expect(fromStored({})).toEqual(NOTHING_STORED);
});

test('ids that this release does not know are kept', async () => {
  const future = {
    profile: profileOf({ jurisdiction: 'moon', area: 'far side', hadBefore: ['skin'] }),
    records: [recordOf('skin', 'photo', '2026')],
    progress: { exceptions: ['noAir'], checks: { 'skin/mole': { tried: ['moon/a/b'] } } },
  };
  const device = memoryStorage(toStored(future));
  await (await opened(device)).save(setSettings({ language: 'fr' }));
  expect((await opened(device)).state()).toMatchObject({ ...future, damaged: [] });
});

test('a save made during a slow first read waits for it, and loses nothing', async () => {
  const device = memoryStorage(formatTwo);
  let answer;
  device.getMany.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  const app = createStore(device);
  void app.load();
  const saved = app.saveQuietly(({ counts }) => ({ counts: { ...counts, lastTriedOn: null } }));
  await new Promise((resolve) => setTimeout(resolve, 10));
  expect(app.store.getState().phase).toBe('loading');
  expect(device.setItem).not.toHaveBeenCalled();
  answer(formatTwo);
  expect(await saved).toBe(true);
  expect((await opened(device)).state().records).toHaveLength(2);
});

test('with the clock set back a year, nothing stored is refused', async () => {
  jest.useFakeTimers({ now: new Date('2025-01-06T12:00:00') });
  const { state } = await opened(memoryStorage(formatTwo));
  jest.useRealTimers();
  expect([state().damaged, state().records.length]).toEqual([[], 2]);
});

describe('what did not change', () => {
  test('is the same object after a save here, a save elsewhere and a read', async () => {
    const device = memoryStorage(formatTwo);
    const [app, other] = [await opened(device), await opened(device)];
    const before = app.state();
    await app.save(putRecord(another));
    expect(app.state().progress).toBe(before.progress);
    const { records } = app.state();
    await other.save(setProgress('lung', { folded: false }));
    await app.load();
    const after = app.state();
    expect(after.progress.checks.lung.folded).toBe(false);
    for (const part of ['profile', 'settings', 'draft', 'counts', 'damaged']) {
      expect(after[part]).toBe(before[part]);
    }
    expect(after.records).toBe(records);
    expect(after.records[0]).toBe(before.records[0]);
    expect(after.progress.checks.cervix).toBe(before.progress.checks.cervix);
    expect(after.progress.exceptions).toBe(before.progress.exceptions);
  });

  test('is not parsed or serialised again', async () => {
    const records = Array.from({ length: 500 }, (_, id) => ({ ...another, id: `r${id}` }));
    const app = await opened(memoryStorage(toStored({ profile: profileOf(), records })));
    const spies = [jest.spyOn(JSON, 'parse'), jest.spyOn(JSON, 'stringify')];
    await app.save(putRecord(another));
    const calls = spies.flatMap((spy) => spy.mock.calls).length;
    jest.restoreAllMocks();
    expect([app.state().records.length, calls < 5]).toEqual([501, true]);
  });
});

describe('two windows', () => {
  async function both() {
    const device = memoryStorage(formatTwo);
    return [await opened(device), await opened(device), () => opened(device)];
  }

  test('that save at once keep the records of each other', async () => {
    const [one, two, reopen] = await both();
    await Promise.all([one.save(putRecord(another)), two.save(putRecord({ ...another, id: 'b' }))]);
    expect((await reopen()).state().records).toHaveLength(4);
  });

  test('that edit one record keep both the mark and the note', async () => {
    const [one, two, reopen] = await both();
    const { id } = sample.records[0];
    await one.save(editRecord(id, { result: 'abnormal' }));
    await two.save(editRecord(id, { note: 'Called' }));
    expect((await reopen()).state().records[0]).toMatchObject({
      result: 'abnormal',
      note: 'Called',
    });
  });

  test("refuse a save after the other's deletion", async () => {
    const [one, two, reopen] = await both();
    await one.save(deleteRecord(sample.records[0].id));
    expect(await two.save(editRecord(sample.records[0].id, { note: 'Called' }))).toBe(false);
    await one.deleteAll();
    expect(await two.save(recordTest(another))).toBe(false);
    expect(two.state()).toMatchObject({ failure: 'gone', profile: null });
    expect((await reopen()).data()).toEqual(NOTHING_STORED);
  });
});

describe('a save that fails', () => {
  test('stores none of the change, however little room is missing', async () => {
    const outcomes = new Set();
    for (let room = 0; room <= 400; room += 20) {
      const device = memoryStorage(toStored({ profile: profileOf() }));
      device.leaveRoom(room);
      const app = await opened(device);
      const saved = await app.save(recordTest(another));
      const { records, progress } = (await opened(device)).state();
      outcomes.add([saved, app.state().failure, records.length, 'lung' in progress.checks].join());
    }
    expect([...outcomes]).toEqual(['false,full,0,false', 'true,,1,true']);
  });

  test.each([
    ['invalid', putRecord({ ...another, doneOn: '2026-02-31' })],
    ['invalid', setProgress('lung', { booking: { day: 'soon' } })],
    ['invalid', () => ({ records: [], counts: { pending: [{ event: 'age' }] } })],
    ['full', putRecord(another), new Error('database or disk is full (code 13 SQLITE_FULL)')],
    ['blocked', putRecord(another), new Error('The operation is insecure.')],
  ])('names its cause, %s, and changes nothing', async (failure, change, error = undefined) => {
    const device = memoryStorage(formatTwo);
    const app = await opened(device);
    if (error) device.setItem.mockRejectedValueOnce(error);
    expect(await app.save(change)).toBe(false);
    expect([app.state().failure, app.data()]).toEqual([failure, sample]);
    expect(Object.fromEntries(device.values)).toEqual(formatTwo);
    expect(await app.save(putRecord(another))).toBe(true);
    expect(app.state().failure).toBeNull();
  });

  test('because a newer release has written says so, and leaves its data alone', async () => {
    const device = memoryStorage(formatTwo);
    const app = await opened(device);
    device.values.set(KEYS.data, '{"format":3,"data":{}}');
    expect(await app.save(putRecord(another))).toBe(false);
    expect(app.state().failure).toBe('newerFormat');
    expect((await opened(device)).state().phase).toBe('newerFormat');
    expect(device.setItem).not.toHaveBeenCalled();
  });
});

test('a read that fails once is tried again', async () => {
  const device = memoryStorage(formatTwo);
  device.getMany.mockRejectedValueOnce(new Error('busy'));
  expect((await opened(device)).data()).toEqual(sample);
});

test('a read that keeps failing is reported, writes nothing, and can be retried', async () => {
  const device = memoryStorage(formatTwo);
  for (let read = 0; read < 4; read++) device.getMany.mockRejectedValueOnce(new Error('busy'));
  const app = await opened(device);
  expect(app.state().phase).toBe('readFailed');
  expect(await app.save(setSettings({ language: 'en' }))).toBe(false);
  expect(device.setItem).not.toHaveBeenCalled();
  await app.load();
  expect(app.data()).toEqual(sample);
});

describe('"Delete all my data"', () => {
  test('leaves no key, kept-aside items included', async () => {
    const damaged = formatTwo[KEYS.data].replace('"fit"', 'fit');
    const device = memoryStorage({ ...formatTwo, [KEYS.data]: damaged });
    const app = await opened(device);
    expect(await app.deleteAll()).toBe(true);
    expect(device.values.size).toBe(0);
    expect(app.state()).toMatchObject({ ...NOTHING_STORED, damaged: [], keptAside: '' });
  });

  test('keeps an opt-out, and nothing else', async () => {
    const device = memoryStorage(formatTwo);
    const app = await opened(device);
    await app.save(setSettings({ sendCounts: false }));
    await app.deleteAll();
    expect(Object.fromEntries(device.values)).toEqual(toStored({ settings: OPTED_OUT.settings }));
    expect((await opened(device)).data()).toEqual(OPTED_OUT);
  });

  test('opens the app on data that it could not read, with counts off', async () => {
    const app = await opened(memoryStorage({ [KEYS.data]: '{"format":3,"data":{}}' }));
    await app.deleteAll();
    expect([app.state().phase, app.data()]).toEqual(['ready', OPTED_OUT]);
  });

  test('says so when it fails', async () => {
    const device = memoryStorage(formatTwo);
    const app = await opened(device);
    device.removeMany.mockRejectedValueOnce(new Error('busy'));
    expect(await app.deleteAll()).toBe(false);
    expect([app.state().failure, app.data()]).toEqual(['deleteFailed', sample]);
  });
});
