import fc from 'fast-check';
import isEqual from 'fast-deep-equal';
import {
  book,
  canEnd,
  endWait,
  noteNoLuck,
  outcomesOf,
  startOver,
  startWait,
  undoFor,
  visitFor,
  waitOf,
} from '../../shared/access';
import { addDays } from '../../shared/dates';
import { canDecline, matterOf } from '../../shared/screening';
import {
  edited,
  editProfile,
  editRecord,
  putAppointment,
  recordTest,
  setDeclined,
  setVerdict,
  together,
  unbook,
} from '../../shared/stored';
import { guidanceFor } from '../../shared/testing/guidance';
import { appointmentOf, EVERYTHING, personOf, recordOf, TODAY } from '../../shared/testing/people';
import { AWAITED } from '../../shared/wording/steps';
import { planViewOf } from './planView';

/**
 * Random orders of what a person can do, through the changes that the screens make. The model is
 * only what was entered, kept apart from the app's own bookkeeping.
 */

const NOW = '2027-01-06T15:00:00.000Z';
const HOMES = [
  ['quebec', '16'],
  ['quebec', '06'],
  ['quebec', '17'],
  ['ca-on', null],
  ['us', null],
  ['gb-eng', null],
  ['fr', null],
  ['international', null],
];
const RISKS = [
  {},
  { familyCancer: 'yes', relativesHad: ['breast', 'colorectal'] },
  { hadBefore: ['diabetes'] },
];
const RESULTS = ['normal', 'abnormal', 'pending', 'unknown'];

const keyOf = ({ checkId, goal }) => `${checkId}/${goal}`;
const pick = (list, n) => list[n % list.length];

/** Each gives a change and its undo, with what it adds to the model, or nothing where it cannot be done. */
const ACTIONS = {
  call({ view, today }, n, m) {
    const errands = pick(view.steps, n)?.errands;
    const outcome =
      errands &&
      pick(
        outcomesOf(errands).filter((it) => AWAITED.includes(it) || it === 'noLuck'),
        m,
      );
    if (!outcome) return errands && { change: startOver(errands[0], today) };
    // Its checks can end differently.
    const some = errands.filter((errand) => canEnd(errand, outcome)).slice(0, 1 + (m % 3));
    const each = (errand) =>
      outcome === 'noLuck'
        ? noteNoLuck(errand, today)
        : startWait(errand.checkId, waitOf(errand, outcome, today));
    return { change: together(...some.map(each)), undo: undoFor(some) };
  },
  came({ view, today }, n) {
    const errand = pick(
      view.errands.filter(({ wait }) => wait && wait.awaits !== 'result'),
      n,
    );
    return (
      errand && {
        change: endWait(errand, today, errand.wait.awaits === 'letter'),
        undo: undoFor([errand]),
      }
    );
  },
  book({ view, today, id }, n, m) {
    const step = pick(view.steps, n);
    const some =
      step &&
      [...step.errands, ...step.optional]
        .filter((it) => canEnd(it, 'booked'))
        .slice(0, 1 + (m % 4));
    if (!some?.length) return undefined;
    const checks = some.map(({ checkId, goal }) => ({ checkId, goal }));
    const day = addDays(today, m % 60);
    const appointment = appointmentOf('', day, {
      id,
      checks,
      place: id,
      phone: '811',
      extension: '12',
    });
    return { change: book(appointment, today), booked: appointment };
  },
  moveAppointment({ view, today }, n, m) {
    const before = pick(view.appointments, n);
    const appointment = before && { ...before, day: addDays(today, m % 90) };
    return appointment && { change: book(appointment, today), booked: appointment };
  },
  didNotGo({ view, today }, n) {
    const appointment = pick(
      view.appointments.filter(({ day }) => day <= today),
      n,
    );
    const check = appointment && pick(appointment.checks, n);
    return check && { change: unbook(check), undo: putAppointment(appointment), ended: [check] };
  },
  record({ view, today, id }, n, m) {
    const { check } = pick(view.checks, n);
    const record = recordOf(check.id, pick(check.tests, m).id, today, {
      id,
      result: pick(RESULTS, m),
      createdAt: `${today}T15:00:00.000Z`,
    });
    const visit = visitFor(view.person, record);
    return { change: recordTest(record, visit), record, ended: visit && [visit] };
  },
  result({ view }, n, m) {
    const pending = pick(
      view.person.records.filter(({ result }) => result === 'pending'),
      n,
    );
    const result = pick(['normal', 'abnormal'], m);
    return (
      pending && { change: editRecord(pending.id, { result }), record: { ...pending, result } }
    );
  },
  verdict({ view, today }, n, m) {
    const { check } =
      pick(
        view.checks.filter(({ status }) => status.goals.includes('assessment')),
        n,
      ) ?? {};
    if (!check) return undefined;
    const matter = matterOf(check, { ...view.person, today }, view.guidance);
    const change = setVerdict(matter, { verdict: pick(['routine', 'followed'], m) }, NOW);
    return { change, ended: [{ checkId: check.id, goal: 'assessment' }] };
  },
  decline({ view, today }, n) {
    const { check } =
      pick(
        view.checks.filter(({ status, declined }) => canDecline(status) && !declined),
        n,
      ) ?? {};
    return (
      check && { change: setDeclined(check.id, today), undo: setDeclined(check.id, undefined) }
    );
  },
  moveHome(_, n) {
    const [jurisdiction, area] = pick(HOMES, n);
    return { change: editProfile({ jurisdiction, area }, NOW) };
  },
  pass: (_, n) => ({ days: pick([1, 8, 25, 50, 400], n) }),
  undo: ({ last }) => last && { change: last.undo, restores: last },
};

