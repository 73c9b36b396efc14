import index from '../../shared/content/generated/languages/en.json';
import { profileOf } from '../../shared/testing/people';
import {
  chosenJurisdiction,
  OWN_COUNTRY,
  placeFromLocale,
  placeFromProfile,
  placeOf,
  placeProblem,
} from './place';

const all = index.jurisdictions;
const answers = (given) => ({ place: null, countryCode: null, part: null, area: null, ...given });

test.each([
  ['fr-CA', 'quebec', undefined],
  ['fr_CA', 'quebec', undefined],
  // Many Montrealers use it, so no province is guessed.
  ['en-CA', undefined, 'noPart'],
  ['en-GB', undefined, 'noPart'],
  ['fr-FR', 'fr', undefined],
  ['en-IE', 'ie', undefined],
  // Places that will never have guidance of their own.
  ['fr-TF', 'international', undefined],
  ['zh-Hant-AQ', 'international', undefined],
  ['fr', undefined, 'unanswered'],
  [undefined, undefined, 'unanswered'],
])('locale %s preselects %s', (tag, id, problem) => {
  const place = placeFromLocale(tag, all);
  expect([chosenJurisdiction(place, all)?.id, placeProblem(place, all)]).toEqual([id, problem]);
});

test("a jurisdiction's own country wins over the phone's", () => {
  const quebec = answers({ place: 'quebec', countryCode: 'US', area: '13' });
  expect(placeOf(quebec, all)).toEqual({ jurisdiction: 'quebec', countryCode: 'CA', area: '13' });
});

test('international guidance needs a country, and keeps it', () => {
  const elsewhere = answers({ place: 'international' });
  expect(placeProblem(elsewhere, all)).toBe('noCountry');
  expect(placeOf({ ...elsewhere, countryCode: 'FR' }, all)).toMatchObject({
    jurisdiction: 'international',
    countryCode: 'FR',
  });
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
