import fc from 'fast-check';
import {
  addPerson,
  deleteRecord,
  editProfile,
  editRecord,
  editSearch,
  forPerson,
  GoneError,
  MAX_PEOPLE,
  newPerson,
  putAppointment,
  putRecord,
  removeAppointment,
  removePerson,
  renamePerson,
  setDeclined,
  TooManyPeopleError,
} from '.';
import { appointmentOf, personOf, profileOf, recordOf, TODAY } from '../testing/people';
import { readBackup, writeBackup } from './backup';
import { NO_COUNTS } from './counts';
import { matchPeople } from './matchPeople';
import { lackingIn, replaceWith, restore, undoReplace } from './restore';
import { DEFAULT_SETTINGS } from './schemas';
import backupTwo from './testing/backup-2.json';
import { IN_FORMAT_2 } from './testing/expected';

const deviceWith = (...people) => ({ settings: DEFAULT_SETTINGS, people, counts: NO_COUNTS });
const after = (data, ...changes) => changes.reduce((now, it) => ({ ...now, ...it(now) }), data);
const backupOf = (data, resave = (text) => text) => readBackup(resave(writeBackup(data, TODAY)));
const instant = (tick) => new Date(Date.UTC(2027, 0, 7, 0, tick)).toISOString();
const someone = (id, name, age, more) => personOf({ age }, { id, name, ...more });
const names = ({ people }) => people.map(({ name }) => name);

