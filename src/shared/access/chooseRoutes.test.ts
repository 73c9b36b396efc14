import { recordOf, TODAY } from '../testing/people';
import { attemptAt, situationFor } from '../testing/situations';
import { journeyOf } from '.';

const journeyFor = (...person) => journeyOf(situationFor(...person), []);
const routesFor = (...person) => journeyFor(...person).routes;
const flagged = (checkId, kind) => ({
  records: [recordOf(checkId, kind, '2026-11-01', { result: 'abnormal' })],
});
const doctor = { hasFamilyDoctor: true };
const nunavik = { area: '17' };
const relative = { age: 35, familyCancer: 'yes', relativesHad: ['colorectal', 'lung'] };

// prettier-ignore
test.each([
  ['breast', {}, { hasLetter: true }, 'mammography-centre breast-centre | gap clic-sante services-quebec info-sante gamf'],
  ['breast', {}, {}, 'breast-centre mammography-centre gap | clic-sante services-quebec info-sante gamf'],
  ['breast', { age: 45 }, { hasLetter: true }, 'gap rvsq np-clinic | breast-centre info-sante gamf'],
  ['breast', { age: 75 }, {}, 'gap rvsq np-clinic | breast-centre info-sante gamf'],
  ['colorectal', {}, {}, 'clic-sante fit-phone gap | info-sante gamf'],
  ['colorectal', relative, {}, 'clic-sante fit-phone gap | info-sante gamf'],
  ['cervix', {}, {}, 'clic-sante clsc gap rvsq np-clinic | info-sante services-quebec gamf'],
  ['lung', {}, {}, 'lung-centre gap | quit-line clic-sante info-sante gamf'],
  ['lung', relative, {}, 'info-sante gap | gamf'],
  ['prostate', {}, {}, 'gap rvsq np-clinic | clic-sante info-sante gamf'],
  ['breast', {}, flagged('breast', 'mammogram'), 'breast-centre gap | info-sante gamf'],
  ['lung', {}, flagged('lung', 'ct'), 'lung-centre gap | info-sante gamf'],
  ['colorectal', {}, flagged('colorectal', 'fit'), 'info-sante gap | gamf'],
  ['colorectal', { hadBefore: ['colorectal'] }, {}, 'gap rvsq np-clinic | info-sante gamf'],
  ['breast', {}, { exceptions: ['unregistered'] }, 'gap rvsq np-clinic | info-sante gamf'],
  ['cervix', {}, { exceptions: ['noRamq'] }, 'info-sante ramq ifhp medecins-du-monde | '],
  ['colorectal', { age: 35 }, {}, 'info-sante gap | gamf'],
  ['colorectal', { age: 80, familyCancer: 'yes' }, {}, 'info-sante gap | gamf'],
  ['colorectal', { ...relative, age: 15 }, {}, 'info-sante gap | gamf'],
  ['breast', { age: 19, hasBreasts: 'unspecified' }, {}, 'info-sante gap | gamf'],
  ['breast', doctor, {}, 'breast-centre mammography-centre own-clinic | clic-sante services-quebec info-sante'],
  ['colorectal', doctor, {}, 'clic-sante fit-phone own-clinic | info-sante'],
  ['cervix', doctor, {}, 'own-clinic clic-sante clsc | info-sante services-quebec'],
  ['lung', doctor, {}, 'lung-centre own-clinic | quit-line clic-sante info-sante'],
  ['prostate', doctor, {}, 'own-clinic | clic-sante info-sante'],
  ['breast', nunavik, {}, 'local-health-centre breast-centre in-person | '],
  ['lung', nunavik, {}, 'local-health-centre lung-centre in-person | quit-line'],
  ['colorectal', { area: '18' }, {}, 'local-health-centre in-person | '],
  ['cervix', { jurisdiction: 'international' }, { exceptions: ['noRamq'] }, 'community-clinic pharmacy health-line | '],
])('%s, %j, %j: %s', (checkId, answers, more, expected) => {
  const routes = routesFor(checkId, answers, more);
  const ids = (also) => routes.filter(({ role }) => (role === 'also') === also).map(({ id }) => id).join(' ');
  expect(`${ids(false)} | ${ids(true)}`).toBe(expected);
});

