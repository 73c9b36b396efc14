import { allThatFit, factNamed, firstThatFits, truthOf } from './conditions';

const facts = { age: 50, sex: 'male', area: null, had: ['lung'], none: [], years: undefined };

test.each([
  [undefined, true],
  [{}, true],
  [{ sex: 'male' }, true],
  [{ sex: 'female' }, false],
  [{ sex: ['female', 'male'] }, true],
  [{ area: null }, true],
  [{ area: '06' }, false],
  [{ age: 50 }, true],
  [{ minAge: 50, maxAge: 50 }, true],
  [{ minAge: 51 }, false],
  [{ maxAge: 49 }, false],
  [{ had: 'lung' }, true],
  [{ had: ['breast', 'lung'] }, true],
  [{ had: 'breast' }, false],
  [{ none: 'breast' }, false],
  [{ minYears: 20 }, undefined],
  [{ minYears: 20, sex: 'male' }, undefined],
  [{ minYears: 20, sex: 'female' }, false],
  [{ sex: 'female', minYears: 20 }, false],
  [{ not: { sex: 'male' } }, false],
  [{ not: { sex: 'male', minAge: 60 } }, true],
  [{ not: { minYears: 20 } }, undefined],
])('%j is %s', (when, truth) => expect(truthOf(when, facts)).toBe(truth));

test('a bound names its fact', () => {
  expect(['minPackYears', 'maxAge', 'minor'].map(factNamed)).toEqual(['packYears', 'age', 'minor']);
});

test('an entry fits only when its condition is known to hold', () => {
  const entries = [{ when: { minYears: 1 } }, { when: { maxAge: 1 } }, { when: { age: 50 } }, {}];
  expect(allThatFit(entries, facts)).toEqual(entries.slice(2));
  expect(firstThatFits(entries, facts)).toBe(entries[2]);
});
