import fc from 'fast-check';
import {
  addPerson,
  editProfile,
  putAppointment,
  putRecord,
  removePerson,
} from '../../shared/stored';
import { appointmentOf, personOf, recordOf } from '../../shared/testing/people';
import { memoryStorage } from '../storage/testing/memoryStorage';
import { fromStored, toStored } from '../storage/testing/storedValues.mjs';

/** Three people and two windows. Each window is its own copy of the app, over one device. */

const mockDevice = memoryStorage();
jest.mock('../storage/device', () => ({
  device: mockDevice,
  onChangeElsewhere: () => undefined,
  askToKeep: async () => true,
}));

/** All that is entered for someone carries their id, and their age stays in their decade. */
const PEOPLE = [
  personOf({ age: 50, jurisdiction: 'quebec' }, { id: 'me' }),
  personOf({ age: 60, jurisdiction: 'ca-on' }, { id: 'luc', name: 'Luc' }),
  personOf({ age: 70, jurisdiction: 'fr' }, { id: 'helene', name: 'Hélène' }),
];
const asAdded = (id) => PEOPLE.find((person) => person.id === id);

const ENTRIES = {
  test: (id, n) => putRecord(recordOf('colorectal', 'fit', '2026', { id: `${id}/${n}` })),
  booking: (id, n) => putAppointment(appointmentOf('lung', '2027-03-01', { id: `${id}/${n}` })),
  age: (id, n) => editProfile({ age: asAdded(id).profile.age + (n % 10) }, `${id}/${n}`),
};

function openWindow() {
  let window;
  jest.isolateModules(() => {
    window = { ...require('.'), ...require('./viewModel'), ...require('../storage') };
  });
  return window;
}

function expectOwn({ id, name, profile, records, appointments }) {
  const added = asAdded(id);
  expect([name, profile.jurisdiction]).toEqual([added.name, added.profile.jurisdiction]);
  expect(profile.age - (profile.age % 10)).toBe(added.profile.age);
  expect([...records, ...appointments].filter((it) => !it.id.startsWith(`${id}/`))).toEqual([]);
}

const step = fc.record({
  act: fc.constantFrom('switch', 'switch', 'enter', 'enter', 'enter', 'remove', 'hear'),
  window: fc.nat(1),
  whom: fc.constantFrom(...PEOPLE.map(({ id }) => id)),
  entry: fc.constantFrom(...Object.keys(ENTRIES)),
  /** Otherwise this window's next step begins while this one is under way. */
  waits: fc.boolean(),
});

test('nothing entered for one person is ever shown or stored under another', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T10:00:00') });
  const windows = [openWindow(), openWindow()];
  const onDevice = () => fromStored(Object.fromEntries(mockDevice.values)).people;
  const settle = () => jest.advanceTimersByTimeAsync(50);
  const seen = { saved: 0, refused: 0, switchedMidSave: 0 };
  const shown = [];
  for (const { followStoredData, useViewModel } of windows) {
    useViewModel.subscribe(({ view }) => view && shown.push(view));
    followStoredData();
  }

  async function walk(steps) {
    for (const [key, value] of Object.entries(toStored({ people: PEOPLE })))
      mockDevice.values.set(key, value);
    for (const { storage } of windows) await storage.load();
    await settle();
    const entered = new Set();
    const removed = new Map();

    for (const [n, { act, window: index, whom, entry, waits }] of steps.entries()) {
      // A browser lets one window at a time into the database.
      if (steps[n - 1]?.window !== index) await settle();
      const window = windows[index];
      const { id } = window.currentPerson();
      const elsewhere = windows[1 - index].currentPerson().id;
      if (act === 'switch') void window.showPerson(whom);
      if (act === 'hear') void window.storage.load();
      if (act === 'enter') {
        void window.savePerson(ENTRIES[entry](id, n)).then((saved) => {
          seen[saved ? 'saved' : 'refused']++;
          if (window.currentPerson().id !== id) seen.switchedMidSave++;
          if (saved && entry !== 'age') entered.add(`${id}/${n}`);
        });
      }
      if (act === 'remove') {
        await settle();
        const person = onDevice().find((it) => it.id === whom);
        if (!person) await window.save(addPerson(removed.get(whom)));
        else if (onDevice().length > 1) await window.save(removePerson(whom));
        if (person) removed.set(whom, person);
      }
      if (waits) await settle();
      if (steps[n - 1]?.window === index)
        expect(windows[1 - index].currentPerson().id).toBe(elsewhere);
      onDevice().forEach(expectOwn);
    }

    await settle();
    for (const { person, plan } of shown.splice(0)) {
      expectOwn(person);
      expect(plan.guidance.id).toBe(person.profile.jurisdiction);
    }
    const last = new Map([...removed, ...onDevice().map((person) => [person.id, person])]);
    const kept = [...last.values()].flatMap((it) => [...it.records, ...it.appointments]);
    expect(new Set(kept.map(({ id }) => id))).toEqual(entered);
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 40 }), walk), {
    seed: 2027,
    numRuns: 6,
    endOnFailure: true,
  });
  expect(Object.values(seen)).not.toContain(0);
});
