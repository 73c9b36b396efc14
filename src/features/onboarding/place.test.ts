import index from '../../shared/content/generated/languages/en.json';
import { profileOf } from '../../shared/testing/people';
import {
  chosenJurisdiction,
  OWN_COUNTRY,
  placeFromLocale,
  placeFromProfile,
  placeOf,
  placeProblem,
  withAreaIn,
} from './place';

const all = index.jurisdictions;
const answers = (given) => ({
  place: null,
  countryCode: null,
  part: null,
  international: false,
  area: null,
  areaIn: null,
  ...given,
});

test.each([
  ['fr-CA', 'quebec', undefined],
  ['fr_CA', 'quebec', undefined],
  // Many Montrealers use it, so no province is guessed.
  ['en-CA', undefined, 'unanswered'],
  ['en-GB', undefined, 'noPart'],
  ['fr-FR', 'fr', undefined],
  ['en-IE', 'ie', undefined],
  // Places that will never have guidance of their own.
  ['fr-TF', 'international', undefined],
  ['zh-Hant-AQ', 'international', undefined],
  // No country that could be named.
  ['en-EU', undefined, 'unanswered'],
  ['fr', undefined, 'unanswered'],
  [undefined, undefined, 'unanswered'],
])('locale %s preselects %s', (tag, id, problem) => {
  const place = placeFromLocale(tag, all);
  expect([chosenJurisdiction(place, all)?.id, placeProblem(place, all)]).toEqual([id, problem]);
});

test("a jurisdiction's own country wins over the phone's", () => {
  const quebec = answers({ place: 'quebec', countryCode: 'US', area: '13', areaIn: 'quebec' });
  expect(placeOf(quebec, all)).toEqual({ jurisdiction: 'quebec', countryCode: 'CA', area: '13' });
});

test.each(['en-US', 'en-CA', 'en-KE', undefined])('on %s, Elsewhere has no country', (tag) => {
  const elsewhere = { ...placeFromLocale(tag, all), place: 'international' };
  expect(placeProblem(elsewhere, all)).toBe('noCountry');
});

test.each(['FR', 'CA'])('the international guidance can be chosen in %s, and stays', (code) => {
  const place = { jurisdiction: 'international', countryCode: code, area: null };
  const chosen = answers({ place: OWN_COUNTRY, countryCode: code, international: true });
  expect([placeProblem(chosen, all), placeOf(chosen, all)]).toEqual([undefined, place]);
  expect(placeOf(placeFromProfile(profileOf(place), all), all)).toEqual(place);
});

test('an area is saved only with its own jurisdiction', () => {
  const laval = placeFromProfile(profileOf({ jurisdiction: 'quebec', area: '13' }), all);
  expect(placeOf(laval, all).area).toBe('13');
  expect(placeOf({ ...laval, place: OWN_COUNTRY, part: 'ca-on' }, all).area).toBeNull();
});

test('a draft from 0.2.0 keeps its area', () => {
  const draft = { place: 'quebec', countryCode: 'CA', part: null, area: '13' };
  expect(placeOf({ ...placeFromLocale('en-CA', all), ...withAreaIn(draft) }, all).area).toBe('13');
});

test('a part chosen in one country means nothing in another', () => {
  const ontario = answers({ place: OWN_COUNTRY, part: 'ca-on' });
  expect(placeProblem({ ...ontario, countryCode: 'GB' }, all)).toBe('noPart');
  expect(placeOf({ ...ontario, countryCode: 'FR' }, all).jurisdiction).toBe('fr');
});

test.each(all)('$id, opened and saved untouched, stays as it was', ({ id, country }) => {
  const place = { jurisdiction: id, countryCode: country ?? 'AQ', area: null };
  const opened = placeFromProfile(profileOf(place), all);
  expect([placeProblem(opened, all), placeOf(opened, all)]).toEqual([undefined, place]);
});

test('a jurisdiction that this release does not know is asked again', () => {
  const opened = placeFromProfile(profileOf({ jurisdiction: 'atlantis', area: '7' }), all);
  expect([placeProblem(opened, all), opened.area]).toEqual(['unanswered', null]);
});
