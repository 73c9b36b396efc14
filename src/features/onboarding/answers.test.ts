import { profileOf, TODAY } from '../../shared/testing/people';
import { ageAnswer, parseAge, regionOf } from './answers';

test.each([
  [' 52 ', 52],
  ['052', 52],
  ['52 ans', 52],
  ['５２', 52],
  ['0', 0],
  ['120', 120],
  ['52.5', 'ageNotWhole'],
  ['52,5', 'ageNotWhole'],
  ['5e1', 'ageNotWhole'],
  ['-1', 'ageOutOfRange'],
  ['130', 'ageOutOfRange'],
  ['', 'ageMissing'],
  ['  ', 'ageMissing'],
])('age %j gives %j', (typed, result) => expect(parseAge(typed)).toBe(result));

test("the age's date changes only when the age does", () => {
  const before = profileOf({ age: 49, ageAnsweredOn: '2025-06-01' });
  expect(ageAnswer('50', TODAY, before)).toEqual({ age: 49, ageAnsweredOn: '2025-06-01' });
  expect(ageAnswer('49', TODAY, before)).toEqual({ age: 49, ageAnsweredOn: TODAY });
});

test('the answers of the region not chosen are dropped', () => {
  const both = { countryCode: 'FR', healthRegion: '13' };
  expect(regionOf({ ...both, region: 'quebec' }).countryCode).toBe('CA');
  expect(regionOf({ ...both, region: 'international' }).healthRegion).toBeNull();
});
