import { newPerson, putRecord, setSettings } from '../../shared/stored';
import { recordOf } from '../../shared/testing/people';
import { decode, encode, NOTHING } from './codec';
import { KEYS } from './keys';
import { STORED_IN_FORMAT_2, STORED_IN_FORMAT_3 } from './testing/expected';
import formatTwo from './testing/format-2.json';
import formatThree from './testing/format-3.json';
import { memoryStorage } from './testing/memoryStorage';
import { opened } from './testing/opened';

const another = recordOf('lung', 'ct', '2026-09-15');
const without = (list, at) => list.filter((_, index) => index !== at);
const withoutRecord = (at) => (person) => ({ records: without(person.records, at) });

const IN_BOTH = [
  ['records', '2025-05-02', '2025-02-31', withoutRecord(1)],
  ['records', '"mammogram"', '"mammo', withoutRecord(0)],
  ['profile', '"age":58', '"age":-1', () => ({ profile: null })],
  ['other', '{"format":', '\0\0\0', () => ({})],
];
const IN_TWO = [
  [
    'progress',
    '"09:30"',
    '930',
    ({ choices }) => ({ searches: [], appointments: [], choices: { ...choices, lastTests: {} } }),
  ],
  ['progress', '"folded":true', '', ({ choices }) => ({ choices: { ...choices, declined: {} } })],
];
const IN_THREE = [
  ['progress', '"09:30"', '930', () => ({ appointments: [] })],
  ['progress', '"hasLetter":true', '', ({ searches }) => ({ searches: without(searches, 1) })],
  ['profile', '"Hélène"', '7', () => ({ name: null })],
  ['records', '"first","records[]"', '"firsu","records[]"', withoutRecord(0)],
  ['records', '"first","records[]"', '"records[]"', withoutRecord(0)],
  ['records', '"first","records[]"', '"first","records"', withoutRecord(0)],
];

describe.each([
  [2, formatTwo, STORED_IN_FORMAT_2, IN_TWO],
  [3, formatThree, STORED_IN_FORMAT_3, IN_THREE],
])('in format %i', (_, values, sample, ownCases) => {
  const text = values[KEYS.data];
  const holding = (data) => memoryStorage({ ...values, [KEYS.data]: data });
  const [person, ...others] = sample.people;

  test.each([...IN_BOTH, ...ownCases])(
    'damage to %s (%s as %s) costs only that item, which is kept',
    async (part, sound, bad, lost) => {
      const device = holding(text.replace(sound, bad));
      const app = await opened(device);
      expect(app.damaged()).toEqual([part]);
      // An attempt in format 2 takes its area from the profile.
      const { searches } = part === 'profile' ? app.person() : person;
      expect(app.data()).toEqual({
        ...sample,
        people: [{ ...person, searches, ...lost(person) }, ...others],
      });
      expect(await app.save(setSettings({ language: 'en' }))).toBe(true);

      const later = await opened(device);
      const kept = later.quarantined().at(-1);
      const line = text.split('\n').find((each) => each.includes(sound));
      expect([later.damaged(), kept.includes(bad)]).toEqual([[part], true]);
      // All of the item is there, with or without the names that led to it.
      expect(kept).toContain(/\{.*\}/.exec(line.replace(sound, bad))?.[0] ?? bad);
    },
  );

  test('a value cut short is reported, and never turns counts back on', async () => {
    const optedOut = text.replace('"sendCounts":true', '"sendCounts":false');
    for (let length = 0; length < optedOut.length; length++) {
      const cut = optedOut.slice(0, length);
      const nearLineEnd = optedOut.slice(Math.max(length - 3, 0), length + 4).includes('\n');
      if (!nearLineEnd && length > 25 && length % 17 > 0) continue;
      const app = await opened(holding(cut));
      const { phase, settings, people } = app.state();
      expect([length, phase, app.damaged().length > 0, settings.sendCounts]).toEqual([
        length,
        'ready',
        true,
        false,
      ]);
      expect(people.flatMap(({ records }) => records)).toHaveLength(
        cut.split(`${person.records[0].createdAt}"}]`).length - 1,
      );
    }
  });

  test('damage is reported at each launch until its notice is closed, and stays kept', async () => {
    const device = holding(text.replace('"fit"', 'fit'));
    await opened(device);
    const app = await opened(device);
    expect(app.damaged()).toEqual(['records']);
    await app.acceptDamage();
    device.values.set(KEYS.data, device.values.get(KEYS.data).replace('"09:30"', '930'));
    const later = await opened(device);
    expect(later.damaged()).toEqual(['progress']);
    expect(later.quarantined().join()).toMatch(/"test":fit.*"time":930/);
  });

  test('with no room at all, the sound data opens, the notice closes and nothing is lost', async () => {
    const damaged = text.replace('"fit"', 'fit');
    const device = holding(damaged);
    device.leaveRoom(0);
    const app = await opened(device);
    expect([app.state().phase, app.person().records]).toEqual([
      'ready',
      without(person.records, 1),
    ]);
    await app.acceptDamage();
    expect(await app.savePerson(putRecord(another))).toBe(false);
    expect([app.damaged(), app.state().failure]).toEqual([[], 'full']);
    expect(device.values.get(KEYS.data)).toBe(damaged);
  });

  test('unreadable counts are dropped without troubling the person', async () => {
    const app = await opened(memoryStorage({ ...values, [KEYS.counts]: '{"format":2,"da' }));
    expect([app.damaged(), app.state().counts.pending, app.person()]).toEqual([[], [], person]);
  });
});

test('one list that two people hold is stored under each, at every save', () => {
  const records = [another];
  const people = ['one', 'two'].map((id) => ({ ...newPerson(id), records }));
  const contents = { ...NOTHING, people };
  for (const text of [encode(contents), encode(contents)])
    expect(decode({ [KEYS.data]: text })).toEqual(contents);
});