/** Where a person would look for an errand. */
const placesOf = (view, check) =>
  [
    ...view.steps.flatMap(({ errands }) => errands),
    ...view.waits,
    ...view.appointments.flatMap(({ checks }) => checks),
  ].filter((other) => keyOf(other) === keyOf(check));

function expectSound(view, model, today) {
  for (const { status, declined, errands } of view.checks) {
    const { checkId, goals, need } = status;
    for (const goal of declined ? [] : goals)
      expect(placesOf(view, { checkId, goal })).toHaveLength(1);
    const asked = [...view.steps.flatMap((step) => step.errands), ...view.waits].filter(
      (it) => it.checkId === checkId,
    );
    if (need === 'waiting') expect(asked).toHaveLength(1);
    const finished = declined || ['covered', 'followed', 'later', 'none'].includes(need);
    if (finished) expect(asked).toEqual([]);
    expect(errands.length).toBeGreaterThan(0);
  }

  expect(new Set(view.steps.map(({ destination }) => destination)).size).toBe(view.steps.length);
  for (const { errands } of view.steps) {
    const [{ route }] = errands;
    expect(
      Boolean(route.line ?? route.link ?? route.lists ?? route.mapSearch) || route.takesScript,
    ).toBe(true);
    for (const errand of errands) {
      const waysOn = outcomesOf([errand]).filter((outcome) => outcome !== 'noAnswer');
      expect(waysOn.length > 0 || errand.journey.exhausted).toBe(true);
    }
  }
  for (const { wait } of view.waits) expect(wait.chaseOn > today).toBe(true);

  const entered = ({ id, doneOn, test, result }) => [id, doneOn, test, result];
  expect(view.person.records.map(entered).sort()).toEqual(
    [...model.records.values()].map(entered).sort(),
  );
  const booked = view.appointments.flatMap(({ checks, day, place, extension }) =>
    checks.map((check) => [keyOf(check), [day, place, extension]]),
  );
  expect(Object.fromEntries(booked)).toEqual(model.booked);
}

function remember(model, { record, booked, ended = [] }) {
  const next = { records: new Map(model.records), booked: { ...model.booked } };
  if (record) next.records.set(record.id, record);
  for (const check of booked?.checks ?? [])
    next.booked[keyOf(check)] = [booked.day, booked.place, booked.extension];
  for (const check of ended) Reflect.deleteProperty(next.booked, keyOf(check));
  return next;
}

const people = fc.record({
  home: fc.constantFrom(...HOMES),
  age: fc.integer({ min: 40, max: 76 }),
  hasFamilyDoctor: fc.boolean(),
  risk: fc.constantFrom(...RISKS),
});
const actions = fc.array(
  fc.tuple(fc.constantFrom('call', 'call', ...Object.keys(ACTIONS)), fc.nat(99), fc.nat(99)),
  { minLength: 10, maxLength: 40 },
);

test('whatever happens, each thing to do is in one place, with a way on, and nothing is lost', () => {
  const done = new Set();
  fc.assert(
    fc.property(people, actions, ({ home: [jurisdiction, area], risk, ...answers }, list) => {
      let person = personOf({ ...EVERYTHING, ...answers, ...risk, jurisdiction, area });
      let today = TODAY;
      let model = { records: new Map(), booked: {} };
      let last;
      const viewOf = (before) =>
        planViewOf(person, guidanceFor(person.profile.jurisdiction), today, before);
      let view = viewOf();
      list.forEach(([name, n, m], index) => {
        const action = ACTIONS[name]({ view, today, last, id: `entry ${index}` }, n, m);
        if (!action) return;
        done.add(name);
        last = action.undo && { undo: action.undo, model, steps: view.steps };
        model = action.restores?.model ?? remember(model, action);
        person = edited(person, action.change ?? {});
        today = addDays(today, action.days ?? 0);
        view = viewOf(view);
        expectSound(view, model, today);
        // What is kept from the last view is what would have been worked out afresh.
        expect(isEqual(view.checks, viewOf().checks)).toBe(true);
        const keys = (steps) =>
          steps.map(({ destination, errands }) => [destination, errands.map(keyOf)]);
        if (action.restores) expect(keys(view.steps)).toEqual(keys(action.restores.steps));
      });
    }),
    { seed: 19, numRuns: Number(process.env.RUNS ?? 60) },
  );
  expect([...done].sort()).toEqual(Object.keys(ACTIONS).sort());
});
