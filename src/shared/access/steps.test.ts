import { edited, editProfile, editSearch, recordTest } from '../stored';
import { guidanceFor, JURISDICTIONS, planOf } from '../testing/guidance';
import { appointmentOf, EVERYTHING, personOf, recordOf, TODAY } from '../testing/people';
import { relativesWith } from '../testing/situations';
import { buildPlan } from '../screening';
import {
  book,
  endWait,
  errandsOf,
  journeyAfterNoLuck,
  noteNoLuck,
  outcomesOf,
  startWait,
  stepFor,
  stepScript,
  stepsOf,
  visitFor,
  waitOf,
  waitsOf,
} from '.';

const WOMAN = { sex: 'female', hasBreasts: 'yes', hasCervix: 'yes' };
const SMOKER = {
  everSmoked: true,
  smoking: { years: 35, perDay: 20, quitYear: null, answeredOn: TODAY },
};
const LAVAL = personOf({ ...WOMAN, jurisdiction: 'quebec', area: '13' });

function errandsFor(person, today = TODAY) {
  const guidance = guidanceFor(person.profile.jurisdiction);
  const { statuses } = buildPlan({ ...person, today }, guidance);
  return statuses.flatMap((status) => errandsOf(status, person, guidance, today));
}
const errandFor = (checkId, ...when) => errandsFor(...when).find((it) => it.checkId === checkId);
const stepsFor = (...when) => stepsOf(errandsFor(...when));
const checksIn = (steps) => steps.flatMap(({ errands }) => errands.map(({ checkId }) => checkId));
const said = (errand) => stepScript([errand], 'en', { interpreter: null }).sentences.join(' ');

describe('with no doctor and no past tests', () => {
  test('a woman of 54 in Longueuil has at most 3 steps', () => {
    const steps = stepsFor(personOf({ ...WOMAN, age: 54, jurisdiction: 'quebec', area: '16' }));
    expect(checksIn(steps)).toEqual(expect.arrayContaining(['breast', 'cervix', 'colorectal']));
    expect(steps.length).toBeLessThanOrEqual(3);
  });

  test.each([
    ['man', { sex: 'male', hasProstate: 'yes' }],
    ['woman', WOMAN],
  ])('a %s of 62 in Ohio who smokes has at most 2', (_, body) => {
    const answers = { ...body, ...SMOKER, age: 62, jurisdiction: 'us', countryCode: 'US' };
    const steps = stepsFor(personOf(answers));
    expect(checksIn(steps)).toEqual(expect.arrayContaining(['lung', 'colorectal']));
    expect(steps.length).toBeLessThanOrEqual(2);
  });

  test('someone of 50 in Ontario calls 811 once, for several checks', () => {
    const steps = stepsFor(personOf({ ...WOMAN, age: 50, jurisdiction: 'ca-on' }));
    const calls = steps.filter(({ errands }) => errands[0].route.line?.phone === '811');
    expect(calls).toHaveLength(1);
    expect(checksIn(calls)).toEqual(expect.arrayContaining(['cervix', 'colorectal']));
  });
});

test.each(JURISDICTIONS)('in %s, each thing to do is in exactly one step', (jurisdiction) => {
  const areas = guidanceFor(jurisdiction).areas?.list.map(({ code }) => code) ?? [];
  const risks = [{}, relativesWith('breast', 40), relativesWith('colorectal', 48)];
  const people = [null, ...areas].flatMap((area) =>
    [30, 55, 66].flatMap((age) =>
      [false, true].flatMap((hasFamilyDoctor) =>
        risks.map((risk) => ({
          ...EVERYTHING,
          ...SMOKER,
          ...risk,
          jurisdiction,
          area,
          age,
          hasFamilyDoctor,
        })),
      ),
    ),
  );
  let seen = 0;
  for (const person of people.map((answers) => personOf(answers))) {
    const toDo = planOf(person.profile).statuses.flatMap(({ checkId, goals }) =>
      goals.map((goal) => `${checkId}/${goal}`),
    );
    const steps = stepsFor(person);
    const inSteps = steps.flatMap(({ errands }) => errands.map((it) => `${it.checkId}/${it.goal}`));
    expect(inSteps.sort()).toEqual(toDo.sort());
    expect(new Set(steps.map(({ destination }) => destination)).size).toBe(steps.length);
    seen += toDo.length;
  }
  expect(seen).toBeGreaterThan(people.length);
});

