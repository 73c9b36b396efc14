import { forPerson, GoneError } from '../stored';
import { personOf, profileOf } from '../testing/people';
import index from './generated/languages/en.json';
import { offerOwnGuidance } from './jurisdictions';

function offered(profile, newGuidance = 'unchecked') {
  const before = personOf(profile, { choices: { newGuidance } });
  const after = { ...before, ...offerOwnGuidance(index.jurisdictions)(before) };
  return [after.profile, after.choices.newGuidance];
}

test('a country with one guidance: moved to it, to be told, with every answer kept', () => {
  const profile = profileOf({ countryCode: 'FR', hasBreasts: 'yes' });
  expect(offered(profile)).toEqual([{ ...profile, jurisdiction: 'fr' }, 'moved']);
});

test.each(['CA', 'GB'])(
  '%s has several: none is guessed, and the question stays',
  (countryCode) => {
    const profile = profileOf({ countryCode });
    expect(offered(profile)).toEqual([profile, 'unchecked']);
  },
);

test('a country with none: nothing to tell', () => {
  const profile = profileOf({ countryCode: 'AQ' });
  expect(offered(profile)).toEqual([profile, null]);
});

test('someone who chose international guidance is left on it', () => {
  const profile = profileOf({ countryCode: 'FR' });
  expect(offered(profile, null)).toEqual([profile, null]);
});

test('nothing is written once everything was deleted', () => {
  const change = forPerson('first', offerOwnGuidance(index.jurisdictions));
  expect(() => change({ people: [] })).toThrow(GoneError);
});