describe('over a history of edits', () => {
  const CHECKS = ['breast', 'cervix', 'colorectal'];
  const RESULTS = ['normal', 'abnormal', 'pending', 'unknown'];
  const ANSWERS = [
    { age: 61 },
    { familyCancer: 'yes', relativesHad: ['breast'] },
    { familyCancer: 'no' },
    { health: ['gene_change'] },
    { health: [] },
    { hadBefore: ['breast'] },
    { hadBefore: [], assessed: { breast: 'routine' } },
    { bornIn: '1974-06' },
    { jurisdiction: 'ca-on' },
  ];
  const at = (list, n) => list[n % list.length];
  const own = (edit) => (person, n, tick) => forPerson(person.id, edit(n, tick, person));
  const ofRecord = (edit) =>
    own((n, _, { records }) => (records[0] ? edit(at(records, n).id, n) : () => ({})));
  const EDITS = {
    test: own((n, tick) =>
      putRecord(
        recordOf(at(CHECKS, n), 'x', `${2000 + tick}`, { result: at(RESULTS, n), note: 'Côté' }),
      ),
    ),
    result: ofRecord((id, n) => editRecord(id, { result: at(RESULTS, n) })),
    note: ofRecord((id, n) => editRecord(id, { note: `é${n}`, returnOn: n % 2 ? '2028' : null })),
    deleteTest: ofRecord(deleteRecord),
    answer: own((n, tick) => editProfile(at(ANSWERS, n), instant(tick))),
    book: own((n, tick) => putAppointment(appointmentOf(at(CHECKS, n), `${2030 + tick}-01-05`))),
    cancel: own((n, _, { appointments }) => removeAppointment(at(appointments, n)?.id)),
    letter: own((n) => editSearch(at(CHECKS, n), TODAY, { hasLetter: n % 2 === 0 })),
    decline: own((n) => setDeclined(at(CHECKS, n), n % 2 ? TODAY : undefined)),
    add: (_, n, tick) =>
      addPerson(personOf({ updatedAt: instant(tick) }, { id: `p${tick}`, name: `Zoé ${tick}` })),
    rename: ({ id }, _, tick) => renamePerson(id, `Léa ${tick}`),
    remove:
      ({ id }) =>
      (data) =>
        data.people.length > 1 ? removePerson(id)(data) : {},
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(11), fc.nat(35));

  /** A state that was backed up, and one that the device reached later. */
  const history = fc
    .tuple(fc.array(step, { minLength: 8, maxLength: 30, size: 'max' }), fc.nat())
    .map(([steps, when]) => {
      const states = [deviceWith(someone('first', null, 52), someone('mother', 'Hélène', 73))];
      steps.forEach(([kind, who, n], tick) => {
        const data = states[tick];
        states.push(after(data, EDITS[kind](at(data.people, who), n, tick)));
      });
      return { earlier: at(states, when), later: states.at(-1) };
    });

  /** Answers each question truly. */
  function restored(data, backup) {
    const answered = {};
    for (;;) {
      const { doubt } = matchPeople(data.people, backup.data.people, answered);
      if (!doubt) return after(data, restore(backup, answered));
      const { id } = doubt.person;
      answered[id] = doubt.candidates.some((it) => it.id === id) ? id : null;
    }
  }
  const holds = (check) => () =>
    fc.assert(fc.property(history, check), { seed: 2027, numRuns: 120 });
  const ids = (items) => items.map(({ id }) => id);

  test(
    'an earlier backup takes nothing from a later state',
    holds(({ earlier, later }) => {
      const { people } = restored(later, backupOf(earlier));
      later.people.forEach((was, index) => {
        const now = people[index];
        expect([now.id, now.name]).toEqual([was.id, was.name]);
        for (const [fact, answer] of Object.entries(was.profile)) {
          const isFilled = answer === null || ['relativeDetails'].includes(fact);
          const isRisk = ['health', 'hadBefore', 'relativesHad'].includes(fact);
          if (isRisk && answer) expect(now.profile[fact]).toEqual(expect.arrayContaining(answer));
          else if (!isFilled) expect([fact, now.profile[fact]]).toEqual([fact, answer]);
        }
        was.records.forEach((record, place) => {
          const isKnown = ['normal', 'abnormal'].includes(record.result);
          const { result } = now.records[place];
          expect(now.records[place]).toEqual({ ...record, result });
          expect(isKnown ? [record.result] : [record.result, 'abnormal']).toContain(result);
        });
        expect(now.appointments).toEqual(expect.arrayContaining(was.appointments));
        expect(now.searches).toEqual(expect.arrayContaining(was.searches));
        expect(now.choices).toMatchObject(was.choices);
      });
    }),
  );

  test(
    'it brings back every person and test, each under their own list',
    holds(({ earlier, later }) => {
      const { people } = restored(later, backupOf(earlier));
      const both = [...earlier.people, ...later.people];
      expect(new Set(ids(people))).toEqual(new Set(ids(both)));
      for (const { id, records } of people) {
        const own = both.filter((it) => it.id === id).flatMap((it) => ids(it.records));
        expect(ids(records).sort()).toEqual([...new Set(own)].sort());
      }
    }),
  );

  test(
    'restoring twice changes nothing more, whichever of the two is the backup',
    holds(({ earlier, later }) => {
      for (const [device, saved] of [
        [later, earlier],
        [earlier, later],
      ]) {
        const once = restored(device, backupOf(saved));
        expect(restored(once, backupOf(saved))).toEqual(once);
      }
    }),
  );

  test(
    'a backup that an editor saved again restores the same',
    holds(({ earlier, later }) => {
      const resave = (text) => `\ufeff${text.normalize('NFD').replaceAll('\n', '\r\n')}`;
      expect(restored(later, backupOf(earlier, resave))).toEqual(
        restored(later, backupOf(earlier)),
      );
    }),
  );

  test(
    'replacing names every test that would go, and can be undone',
    holds(({ earlier, later }) => {
      const backup = backupOf(earlier);
      const replaced = after(later, replaceWith(backup));
      expect(replaced.people).toEqual(
        earlier.people.map((it) => ({ ...it, id: expect.any(String) })),
      );
      const named = lackingIn(earlier.people, later.people).flatMap(({ records }) => records);
      expect([...named, ...earlier.people.flatMap(({ records }) => records)]).toEqual(
        expect.arrayContaining(later.people.flatMap(({ records }) => records)),
      );
      expect(after(replaced, undoReplace(later.people, backup, 'Backup'))).toEqual(later);
    }),
  );
});

const FIT = recordOf('colorectal', 'fit', '2027-01-02');
const withResult = (result) =>
  deviceWith(someone('me', null, 52, { records: [{ ...FIT, result }] }));

test.each([
  ['abnormal', 'normal', 'abnormal'],
  ['normal', 'abnormal', 'normal'],
  ['pending', 'abnormal', 'abnormal'],
  ['unknown', 'abnormal', 'abnormal'],
  ['pending', 'normal', 'pending'],
])('a result that is %s here and %s in the backup ends as %s', (here, saved, result) => {
  expect(after(withResult(here), restore(backupOf(withResult(saved))))).toEqual(withResult(result));
});

