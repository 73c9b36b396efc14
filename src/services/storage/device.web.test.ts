import { putRecord, setSettings } from '../../shared/stored';
import { recordOf } from '../../shared/testing/people';
import { KEYS, OLD_KEYS } from './keys';
import { STORED_IN_FORMAT_2 as sample } from './testing/expected';
import formatOne from './testing/format-1.json';
import formatTwo from './testing/format-2.json';
import { memoryBrowser } from './testing/memoryBrowser';

const another = recordOf('lung', 'ct', '2026-09-15');
const { records } = sample.people[0];
const edited = (from, to) => formatTwo[KEYS.data].replace(from, to);
const optedOut = { ...formatTwo, [KEYS.data]: edited('"sendCounts":true', '"sendCounts":false') };
const everything = async (browser) =>
  [...browser.local.values(), ...(await browser.databaseValues())].join();

const refusing = (refused, name) => (where) => {
  if (where === refused) throw new DOMException('', name);
};
const noRoom = () => new DOMException('', 'QuotaExceededError');

/** Chromium puts localStorage on the disk some seconds late, so a kill can undo its last writes. */
function killed({ local }, onDisk) {
  local.clear();
  for (const [key, value] of Object.entries(onDisk)) local.set(key, value);
}

function cannotOpenDatabase() {
  return jest.spyOn(indexedDB, 'open').mockImplementation(() => {
    throw noRoom();
  });
}

test('two windows that save at once keep the records of each other', async () => {
  const browser = memoryBrowser(formatTwo);
  const windows = await Promise.all([browser.launch(), browser.launch()]);
  const saves = windows.flatMap((app, side) =>
    [1, 2, 3].map((n) => app.savePerson(putRecord({ ...another, id: `${side}/${n}` }))),
  );
  expect(await Promise.all(saves)).not.toContain(false);
  expect((await browser.launch()).person().records).toHaveLength(records.length + 6);
});

test('a save is one strict transaction', async () => {
  const app = await memoryBrowser(formatTwo).launch();
  const transaction = jest.spyOn(IDBDatabase.prototype, 'transaction');
  await app.save(setSettings({ sendCounts: false }));
  expect(transaction.mock.calls).toEqual([['values', 'readwrite', { durability: 'strict' }]]);
});

test('a save whose second write fails stores nothing', async () => {
  const browser = memoryBrowser(formatTwo);
  const app = await browser.launch();
  browser.beforeWrite = jest
    .fn()
    .mockReturnValueOnce()
    .mockImplementationOnce(() => {
      throw noRoom();
    });
  expect(await app.save(setSettings({ sendCounts: false }))).toBe(false);
  expect([app.state().failure, (await browser.launch()).data()]).toEqual(['full', sample]);
});

test('an open window does not hold up a later release that upgrades the database', async () => {
  const app = await memoryBrowser(formatTwo).launch();
  const upgrade = indexedDB.open('checkup-guide', 2);
  const outcome = await new Promise((done) => (upgrade.onsuccess = upgrade.onblocked = done));
  expect(outcome.type).toBe('success');
  expect(await app.savePerson(putRecord(another))).toBe(false);
  expect(app.state().failure).toBe('newerFormat');
});