test.each([
  ['lung', '13', '450-978-2129'],
  ['lung', '14', '1-877-418-7346'],
  ['lung', '06', '1-844-656-4312'],
  ['breast', '06', '514-528-2424'],
  ['breast', '10', '418-748-3575', 'extension 75129'],
  ['cervix', '17', '819-964-2905', 'extension 344'],
  ['prostate', '03', '811', 'option 3'],
])('the first number for %s in region %s is %s', (checkId, area, ...dialled) => {
  const { phone, afterDialling } = routesFor(checkId, { area })[0].line;
  expect([phone, afterDialling]).toEqual([dialled[0], dialled[1]]);
});

test.each(['breast', 'lung'])('with no health region, %s asks for it and never guesses', (id) => {
  expect(routesFor(id)[0]).toMatchObject({ needsArea: true, line: undefined });
});

test("the GAP gives the region's own call-back hours, and its form in the reader's language", () => {
  const [gap] = routesFor('prostate', { area: '09' }, { language: 'fr' });
  expect(gap.callBack.hours[0]).toMatch(/8\sh à 11\sh\s45/);
  expect(gap.link.url).toBe('https://gap.soinsvirtuels.gouv.qc.ca/fr');
});

test('"No luck" passes over a step that needs the letter, and ends at Info-Santé', () => {
  const situation = situationFor('breast', { area: '13' });
  const tried = [];
  const seen = [];
  for (let tries = 0; tries < 3; tries++) {
    const { main, exhausted } = journeyOf(situation, tried);
    seen.push([main.id, exhausted]);
    tried.push(attemptAt(main, situation));
  }
  expect(seen).toEqual([
    ['breast-centre', false],
    ['gap', false],
    ['info-sante', true],
  ]);
});

const AREAS = [
  null,
  ...situationFor('breast')
    .guidance.areas.list.filter(({ facts }) => facts?.has811 !== false)
    .map(({ code }) => code),
];

test.each(AREAS)(
  'with no doctor in region %s, a due check has the GAP, Clic Santé and a number',
  (area) => {
    for (const checkId of ['breast', 'cervix', 'colorectal']) {
      for (const hasLetter of [false, true]) {
        const routes = routesFor(checkId, { area }, { hasLetter });
        expect(routes.map(({ id }) => id)).toEqual(expect.arrayContaining(['gap', 'clic-sante']));
        expect(routes.some(({ line, takesScript }) => line?.phone.length > 3 && takesScript)).toBe(
          true,
        );
      }
    }
    // Clic Santé lists lung screening, but only the centre can say who qualifies.
    expect(routesFor('lung', { area }).find(({ id }) => id === 'clic-sante').role).toBe('also');
    for (const checkId of ['blood_pressure', 'diabetes', 'cholesterol', 'aneurysm', 'bone']) {
      const ids = routesFor(checkId, { area, age: 72, sex: 'male' }).map(({ id }) => id);
      expect(ids).toEqual(expect.arrayContaining(['gap', 'info-sante']));
    }
  },
);

test('someone who is up to date and not registered as a woman has nothing to book', () => {
  const records = [recordOf('breast', 'mammogram', TODAY)];
  const { status } = situationFor('breast', {}, { records, exceptions: ['unregistered'] });
  expect(status).toMatchObject({ state: 'later', nothingToBook: true });
});

test('an exception counts only for the checks that it bears on', () => {
  const more = { exceptions: ['unregistered'] };
  expect(routesFor('cervix', {}, more)).toEqual(routesFor('cervix'));
  expect(situationFor('cervix', {}, more).exceptions).toMatchObject([
    { id: 'noRamq', confirmed: false },
  ]);
});

test('where no route is marked as the last resort, the advice line is', () => {
  const situation = situationFor('colorectal', { jurisdiction: 'ca-sk' });
  const tried = journeyOf(situation, []).routes.map((it) => attemptAt(it, situation));
  expect(journeyOf(situation, tried)).toMatchObject({
    exhausted: true,
    main: { line: { phone: '811' } },
  });
});
