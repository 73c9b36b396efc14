import { saveRecord, setSettings } from '../../shared/stored/changes';
import { recordOf } from '../../shared/testing/people';
import { createStore } from './createStore';
import { KEYS } from './keys';
import formatOne from './testing/format-1.json';
import { memoryStorage } from './testing/memoryStorage';

const another = recordOf('lung', 'ct', '2026-09-15');

async function opened(device) {
  const app = createStore(device);
  await app.load();
  return { ...app, state: () => app.store.getState() };
}

test('what format 1 stored opens whole, and opening writes nothing', async () => {
  const device = memoryStorage(formatOne);
  const { state } = await opened(device);
  expect(state()).toMatchObject({ phase: 'ready', damaged: [] });
  for (const [key, raw] of Object.entries(formatOne)) {
    expect(state()[key.split('/')[1]]).toEqual(JSON.parse(raw).data);
  }
  expect(device.setMany).not.toHaveBeenCalled();
});

test('a save made during a slow first read waits for it, and loses nothing', async () => {
  const device = memoryStorage(formatOne);
  let answer;
  device.getMany.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  const app = createStore(device);
  void app.load();
  const saved = app.saveQuietly(({ counts }) => ({ counts: { ...counts, lastTriedOn: null } }));
  await new Promise((resolve) => setTimeout(resolve, 10));
  expect(app.store.getState().phase).toBe('loading');
  expect(device.setMany).not.toHaveBeenCalled();
  answer(formatOne);
  expect(await saved).toBe(true);
  expect((await opened(device)).state().records).toHaveLength(2);
});

test('two open copies of the app keep the records of each other', async () => {
  const device = memoryStorage(formatOne);
  const [one, two] = [await opened(device), await opened(device)];
  await one.save(saveRecord(another));
  await two.save(saveRecord(recordOf('cervix', 'pap', '2026-01-01')));
  expect((await opened(device)).state().records).toHaveLength(4);
});

describe('an unreadable value', () => {
  const truncated = formatOne[KEYS.records].slice(0, 90);
  const kept = (device) =>
    device.values
      .get(KEYS.keptAside)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).raw);

  test('is kept aside and reported at each launch until acknowledged', async () => {
    const device = memoryStorage({ ...formatOne, [KEYS.records]: truncated });
    await opened(device);
    const app = await opened(device);
    expect(app.state()).toMatchObject({ profile: { age: 52 }, records: [], damaged: ['records'] });
    await app.acceptDamage();
    await app.save(saveRecord(another));
    expect((await opened(device)).state()).toMatchObject({ damaged: [], records: [another] });
    expect(kept(device)).toEqual([truncated]);
  });

  test('is not overwritten by a second one', async () => {
    const device = memoryStorage({ [KEYS.records]: truncated });
    await opened(device);
    device.values.set(KEYS.records, '');
    await opened(device);
    expect(kept(device)).toEqual([truncated, '']);
  });

  test('blocks every save while there is no room to copy it', async () => {
    const device = memoryStorage({ [KEYS.records]: truncated });
    device.setMany.mockRejectedValue(new Error('full'));
    const app = await opened(device);
    expect(app.state().phase).toBe('readFailed');
    expect(await app.save(saveRecord(another))).toBe(false);
    expect(device.setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).not.toContain(
      KEYS.records,
    );
  });

  test('such as a record of 2026-02-31 does not take the others with it', async () => {
    const raw = formatOne[KEYS.records].replace('2026-01-06', '2026-02-31');
    const device = memoryStorage({ [KEYS.records]: raw });
    expect((await opened(device)).state()).toMatchObject({
      records: [{ doneOn: '2025-05-02' }],
      damaged: ['records'],
    });
    expect(kept(device)).toEqual([raw]);
  });

  test('never turns usage counts back on', async () => {
    const { state } = await opened(memoryStorage({ [KEYS.settings]: '{"format":1,"da' }));
    expect(state().settings.sendCounts).toBe(false);
  });
});

test('a read that fails once is tried again', async () => {
  const device = memoryStorage(formatOne);
  device.getMany.mockRejectedValueOnce(new Error('busy'));
  expect((await opened(device)).state()).toMatchObject({ phase: 'ready', profile: { age: 52 } });
});

test('a read that keeps failing is reported, writes nothing, and can be retried', async () => {
  const device = memoryStorage(formatOne);
  for (let read = 0; read < 4; read++) device.getMany.mockRejectedValueOnce(new Error('busy'));
  const app = await opened(device);
  expect(app.state().phase).toBe('readFailed');
  expect(await app.save(setSettings({ language: 'en' }))).toBe(false);
  expect(device.setMany).not.toHaveBeenCalled();
  await app.load();
  expect(app.state().records).toHaveLength(2);
});

test('data from a newer release is left alone', async () => {
  const device = memoryStorage({ ...formatOne, [KEYS.records]: '{"format":2,"data":{}}' });
  const app = await opened(device);
  expect(app.state().phase).toBe('newerFormat');
  expect(await app.save(saveRecord(another))).toBe(false);
  expect(device.setMany).not.toHaveBeenCalled();
});

test('a failed save is shown as failed, and changes nothing', async () => {
  const device = memoryStorage(formatOne);
  const app = await opened(device);
  device.setMany.mockRejectedValueOnce(new Error('full'));
  expect(await app.save(saveRecord(another))).toBe(false);
  expect([app.state().saveFailed, app.state().records.length]).toEqual([true, 2]);
  expect(await app.save(saveRecord(another))).toBe(true);
  expect([app.state().saveFailed, app.state().records.length]).toEqual([false, 3]);
});

test('with the clock set back a year, nothing stored is refused', async () => {
  jest.useFakeTimers({ now: new Date('2025-01-06T12:00:00') });
  const { state } = await opened(memoryStorage(formatOne));
  jest.useRealTimers();
  expect([state().damaged, state().records.length]).toEqual([[], 2]);
});

test('deleting everything leaves no key, kept-aside values included', async () => {
  const device = memoryStorage({ ...formatOne, [KEYS.progress]: 'not JSON' });
  const app = await opened(device);
  expect([...device.values.keys()].sort()).toEqual(Object.values(KEYS).sort());
  await app.deleteAll();
  expect(device.values.size).toBe(0);
  expect(app.state()).toMatchObject({ profile: null, records: [], damaged: [], keptAside: '' });
});
