import { recordOf } from '../../shared/testing/people';
import { chooseRoutes } from './chooseRoutes';
import { journeyOf } from './journey';
import { inputFor } from './testing/inputs';

const routesFor = (...args) => chooseRoutes(inputFor(...args));
const flagged = (checkId, kind) => ({
  records: [recordOf(checkId, kind, '2026-11-01', { needsFollowUp: true })],
});
const doctor = { hasFamilyDoctor: true };
const nunavik = { healthRegion: '17' };
const relative = { age: 35, familyCancer: 'yes' };

// prettier-ignore
test.each([
  ['breast', {}, { hasLetter: true }, 'mammography-centre breast-centre | clic-sante gap services-quebec info-sante gamf'],
  ['breast', {}, {}, 'breast-centre mammography-centre gap | clic-sante services-quebec info-sante gamf'],
  ['breast', { age: 45 }, { hasLetter: true }, 'gap rvsq np-clinic | breast-centre info-sante gamf'],
  ['breast', { age: 75 }, {}, 'gap rvsq np-clinic | breast-centre info-sante gamf'],
  ['colorectal', {}, {}, 'clic-sante fit-phone gap | info-sante gamf'],
  ['colorectal', relative, {}, 'clic-sante fit-phone gap | info-sante gamf'],
  ['cervix', {}, {}, 'clic-sante clsc gap rvsq np-clinic | info-sante services-quebec gamf'],
  ['lung', {}, {}, 'lung-centre gap | quit-line info-sante gamf'],
  ['lung', relative, {}, 'gap rvsq np-clinic | info-sante gamf'],
  ['prostate', {}, {}, 'gap rvsq np-clinic | clic-sante info-sante gamf'],
  ['breast', {}, flagged('breast', 'mammogram'), 'breast-centre gap | info-sante gamf'],
  ['lung', {}, flagged('lung', 'ct'), 'lung-centre gap | info-sante gamf'],
  ['colorectal', {}, flagged('colorectal', 'fit'), 'info-sante gap | gamf'],
  ['colorectal', {}, { exclusion: 'history' }, 'gap rvsq np-clinic | info-sante gamf'],
  ['breast', {}, { exclusion: 'unregistered' }, 'gap rvsq np-clinic | info-sante gamf'],
  ['cervix', {}, { noRamq: true }, 'info-sante ramq ifhp medecins-du-monde | '],
  ['colorectal', { age: 35 }, {}, 'info-sante gap | gamf'],
  ['colorectal', { age: 80, familyCancer: 'yes' }, {}, 'info-sante gap | gamf'],
  ['colorectal', { ...relative, age: 15 }, {}, 'info-sante gap | gamf'],
  ['breast', { age: 19, hasBreasts: 'unspecified' }, {}, 'info-sante gap | gamf'],
  ['breast', doctor, {}, 'breast-centre mammography-centre own-clinic | clic-sante services-quebec info-sante'],
  ['colorectal', doctor, {}, 'clic-sante fit-phone own-clinic | info-sante'],
  ['cervix', doctor, {}, 'own-clinic clic-sante clsc | info-sante services-quebec'],
  ['lung', doctor, {}, 'lung-centre own-clinic | quit-line info-sante'],
  ['prostate', doctor, {}, 'own-clinic | clic-sante info-sante'],
  ['breast', nunavik, {}, 'local-health-centre breast-centre in-person | '],
  ['lung', nunavik, {}, 'local-health-centre lung-centre in-person | quit-line'],
  ['colorectal', { healthRegion: '18' }, {}, 'local-health-centre in-person | '],
  ['cervix', { region: 'international' }, { noRamq: true }, 'community-clinic pharmacy health-line | '],
])('%s, %j, %j: %s', (checkId, answers, more, expected) => {
  const routes = routesFor(checkId, answers, more);
  const ids = (also) => routes.filter(({ role }) => (role === 'also') === also).map(({ id }) => id).join(' ');
  expect(`${ids(false)} | ${ids(true)}`).toBe(expected);
});

test.each([
  ['lung', '13', '450-978-2129', null],
  ['lung', '14', '1-877-418-7346', null],
  ['lung', '06', '1-844-656-4312', null],
  ['breast', '06', '514-528-2424', null],
  ['breast', '10', '418-748-3575', 'poste 75129'],
  ['cervix', '17', '819-964-2905', 'poste 344'],
  ['prostate', '03', '811', 'option 3'],
])('the first number for %s in region %s is %s', (checkId, healthRegion, phone, afterDialling) => {
  expect(routesFor(checkId, { healthRegion })[0]).toMatchObject({ phone, afterDialling });
});

test.each(['breast', 'lung'])('with no health region, %s asks for it and never guesses', (id) => {
  expect(routesFor(id)[0]).toMatchObject({ needsRegion: true, phone: null });
});

test("the GAP gives the region's own call-back hours, and its form in the reader's language", () => {
  const [gap] = routesFor('prostate', { healthRegion: '09' }, { language: 'fr' });
  expect(gap.callBack.callBackHours[0].en).toMatch(/8\sa.m. to 11:45\sa.m./);
  expect(gap.url).toMatch(/guichet-acces-premiere-ligne$/);
});

test('"No luck" passes over a step that needs the letter, and ends at Info-Santé', () => {
  const routes = routesFor('breast', { healthRegion: '13' });
  const tried = [];
  const seen = [];
  for (let tries = 0; tries < 3; tries++) {
    const { main, exhausted } = journeyOf(routes, tried);
    seen.push([main.id, exhausted]);
    tried.push(main.key);
  }
  expect(seen).toEqual([
    ['breast-centre', false],
    ['gap', false],
    ['info-sante', true],
  ]);
});