describe.each([
  ['letter', 'breast', LAVAL],
  ['kit', 'colorectal', personOf({ age: 56, jurisdiction: 'gb-eng', hasFamilyDoctor: true })],
])('a %s that is being sent', (awaits, checkId, before) => {
  const asked = errandFor(checkId, before);
  const person = edited(before, startWait(checkId, waitOf(asked, awaits, TODAY)));

  test('is offered in place of Booked', () => {
    expect(outcomesOf([asked])).toEqual([awaits, 'noAnswer', 'noLuck']);
  });

  test('is a wait, and no appointment or step, until its chase day', () => {
    expect(person.appointments).toEqual([]);
    expect(waitsOf(errandsFor(person, '2027-01-26'))).toMatchObject([
      { checkId, wait: { awaits, chaseOn: '2027-01-27' } },
    ]);
    expect(checksIn(stepsFor(person, '2027-01-26'))).not.toContain(checkId);
  });

  test('is then a step again, to the same number, with words of its own', () => {
    const late = errandFor(checkId, person, '2027-01-27');
    expect(checksIn(stepsFor(person, '2027-01-27'))).toContain(checkId);
    expect(late.route.destination).toBe(asked.route.destination);
    expect(outcomesOf([late])).toContain('came');
    expect(said(late)).toContain(awaits);
    expect(said(late)).not.toBe(said(asked));
  });
});

test('the letter that came opens the centres', () => {
  const asked = errandFor('breast', LAVAL);
  const waiting = edited(LAVAL, startWait('breast', waitOf(asked, 'letter', TODAY)));
  expect(errandFor('breast', edited(waiting, endWait(asked, TODAY, true)))).toMatchObject({
    stage: 'toDo',
    route: { id: 'mammography-centre' },
  });
});

describe('no luck', () => {
  const noLuck = (person, phone) =>
    edited(person, noteNoLuck(errandFor('breast', person), TODAY, phone));

  test('at one centre leaves the list open, and at all of them moves on', () => {
    const one = noLuck(
      edited(LAVAL, editSearch('breast', TODAY, { hasLetter: true })),
      '450-555-0100',
    );
    expect(errandFor('breast', one).route.id).toBe('mammography-centre');
    expect(errandFor('breast', noLuck(one)).route.id).toBe('breast-centre');
  });

  test("in Laval leaves Montréal's line to be tried after a move", () => {
    const refused = noLuck(LAVAL);
    expect(errandFor('breast', refused).route.id).toBe('gap');
    const moved = edited(refused, editProfile({ area: '06' }, 'now'));
    expect(errandFor('breast', moved).route.line.phone).toBe('514-528-2424');
  });

  test('before a test does not carry over to its follow-up', () => {
    const abnormal = recordOf('breast', 'mammogram', TODAY, { result: 'abnormal' });
    const { route, situation } = errandFor('breast', edited(noLuck(LAVAL), recordTest(abnormal)));
    expect([situation.status.purpose, route.id]).toEqual(['follow_up', 'breast-centre']);
  });

  test('on a later route takes away that route alone', () => {
    const errand = errandFor('cervix', LAVAL);
    const later = stepFor(errand, errandsFor(LAVAL), 'gap').errands.find(
      (it) => it.checkId === 'cervix',
    );
    const { main, tried } = journeyAfterNoLuck(later);
    expect([main.id, tried.map(({ id }) => id)]).toEqual([errand.route.id, ['gap']]);
  });
});

describe('a mammogram that is booked for January 4', () => {
  const person = edited(LAVAL, book(appointmentOf('breast', '2027-01-04'), '2026-12-01'));

  test.each([
    ['on that day is that visit', '2027-01-04', undefined, true],
    ['two days later is asked about', TODAY, undefined, false],
    ['in that year is asked about', '2027', undefined, false],
    ['in 2024 is another one', '2024', undefined, undefined],
    ['in 2024, entered from the appointment, is asked about', '2024', 'test', false],
  ])('a test %s', (_, doneOn, goal, sure) => {
    expect(visitFor(person, { checkId: 'breast', doneOn }, goal)?.sure).toBe(sure);
  });

  test("is not ended by another check's test", () => {
    expect(visitFor(person, { checkId: 'cervix', doneOn: '2027-01-04' })).toBeUndefined();
  });
});