test('undoing a replacement keeps a test that another window has added since', () => {
  const before = withResult('abnormal');
  const backup = backupOf(withResult('normal'));
  const hpv = recordOf('cervix', 'hpv', '2026');
  const since = after(before, replaceWith(backup), forPerson('me', putRecord(hpv)));
  expect(after(since, undoReplace(before.people, backup, 'Backup')).people).toMatchObject([
    { records: [{ result: 'abnormal' }, hpv] },
  ]);
});

describe('a backup of 0.2.0', () => {
  const backup = readBackup(JSON.stringify(backupTwo));
  const [saved] = IN_FORMAT_2.people;

  test('adds to the list that it was made from, with no question', () => {
    const later = { ...saved, records: [...saved.records.slice(1), FIT] };
    expect(matchPeople([later], backup.data.people).doubt).toBeUndefined();
    expect(after(deviceWith(later), restore(backup)).people).toEqual([
      { ...later, records: [...later.records, saved.records[0]] },
    ]);
  });

  test("from another device asks, though both have the migrated person's id", () => {
    const here = deviceWith(someone(saved.id, null, 30));
    expect(matchPeople(here.people, backup.data.people).doubt.candidates).toEqual(here.people);
    const apart = after(here, restore(backup, { [saved.id]: null }, 'Backup'));
    expect(apart.people).toEqual([here.people[0], { ...saved, id: 'first+', name: 'Backup' }]);
    expect(after(apart, restore(backup))).toEqual(apart);
  });

  test("that replaces someone else's list is out of reach of a form that was open for them", () => {
    const replaced = after(deviceWith(someone(saved.id, null, 30)), replaceWith(backup));
    expect(() => after(replaced, forPerson(saved.id, putRecord(FIT)))).toThrow(GoneError);
  });

  test('does not repeat a test that was entered again on a new device', () => {
    const again = { ...saved.records[0], id: 'again', createdAt: instant(1) };
    const here = deviceWith(someone('me', null, 52, { records: [again] }));
    expect(after(here, restore(backup, { [saved.id]: 'me' })).people[0].records).toEqual([
      again,
      ...saved.records.slice(1),
    ]);
  });
});

test('two people of one name are asked about, and kept apart by a number', () => {
  const here = deviceWith(someone('a', 'Hélène', 73));
  const backup = backupOf(deviceWith(someone('b', 'hélène', 45)));
  expect(matchPeople(here.people, backup.data.people).doubt.person.id).toBe('b');
  expect(names(after(here, restore(backup, { b: null })))).toEqual(['Hélène', 'hélène (2)']);
});

test.each([
  [73, true],
  [45, false],
])('under another name, someone of %i beside a list of 73 is asked about: %s', (age, asks) => {
  const { doubt } = matchPeople(
    [someone('a', 'Maman', 73)],
    [someone('b', 'Hélène', age, { profile: profileOf({ age, updatedAt: instant(1) }) })],
  );
  expect(Boolean(doubt)).toBe(asks);
});

test('two people with the same answers are told apart by their ids', () => {
  const twins = deviceWith(someone('a', 'Ana', 60), someone('b', 'Eva', 60, { records: [FIT] }));
  const here = { ...twins, people: [...twins.people].reverse() };
  expect(after(here, restore(backupOf(twins)))).toEqual(here);
});

test('first questions that were only begun give way to the people in the backup', () => {
  const begun = deviceWith({ ...newPerson('new'), draft: { age: '5' } });
  const backup = backupOf(deviceWith(someone('a', 'Luc', 60)));
  expect(names(after(begun, restore(backup)))).toEqual(['Luc']);
});

test('a thirteenth person is refused, whether added or restored', () => {
  const people = Array.from({ length: MAX_PEOPLE + 1 }, (_, n) =>
    someone(`p${n}`, `P${n}`, 40 + n),
  );
  const full = after(deviceWith(), ...people.slice(1).map((person) => addPerson(person)));
  expect(full.people).toHaveLength(12);
  expect(() => after(full, addPerson(people[0]))).toThrow(TooManyPeopleError);
  expect(() => after(full, restore(backupOf(deviceWith(people[0]))))).toThrow(TooManyPeopleError);
  expect(after(full, restore(backupOf(full)))).toEqual(full);
});
