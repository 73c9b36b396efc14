import { guidanceFor, JURISDICTIONS } from '../testing/guidance';
import { attemptAt, everySituation, PLACES } from '../testing/situations';
import { dialDigits } from '../wording/phone';
import { callScript, journeyOf } from '.';
import { directoryOf, otherTestsNamed } from './testing/testNames';

const QUEBEC_WIDE = ['811', '1-877-644-4545', '1-866-527-7383'];
const LUNG_OUTSIDE_TWO_REGIONS = '1-844-656-4312';
const NOT_IN_THE_NORTH = /\b(811|911|GAP)\b|Clic Santé|Info-Santé/;
const QUEBEC_WORDS = /\b(RAMQ|CLSC|GAP|PQDCS|IPS)\b|Clic Santé|Info-Santé|Qu[eé]bec|Montr[eé]al/;

/** What a caller can say in English, and what their answers must then hold. */
const CLAIMS = [
  [
    /(don't have a|no) (family )?(doctor|GP)|not (registered|enrolled)|I don't have one/,
    ({ hasDoctor }) => !hasDoctor,
  ],
  [/relatives? of mine had|(parent|relative).* had /, ({ relative }) => relative === 'had'],
  [
    /relative|close family|family history/,
    ({ atRisk, risk }) => !atRisk || risk.includes('family'),
  ],
  [/two close relatives/, ({ relatives }) => relatives === 2],
  [/cancer(, the youngest)? at \d/, ({ youngestRelative }) => youngestRelative > 0],
  [/both breasts/, ({ unusualRelative }) => unusualRelative],
  [/ovarian/, ({ relativeHad }) => relativeHad.includes('ovarian')],
  [/immune/, ({ health, checkId }) => health.includes('weak_immunity') && checkId === 'cervix'],
  [/gene change/, ({ risk }) => risk.includes('gene_change')],
  [/pregnancy/, ({ risk }) => risk.includes('pregnancy_diabetes')],
  [/haven't had my result/, ({ purpose }) => purpose === 'result'],
  [/needed follow-up/, ({ reason }) => reason === 'askNext'],
  [/before the usual age/, ({ reason }) => reason === 'doneEarly'],
  [/I have my (invitation )?letter/, ({ hasLetter }) => hasLetter],
  [/I don't have my (invitation )?letter/, ({ hasLetter }) => !hasLetter],
  [/RAMQ card/, ({ noRamq }) => noRamq],
  [/it's due|I'm due|overdue/, ({ due }) => due],
  [/needs follow-up/, ({ reason }) => reason === 'followUp'],
  [/told to come back/, ({ reason }) => reason === 'toldDate'],
  [/my medical history/, ({ reason }) => reason === 'hadBefore'],
  [/I am followed/, ({ need }) => need === 'followed'],
  [/My last|had it already/, ({ lastTest }) => lastTest !== null],
  [/history of smoking|I (have )?smoked/, ({ checkId }) => checkId === 'lung'],
  [/and I have one/, ({ reason }) => reason !== 'organUnspecified'],
];

/** What a call must say in English, unless it only asks to join a list or for a number. */
const MUST_SAY = [
  [({ purpose }) => purpose === 'result', /my result/],
  [({ reason, purpose }) => reason === 'organUnspecified' && purpose !== 'ask', /applies to me/],
  [({ reason }) => reason === 'doneEarly', /before the usual age/],
  [({ reason }) => reason === 'askNext', /follow-up/],
  [
    ({ purpose, atRisk }) => purpose === 'risk' && atRisk,
    /relative|ovarian|immune|gene change|pregnancy/,
  ],
];
const ONLY_A_LIST = /registry|connect|inform-line|us-211|quit-line/;

const areaNumbers = ({ lines }) =>
  Object.values(lines)
    .flat()
    .map(({ phone }) => phone);
const numbersOf = ({ line, otherLines = [] }) =>
  [line ?? [], otherLines].flat().map(({ phone }) => phone);

/** Other jurisdictions' numbers. Three digits can be shared, as 811 is. */
function foreignNumbers({ id }) {
  const others = JURISDICTIONS.filter((other) => other !== id).map((other) => guidanceFor(other));
  const lines = others.flatMap(({ routes, areas }) => [
    ...routes.flatMap(numbersOf),
    ...(areas?.list.flatMap(areaNumbers) ?? []),
  ]);
  return new Set(lines.map(dialDigits).filter(({ length }) => length > 3));
}

function checkJourney({ situation, journey }, demand) {
  const { status, guidance, facts } = situation;
  const tried = [];
  const { routes, main: first } = journey;
  demand(first === routes[0], 'the first route is not the first step');
  demand(
    first.line || first.link || first.mapSearch || first.lists || first.takesScript,
    `${first.id} cannot be acted on`,
  );
  demand(!first.needsArea || !facts.area, `${first.id} asks for the area again`);
  demand(first.id !== 'own-clinic' || facts.hasDoctor, 'it starts with a clinic that they lack');
  if (guidance.id === 'quebec')
    demand(first.cost && first.ready && first.next, `${first.id} lacks a fact`);
  for (; !journey.exhausted; journey = journeyOf(situation, tried)) {
    demand(!journey.main.needsArea || !facts.area, `${journey.main.id} has no number here`);
    tried.push(attemptAt(journey.main, situation));
  }
  const { lastResort, takesScript } = journey.main;
  demand(lastResort || (takesScript && guidance.id !== 'quebec'), 'it ends with nobody to ask');
  if (facts.atRisk || !['screen', 'discuss'].includes(status.purpose)) {
    demand(!routes.some(({ byPost }) => byPost), `a kit by post for ${status.purpose}`);
  }
  return routes;
}

function checkRoute(route, { guidance, area, facts }, foreign, demand) {
  const { id, line, otherLines, takesScript, source } = route;
  const own = area ? areaNumbers(area) : [LUNG_OUTSIDE_TWO_REGIONS];
  for (const number of numbersOf(route)) {
    demand(!foreign.has(dialDigits(number)), `${id} gives ${number}, from elsewhere`);
    if (guidance.id === 'quebec')
      demand([...QUEBEC_WIDE, ...own].includes(number), `${id} gives ${number}`);
  }
  demand(!line || takesScript, `${id} has a number with no script`);
  demand(
    otherLines.every(({ label }) => label),
    `${id} has an unlabelled line`,
  );
  if (guidance.id === 'quebec')
    demand(
      source?.startsWith('https://') && (!line || line.label),
      `${id} lacks a source or a label`,
    );
  const words = [route.nextStep, route.why, route.ready, route.next, route.steps].join(' ');
  if (facts.atRisk && !facts.risk.includes('family'))
    demand(!/relative|family history/.test(words), `${id} speaks of family`);
  if (facts.atRisk && facts.checkId === 'colorectal' && facts.purpose === 'risk')
    demand(!/\bkit\b|RSOSi/.test(words), `${id} books the stool test`);
  if (facts.purpose === 'screen' && facts.group === 'cancer')
    demand(!/risk assessed/.test(route.nextStep), `${id} holds up a due test`);
  if (!guidance.country) demand(!route.link && !line, `${id} belongs to one country`);
}

function checkScript({ situation, scriptOf }, id, demand) {
  const { facts } = situation;
  const { language } = situation.guidance;
  const { parts, sentences, replies } = scriptOf(id);
  const said = [...sentences, ...replies.map(({ youSay }) => youSay)].join(' ');
  const all = [said, ...replies.map(({ theySay }) => theySay)].join(' ');
  const count = sentences.join(' ').match(/[.?](\s|$)/g)?.length - (parts.reason ? 1 : 0);
  demand(
    count >= 2 && count <= (facts.jurisdiction === 'quebec' ? 3 : 4),
    `${id} has ${count} sentences`,
  );
  demand(!/[{}]|undefined|null\b|Invalid| {2}| [.,]/.test(all), `${id} has a blank: ${all}`);
  // Quebec's clinics refuse check-ups. Elsewhere, a service may have that word in its name.
  demand(facts.jurisdiction !== 'quebec' || !/check-?up|bilan/i.test(said), `${id} says check-up`);
  demand(
    !/\(e\)|je (ne )?suis (pas )?(inscrit|enregistré|prêt|sûr|âgé|suivi|couvert)/i.test(said),
    `${id} assumes a gender`,
  );
  demand(!facts.hasDoctor || !/pas de médecin/.test(said), `${id} denies having a doctor`);
  for (const [claim, holds] of language === 'en' ? CLAIMS : []) {
    if (claim.test(said)) demand(holds(facts), `${id} claims ${claim.exec(said)[0]}`);
  }
  for (const [applies, words] of language === 'en' && !ONLY_A_LIST.test(id) ? MUST_SAY : []) {
    if (applies(facts)) demand(words.test(sentences.join(' ')), `${id} does not say ${words}`);
  }
  return all;
}

const shown = (value) =>
  JSON.stringify(value, (key, part) =>
    ['when', 'destination', 'source'].includes(key) ? undefined : part,
  );

function faultsOf(visit, foreign) {
  const { situation } = visit;
  const { guidance, facts } = situation;
  const found = [];
  const demand = (holds, fault) => holds || found.push(fault);
  const banned = guidance.id !== 'quebec' ? QUEBEC_WORDS : !facts.has811 && NOT_IN_THE_NORTH;
  for (const route of checkJourney(visit, demand)) {
    checkRoute(route, situation, foreign, demand);
    const script = route.takesScript ? checkScript(visit, route.id, demand) : '';
    const word = banned && banned.exec(shown(route) + script);
    demand(
      !word && (facts.has811 !== false || route.id !== 'gamf'),
      `${route.id} has no place here: ${word?.[0]}`,
    );
  }
  return found;
}

/** What someone first sees, worked out once for all that is asked of it. */
function visitOf(situation) {
  const scripts = {};
  const scriptOf = (id) => (scripts[id] ??= callScript(situation, id, situation.guidance.language));
  return { situation, journey: journeyOf(situation, []), scriptOf };
}

describe.each(PLACES)('every check, situation, doctor and language in %s, area %s', (id, area) => {
  const guidance = guidanceFor(id);
  const faults = {};
  const otherTests = new Set();
  const due = new Set();

  beforeAll(() => {
    const foreign = foreignNumbers(guidance);
    const directory = directoryOf(id);
    for (const situation of everySituation(id, area)) {
      const { checkId, age, reason, relative, hasDoctor } = situation.facts;
      if (situation.status.state === 'due_now' && situation.status.rule) due.add(checkId);
      const visit = visitOf(situation);
      for (const fault of faultsOf(visit, foreign)) {
        faults[fault] ??=
          `${checkId} at ${age}, ${reason}, relative ${relative}, doctor ${hasDoctor}, ${situation.guidance.language}`;
      }
      for (const fault of otherTestsNamed(visit, directory)) otherTests.add(fault);
    }
  });

  test('has routes and calls that fit', () => {
    expect(faults).toEqual({});
    // The walk must reach each recommended check as due, however few a jurisdiction has.
    const recommended = guidance.rules.filter((rule) => rule.recommendation === 'recommended');
    expect(recommended.filter(({ checkId }) => !due.has(checkId))).toEqual([]);
  });

  test("names no other check's test", () => expect([...otherTests]).toEqual([]));
});
