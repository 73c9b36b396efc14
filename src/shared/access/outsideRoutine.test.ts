import { JURISDICTIONS } from '../testing/guidance';
import { recordOf } from '../testing/people';
import { assessmentOf, relativesWith, situationFor } from '../testing/situations';
import { callScript, journeyOf } from '.';

const stepsOf = (situation) =>
  journeyOf(situation, []).routes.filter(({ role }) => role === 'step');
const firstOf = (situation) => journeyOf(situation, []).main;
const said = (situation, routeId = 'own-clinic', language = 'en') =>
  callScript(situation, routeId, language)
    .sentences.join(' ')
    .replace(/\u00a0/g, ' ');

// prettier-ignore
test.each([
  ['colorectal', relativesWith('colorectal', 48),
    'A close relative of mine had colorectal cancer at 48.',
    'Un de mes proches parents a eu un cancer colorectal à 48 ans.'],
  ['colorectal', relativesWith('colorectal', null),
    'A close relative of mine had colorectal cancer.',
    'Un de mes proches parents a eu un cancer colorectal.'],
  ['breast', relativesWith('breast', 61, { count: 2 }),
    'At least two close relatives of mine had breast cancer, the youngest at 61.',
    "Au moins deux de mes proches parents ont eu un cancer du sein, le plus jeune à 61 ans."],
  ['breast', relativesWith('ovarian', null),
    'There was ovarian cancer in my close family.',
    "Il y a eu un cancer de l'ovaire dans ma famille proche."],
  ['breast', { ...relativesWith('breast', 70), health: ['gene_change'] },
    'I have a gene change linked to cancer.',
    "J'ai une mutation génétique liée au cancer."],
  ['colorectal', { ...relativesWith('colorectal', 48), health: ['gene_change', 'weak_immunity'] },
    'A close relative of mine had colorectal cancer at 48, and I have a gene change linked to cancer.',
    "Un de mes proches parents a eu un cancer colorectal à 48 ans, et j'ai une mutation génétique liée au cancer."],
  ['cervix', { ...relativesWith('breast', 40), health: ['weak_immunity'] },
    'I have a weak immune system.',
    'Mon système immunitaire est affaibli.'],
  ['diabetes', { health: ['pregnancy_diabetes'] },
    'I had diabetes during a pregnancy.',
    "J'ai eu un diabète de grossesse."],
])('the reason to assess %s, for %j, is: %s', (checkId, answers, en, fr) => {
  const situation = assessmentOf(situationFor(checkId, answers));
  expect(['en', 'fr'].map((it) => callScript(situation, 'gap', it).parts.reason)).toEqual([en, fr]);
});

test('a script is its parts, in order', () => {
  const records = [recordOf('colorectal', 'fit', '2026-05')];
  const situation = situationFor('colorectal', relativesWith('colorectal', 48), { records });
  const { parts, sentences } = callScript(situation, 'gap', 'en');
  expect(parts).toEqual({
    greeting: "Hello, I'm 60 and I don't have a family doctor.",
    request: expect.stringContaining('my risk assessed'),
    reason: 'A close relative of mine had colorectal cancer at 48.',
    lastTest: 'My last stool test was in May 2026.',
  });
  expect(sentences).toEqual([parts.greeting, parts.request, parts.reason, parts.lastTest]);
});

test('a waiting list is not told of a weak immune system', () => {
  const situation = situationFor('cervix', { jurisdiction: 'ca-on', health: ['weak_immunity'] });
  expect(said(situation, 'on-health811')).toContain('immune');
  expect(said(situation, 'on-health-care-connect')).not.toContain('immune');
});

