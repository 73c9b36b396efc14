import { personOf, recordOf, TODAY } from '../testing/people';
import { edited, editProfile, recordTest } from '.';

const after = (answers, edit) => edited(personOf(answers), editProfile(edit, 'now')).profile;

test.each([
  [45, null, 42, false],
  [25, null, 42, true],
  [30, 2000, 42, false],
  [10, 2015, 42, true],
  [45, null, 64, true],
])(
  '%i years of smoking, quit in %s, then an age of %i: kept is %s',
  (years, quitYear, age, kept) => {
    const smoking = { years, perDay: 20, quitYear, answeredOn: TODAY };
    expect(after({ age: 62, everSmoked: true, smoking }, { age }).smoking).toEqual(
      kept ? smoking : null,
    );
  },
);

test.each([
  [[], { everSmoked: true }, null],
  [[], { hasCervix: 'yes' }, null],
  [[], { jurisdiction: 'quebec' }, null],
  [[], { age: 60, hasFamilyDoctor: true, area: '06' }, []],
  [['gene_change'], { hasCervix: 'yes' }, ['gene_change']],
])('a health answer of %j, after %j, is %j', (health, edit, kept) =>
  expect(after({ health, hadBefore: ['diabetes'] }, edit)).toMatchObject({
    health: kept,
    hadBefore: ['diabetes'],
  }),
);

test.each([
  ['2026-06-01', '2019', true],
  ['2026-06-01', '2026', false],
  ['2026-06-01', '2026-11-02', false],
  [null, '2019', false],
])('a decision against of %s, then a test of %s: it stands is %s', (on, doneOn, stands) => {
  const person = personOf({}, { choices: { declined: { prostate: on } } });
  const { choices } = edited(person, recordTest(recordOf('prostate', 'psa', doneOn)));
  expect('prostate' in choices.declined).toBe(stands);
});