describe('the marker', () => {
  test.each([
    ['format 1', formatOne],
    ['format 2', formatTwo],
    ['nothing', {}],
  ])('is left in place of %s, and older releases read it as a newer format', async (_, old) => {
    const browser = memoryBrowser(old);
    await (await browser.launch()).save(setSettings({ language: 'en' }));
    const marker = browser.local.get('checkup-guide/records');
    // 0.1.0 parses the value, and takes one with no `data` for damage. 0.2.0 reads how it starts.
    expect(JSON.parse(marker)).toHaveProperty('data');
    expect(JSON.parse(marker).format).toBeGreaterThan(2);
    expect(Number(/^\{\s*"format":\s*(\d+)/.exec(marker)[1])).toBeGreaterThan(2);
    expect(new Set(browser.local.values())).toEqual(new Set([marker]));
  });

  test('waits until the new copy has been read back', async () => {
    const browser = memoryBrowser(formatTwo);
    const { get } = IDBObjectStore.prototype;
    let written = false;
    browser.beforeWrite = () => (written = true);
    jest.spyOn(IDBObjectStore.prototype, 'get').mockImplementation(function (key) {
      if (written) throw new DOMException('', 'UnknownError');
      return get.call(this, key);
    });
    expect((await browser.launch()).data()).toEqual(sample);
    expect([written, Object.fromEntries(browser.local)]).toEqual([true, formatTwo]);
  });

  test('is not taken for an empty device when the database cannot be opened', async () => {
    const browser = memoryBrowser(formatTwo);
    await browser.launch();
    cannotOpenDatabase();
    expect((await browser.launch()).state().phase).toBe('readFailed');
  });

  test('that cannot be written does not keep the app from opening or saving', async () => {
    const browser = memoryBrowser(formatTwo);
    browser.beforeWrite = refusing('localStorage', 'SecurityError');
    expect(await (await browser.launch()).savePerson(putRecord(another))).toBe(true);
    expect((await browser.launch()).person().records).toEqual([...records, another]);
  });
});

describe('an old copy that is there after the move', () => {
  test('is not the data again when a kill brings it back', async () => {
    const browser = memoryBrowser(formatTwo);
    await (await browser.launch()).savePerson(putRecord(another));
    killed(browser, formatTwo);
    const app = await browser.launch();
    expect([app.person().records, app.quarantined()]).toEqual([[...records, another], []]);
    expect([...browser.local.values()].join()).not.toContain('mammogram');
  });

  test('costs no later save when a kill brings back an earlier state of it', async () => {
    const browser = memoryBrowser(formatTwo);
    await (await browser.launch()).savePerson(putRecord(another));
    const earlier = edited('"age":58', '"age":57');
    killed(browser, { [KEYS.data]: earlier });
    await browser.launch();
    const app = await browser.launch();
    expect(app.person()).toEqual({ ...sample.people[0], records: [...records, another] });
    expect(app.quarantined()).toEqual([earlier]);
    expect([...browser.local.values()].join()).not.toContain('mammogram');
  });

  test('is moved again when 0.2.0 saved to it before the marker was there', async () => {
    const browser = memoryBrowser(formatTwo);
    browser.beforeWrite = refusing('localStorage', 'AbortError');
    await browser.launch();
    browser.beforeWrite = jest.fn();
    browser.local.set(KEYS.data, edited('"age":58', '"age":59'));
    await browser.launch();
    const app = await browser.launch();
    expect([app.person().profile.age, app.quarantined()]).toEqual([59, []]);
  });

  test('deletes everything when it is what "Delete all my data" in 0.2.0 leaves', async () => {
    const browser = memoryBrowser(formatTwo);
    await (await browser.launch()).savePerson(putRecord(another));
    const [first, settings] = optedOut[KEYS.data].split('\n');
    browser.local.set(KEYS.data, [first, settings, '["end"]]}'].join('\n'));
    expect((await browser.launch()).state()).toMatchObject({ people: [], quarantined: [] });
    expect(await everything(browser)).not.toContain('mammogram');
  });
});

describe('"Delete all my data"', () => {
  test.each([
    ['the old copy', formatTwo],
    ['an earlier state of the old copy', { [KEYS.data]: edited('"age":58', '"age":57') }],
  ])('holds when a kill brings back %s', async (_, onDisk) => {
    const browser = memoryBrowser(formatTwo);
    await (await browser.launch()).deleteAll();
    killed(browser, onDisk);
    expect((await browser.launch()).state()).toMatchObject({ people: [], quarantined: [] });
    expect(await everything(browser)).not.toContain('mammogram');
  });

  test('removes old keys that are beside the marker', async () => {
    const browser = memoryBrowser(formatOne);
    const app = await browser.launch();
    browser.local.set(OLD_KEYS.profile, formatOne[OLD_KEYS.profile]);
    await app.deleteAll();
    expect(await everything(browser)).not.toContain('hasBreasts');
  });

  test.each([
    [true, formatTwo],
    [false, optedOut],
  ])('works with no room for a database, and counts stay %s', async (sendCounts, old) => {
    const browser = memoryBrowser(old);
    const full = cannotOpenDatabase();
    const app = await browser.launch();
    expect(await app.deleteAll()).toBe(true);
    expect(app.state()).toMatchObject({ people: [], settings: { sendCounts } });
    expect([...browser.local.values()].join()).not.toContain('mammogram');
    full.mockRestore();
    expect((await browser.launch()).state()).toMatchObject({
      people: [],
      settings: { sendCounts },
    });
  });

  test('says so when the data is in a database that cannot be opened', async () => {
    const browser = memoryBrowser(formatTwo);
    await browser.launch();
    cannotOpenDatabase();
    expect(await (await browser.launch()).deleteAll()).toBe(false);
  });
});
