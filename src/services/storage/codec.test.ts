import { putRecord } from '../../shared/stored';
import { recordOf } from '../../shared/testing/people';
import { KEYS } from './keys';
import formatTwo from './testing/format-2.json';
import { memoryStorage } from './testing/memoryStorage';
import { opened } from './testing/opened';
import { fromStored } from './testing/storedValues.mjs';

const sample = fromStored(formatTwo);
const text = formatTwo[KEYS.data];
const holding = (data) => memoryStorage({ ...formatTwo, [KEYS.data]: data });
const another = recordOf('lung', 'ct', '2026-09-15');
const { lung, cervix } = sample.progress.checks;

test.each([
  ['records', '2025-05-02', '2025-02-31', { records: [sample.records[0]] }],
  ['records', '"mammogram"', '"mammo', { records: [sample.records[1]] }],
  ['progress', '"09:30"', '930', { progress: { ...sample.progress, checks: { lung } } }],
  ['progress', '"folded":true', '', { progress: { ...sample.progress, checks: { cervix } } }],
  ['profile', '"age":58', '"age":-1', { profile: null }],
  ['other', '{"format":2,', '\0\0\0', {}],
])('damage to %s (%s) costs only that item, which is kept', async (part, sound, bad, lost) => {
  const device = holding(text.replace(sound, bad));
  const line = text.split('\n').find((each) => each.includes(sound));
  const app = await opened(device);
  expect([app.data(), app.state().damaged]).toEqual([{ ...sample, ...lost }, [part]]);
  await app.save(() => ({ draft: null }));
  expect((await opened(device)).state()).toMatchObject({
    damaged: [part],
    keptAside: line.replace(sound, bad),
  });
});

test('a value cut short anywhere is reported, and never turns counts back on', async () => {
  const optedOut = text.replace('"sendCounts":true', '"sendCounts":false');
  for (let length = 0; length < optedOut.length; length++) {
    const cut = optedOut.slice(0, length);
    const { phase, damaged, settings, records } = (await opened(holding(cut))).state();
    expect([length, phase, damaged.length > 0, settings.sendCounts]).toEqual([
      length,
      'ready',
      true,
      false,
    ]);
    expect(records).toHaveLength(cut.split(`${sample.records[0].createdAt}"}]`).length - 1);
  }
});

test('damage is reported at each launch until its notice is closed, and stays kept', async () => {
  const device = holding(text.replace('"fit"', 'fit'));
  await opened(device);
  const app = await opened(device);
  expect(app.state().damaged).toEqual(['records']);
  await app.acceptDamage();
  device.values.set(KEYS.data, device.values.get(KEYS.data).replace('"09:30"', '930'));
  const { damaged, keptAside } = (await opened(device)).state();
  expect(damaged).toEqual(['progress']);
  expect(keptAside).toMatch(/"time":930.*\n.*"test":fit/);
});

test('with no room at all, the sound data opens, the notice closes and nothing is lost', async () => {
  const damaged = text.replace('"fit"', 'fit');
  const device = holding(damaged);
  device.leaveRoom(0);
  const app = await opened(device);
  expect(app.state()).toMatchObject({ phase: 'ready', records: [sample.records[0]] });
  await app.acceptDamage();
  expect(await app.save(putRecord(another))).toBe(false);
  expect(app.state()).toMatchObject({ damaged: [], failure: 'full' });
  expect(device.values.get(KEYS.data)).toBe(damaged);
});

test('unreadable counts are dropped without troubling the person', async () => {
  const app = await opened(memoryStorage({ ...formatTwo, [KEYS.counts]: '{"format":2,"da' }));
  expect(app.state()).toMatchObject({ damaged: [], counts: { pending: [] }, profile: { age: 58 } });
});