test.each([
  ['ca-bc', 66, 'bc-fit-clinic', 'bc-811'],
  ['gb-eng', 50, 'eng-bowel-helpline', 'own-clinic'],
  ['fr', 65, 'fr-pharmacy-kit', 'own-clinic'],
  ['nz', 55, 'nz-bowel', 'own-clinic'],
])(
  'in %s, one relative at %i gets the usual kit, and a young one not',
  (jurisdiction, age, ...ids) => {
    const person = { jurisdiction, hasFamilyDoctor: jurisdiction !== 'ca-bc' };
    const [older, young] = [age, 45].map((at) =>
      situationFor('colorectal', { ...person, ...relativesWith('colorectal', at) }),
    );
    expect([older, young].map((it) => firstOf(it).id)).toEqual(ids);
    expect(said(older, ids[0])).not.toMatch(/relative|assess/);
  },
);

test("in Quebec, a family history goes to the nurse's assessment, and a gene change to a clinician", () => {
  const first = (answers) => firstOf(situationFor('colorectal', answers));
  expect(first(relativesWith('colorectal', 48)).nextStep).toBe("Book a nurse's assessment");
  expect(first({ health: ['gene_change'] }).id).toBe('gap');
});

test('in Quebec, the letter is not the way to an assessment', () => {
  const records = [recordOf('breast', 'mammogram', '2026-11')];
  const situation = situationFor('breast', relativesWith('breast', 40), { records });
  expect(firstOf(situation)).toMatchObject({ id: 'gap', nextStep: 'Have your risk assessed' });
});

describe.each(JURISDICTIONS.flatMap((id) => [false, true].map((it) => [id, it])))(
  'in %s, doctor %s',
  (jurisdiction, hasFamilyDoctor) => {
    const here = (checkId, answers, more) =>
      situationFor(checkId, { jurisdiction, hasFamilyDoctor, ...answers }, more);
    const ids = (...person) => stepsOf(here(...person)).map(({ id }) => id);

    test('a risk never holds up a due mammogram', () => {
      expect(ids('breast', relativesWith('breast', 40))).toEqual(ids('breast'));
      expect(ids('breast', { health: ['gene_change'] })).toEqual(ids('breast'));
    });

    test.each([
      ['cervix', { hasCervix: 'unspecified' }],
      ['breast', { hasBreasts: 'unspecified' }],
    ])('someone unsure that %s applies asks, and books no test', (checkId, answers) => {
      const situation = here(checkId, answers);
      for (const { id, nextStep, takesScript } of stepsOf(situation)) {
        expect(nextStep).not.toMatch(/mammogram|letter|kit|test|screening/i);
        if (takesScript) expect(said(situation, id)).not.toMatch(/\bbook|where can I get/i);
      }
      expect(said(situation)).toContain('whether it applies to me');
    });

    test('a result that has not come is asked of whoever did the test, then of a clinician', () => {
      const records = [recordOf('cervix', 'hpv', '2026-11', { result: 'pending' })];
      const situation = here('cervix', {}, { records });
      const [first, ...others] = stepsOf(situation);
      expect([first.id, others.length > 0]).toEqual(['test-provider', true]);
      expect(said(situation, first.id)).toMatch(/my result.* The test was in November 2026\.$/);
    });
  },
);

test('a test done before the ages is said to be so', () => {
  const records = [recordOf('aneurysm', 'ultrasound', '2010')];
  for (const jurisdiction of ['quebec', 'gb-eng']) {
    const person = { jurisdiction, age: 66, sex: 'male', hasFamilyDoctor: true };
    const situation = situationFor('aneurysm', person, { records });
    expect(situation.status.reason).toBe('doneEarly');
    expect(firstOf(situation).id).toBe('own-clinic');
    expect(said(situation)).toContain('before the usual age');
  }
});

test('after a colonoscopy that leaves no date, the call asks when the next test is', () => {
  const records = [
    recordOf('colorectal', 'colonoscopy', '2021-04', { result: 'abnormal' }),
    recordOf('colorectal', 'colonoscopy', '2024-04'),
  ];
  const situation = situationFor('colorectal', {}, { records });
  expect(situation.status.reason).toBe('askNext');
  expect(said(situation)).toMatch(/needed follow-up.* when my next test is due.* April 2021\.$/);
});
