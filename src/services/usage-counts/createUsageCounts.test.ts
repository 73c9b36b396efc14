import { setSettings } from '../../shared/stored/changes';
import { createStore } from '../storage/createStore';
import { memoryStorage } from '../storage/testing/memoryStorage';
import { createUsageCounts } from './createUsageCounts';

function setUp(device = memoryStorage()) {
  const storage = createStore(device);
  const clock = { day: '2027-01-06' };
  const post = jest.fn(async () => undefined);
  const counts = createUsageCounts({ storage, post, today: () => clock.day, appVersion: '0.1.0' });
  const pending = () => storage.store.getState().counts.pending;
  return { ...counts, device, storage, clock, post, pending };
}
const entry = (event, count, day = '2027-01-06') => ({ event, day, count, appVersion: '0.1.0' });

test('events are added up by day, and sent with only the four fields', async () => {
  const app = setUp();
  await Promise.all(['share', 'share', 'check_opened'].map(app.count));
  await app.sendIfDue();
  expect(app.post.mock.calls).toEqual([[[entry('share', 2), entry('check_opened', 1)]]]);
  expect(app.pending()).toEqual([]);
});

test('there is one attempt a day, even after a failure and a restart', async () => {
  const app = setUp();
  app.post.mockRejectedValue(new Error('500'));
  await app.count('share');
  await Promise.all([app.sendIfDue(), app.sendIfDue()]);
  const restarted = setUp(app.device);
  await restarted.sendIfDue();
  expect([app.post.mock.calls.length, restarted.post.mock.calls.length]).toEqual([1, 0]);
  restarted.clock.day = '2027-01-07';
  await restarted.sendIfDue();
  expect(restarted.post).toHaveBeenCalledWith([entry('share', 1)]);
});

test('unsent counts are kept for 30 days and then dropped', async () => {
  const app = setUp();
  app.post.mockRejectedValue(new Error('timeout'));
  await app.count('share');
  app.clock.day = '2027-02-05';
  await app.sendIfDue();
  expect(app.pending()).toHaveLength(1);
  app.clock.day = '2027-02-06';
  await app.sendIfDue();
  expect([app.pending(), app.post.mock.calls.length]).toEqual([[], 1]);
});

test('what is counted during a send is kept for the next', async () => {
  const app = setUp();
  app.post.mockImplementation(() => app.count('share'));
  await app.count('share');
  await app.sendIfDue();
  expect(app.pending()).toEqual([entry('share', 1)]);
});

test('after opting out, nothing is kept, counted or sent', async () => {
  const app = setUp();
  await app.count('share');
  await app.storage.save(setSettings({ sendCounts: false }));
  await app.count('share');
  await app.sendIfDue();
  expect([app.pending(), app.post.mock.calls]).toEqual([[], []]);
});

test('a send that ends after "Delete all my data" writes nothing back', async () => {
  const app = setUp();
  app.post.mockImplementation(app.storage.deleteAll);
  await app.count('share');
  await app.sendIfDue();
  expect(app.device.values.size).toBe(0);
});

test('an opt-out outlives "Delete all my data" and a restart', async () => {
  const app = setUp();
  await app.storage.save(setSettings({ sendCounts: false }));
  await app.storage.deleteAll();
  const restarted = setUp(app.device);
  await restarted.count('onboarding_done');
  await restarted.sendIfDue();
  expect([restarted.pending(), restarted.post.mock.calls]).toEqual([[], []]);
});
