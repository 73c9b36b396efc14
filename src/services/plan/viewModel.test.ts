import {
  editChoices,
  editProfile,
  editSearch,
  putAppointment,
  putRecord,
  setDeclined,
  setSettings,
} from '../../shared/stored';
import { planOf } from '../../shared/testing/guidance';
import { appointmentOf, personOf, recordOf, TODAY } from '../../shared/testing/people';
import { now, refreshToday } from '../device/clock';
import { storage } from '../storage';
import { save, savePerson, useViewModel } from '.';
import { paint, plan, readFromDevice, settle, start } from './testing/started';

const buildPlan = jest.spyOn(require('../../shared/screening/buildPlan'), 'buildPlan');
const content = require('../content');

/** At 49, only a plan built with a later birthday shows that the month of birth matters. */
const ANSWERS = { jurisdiction: 'quebec', age: 49, hasBreasts: 'yes', hasCervix: 'yes' };
const HPV = recordOf('cervix', 'hpv', '2026');
const BOOK = putAppointment(appointmentOf('cervix', '2027-02-01'));

const keys = () => plan().questions.map(({ key }) => key);
const viewOf = (checkId) => plan().checks.find(({ check }) => check.id === checkId);

async function open(answers) {
  await start(personOf({ ...ANSWERS, ...answers }));
  await paint();
  buildPlan.mockClear();
}

describe('the plan is built', () => {
  test('once before the first paint, and the questions are complete after it', async () => {
    buildPlan.mockClear();
    await start(personOf(ANSWERS));
    expect(buildPlan).toHaveBeenCalledTimes(1);
    const { checks } = plan();
    const lastTests = ['lastTest/cervix', 'lastTest/blood_pressure'];
    expect(keys()).toEqual(['health', ...lastTests]);
    await paint();
    expect(keys()).toEqual(['health', 'bornIn/50', ...lastTests]);
    expect(plan().checks).toBe(checks);
  });

  test.each([
    ['an answer', editProfile({ hasFamilyDoctor: true }, now())],
    ['a record', putRecord(HPV)],
    ['a move', editProfile({ jurisdiction: 'ca-bc' }, now())],
  ])('once before the paint of %s, and the questions are complete after it', async (_, change) => {
    await open();
    await savePerson(change);
    await settle();
    expect(buildPlan).toHaveBeenCalledTimes(1);
    const { profile, records } = storage.store.getState().people[0];
    expect(plan().statuses).toEqual(planOf(profile, records).statuses);
    await paint();
    expect(keys()).toContain('bornIn/50');
  });

  test.each([
    ['an appointment', () => savePerson(BOOK)],
    ['a letter', () => savePerson(editSearch('breast', TODAY, { hasLetter: true }))],
    ['a declined check', () => savePerson(setDeclined('cervix', TODAY))],
    ['a skipped question', () => savePerson(editChoices({ skipped: ['bornIn/50'] }))],
    ['a setting', () => save(setSettings({ locationRefused: true }))],
  ])('not at all for %s', async (_, saveIt) => {
    await open();
    const { questions } = plan();
    expect(await saveIt()).toBe(true);
    await paint();
    expect(buildPlan).not.toHaveBeenCalled();
    expect(plan().questions).toBe(questions);
  });

  test('not at all when the same data is read again', async () => {
    await open();
    const { view } = useViewModel.getState();
    await storage.load();
    await paint();
    expect(buildPlan).not.toHaveBeenCalled();
    expect(useViewModel.getState().view).toBe(view);
  });

  test('again on a new day', async () => {
    await open();
    jest.setSystemTime(new Date('2028-01-06T10:00:00'));
    refreshToday();
    expect(buildPlan).toHaveBeenCalledTimes(1);
    expect(viewOf('breast').status.state).toBe('due_now');
  });
});

test('a save that comes before the paint does not lose the questions', async () => {
  await start(personOf(ANSWERS));
  await savePerson(BOOK);
  await paint();
  expect(keys()).toContain('bornIn/50');
});

test('the open questions do not wait for the covered screens', async () => {
  await start(personOf(ANSWERS));
  const stages = [];
  const stop = useViewModel.subscribe(({ painted }) =>
    stages.push({ asked: keys().includes('bornIn/50'), painted }),
  );
  await paint();
  stop();
  expect(stages).toEqual([
    { asked: true, painted: false },
    { asked: true, painted: true },
  ]);
});

test('a question that was answered is gone before the paint', async () => {
  await open();
  await savePerson(editProfile({ bornIn: '1977-06' }, now()));
  expect(keys()).not.toContain('bornIn/50');
});

test.each([
  ['a record', () => savePerson(putRecord(HPV))],
  ['an appointment', () => savePerson(BOOK)],
  ["another window's record", () => readFromDevice(personOf(ANSWERS, { records: [HPV] }))],
])('after %s, every other check is the same object', async (_, saveIt) => {
  await open();
  const before = plan();
  await saveIt();
  await paint();
  const changed = plan().checks.filter((view) => !before.checks.includes(view));
  expect(changed.map(({ check }) => check.id)).toEqual(['cervix']);
  expect(plan().checks).toHaveLength(before.checks.length);
  expect(plan().guidance).toBe(before.guidance);
});

// Content stays loaded from one test to the next, so each moves somewhere new.
describe("while a new jurisdiction's content loads", () => {
  function holdContent() {
    const { loadGuidance } = content;
    const held = {};
    const gate = new Promise((arrive, fail) => Object.assign(held, { arrive, fail }));
    const slow = jest.spyOn(content, 'loadGuidance');
    slow.mockImplementation((...wanted) => gate.then(() => loadGuidance(...wanted)));
    return held;
  }
  afterEach(() => jest.spyOn(content, 'loadGuidance').mockRestore());

  const moveTo = (jurisdiction) => savePerson(editProfile({ jurisdiction }, now()));

  test.each([
    ['a save', 'ca-on', moveTo],
    ['another window', 'ca-ab', (id) => readFromDevice(personOf({ ...ANSWERS, jurisdiction: id }))],
  ])('after %s, the old plan and the old guidance stay together', async (_, id, move) => {
    await open();
    const before = plan();
    const published = [];
    const stop = useViewModel.subscribe(() => published.push(plan()));
    const held = holdContent();
    void move(id);
    await paint();
    expect(published).toEqual([]);
    expect(plan()).toBe(before);

    held.arrive();
    await paint();
    stop();
    expect(plan().guidance.id).toBe(id);
    for (const { person, guidance, statuses } of published) {
      expect([person.profile.jurisdiction, guidance.id]).toEqual([id, id]);
      expect(statuses).toEqual(planOf(person.profile).statuses);
    }
  });

  test.each([
    ['fails', 'ca-ns', (held) => held.fail(new Error('offline'))],
    ['never ends', 'ca-nb', () => jest.advanceTimersByTimeAsync(15_000)],
  ])('and that %s, nothing is saved and the old plan stays', async (_, id, happen) => {
    await open();
    const before = plan();
    const held = holdContent();
    const saving = moveTo(id);
    await settle();
    await happen(held);
    expect(await saving).toBe(false);
    await storage.load();
    expect(storage.store.getState().people[0].profile.jurisdiction).toBe('quebec');
    expect(plan()).toBe(before);
  });
});
