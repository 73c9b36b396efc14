import { edited } from '../stored';
import { guidanceFor } from '../testing/guidance';
import { EVERYTHING, personOf, profileOf, TODAY } from '../testing/people';
import { checklistOf, editAnswers } from '.';

const { checks } = guidanceFor('quebec');
const IDS = ['breast', 'cervix', 'colorectal', 'lung', 'prostate', 'diabetes'];
const one = (youngestAge) => ({ count: 1, youngestAge, unusual: false });
const smoked = (years, quitYear = null) => ({ years, perDay: 20, quitYear, answeredOn: TODAY });
const KNOWN = {
  ...EVERYTHING,
  health: ['weak_immunity'],
  familyCancer: 'yes',
  relativesHad: ['colorectal'],
  relativeDetails: { colorectal: one(60) },
  smoking: smoked(25),
  assessed: Object.fromEntries(IDS.map((id) => [id, 'routine'])),
};

const assessedAfter = (answers, ...edits) =>
  edits.reduce(
    (person, edit) => edited(person, editAnswers(edit, checks, 'now')),
    personOf(answers),
  ).profile.assessed;

test.each([
  [{ health: ['weak_immunity', 'gene_change'] }, ['breast', 'colorectal', 'prostate']],
  [{ health: ['pregnancy_diabetes', 'weak_immunity'] }, ['diabetes']],
  [{ relativesHad: ['ovarian', 'colorectal'] }, ['breast']],
  [{ relativeDetails: { colorectal: one(45) } }, ['colorectal']],
  [{ hadBefore: ['cervix'] }, ['cervix']],
  [{ smoking: smoked(35) }, ['lung']],
  [{ smoking: smoked(25, 2027) }, []],
  [{ health: [], relativesHad: [] }, []],
  [{ relativeDetails: { colorectal: one(60) }, age: 53 }, []],
])('%j clears what was said of %j', (edit, cleared) => {
  const assessed = assessedAfter(KNOWN, edit);
  expect(IDS.filter((id) => !assessed[id])).toEqual(cleared);
});

test('a cancer in the family that was denied and is named again is new', () =>
  expect(assessedAfter({ ...KNOWN, familyCancer: 'no' }, { familyCancer: 'yes' })).toEqual({
    ...KNOWN.assessed,
    colorectal: undefined,
  }));

describe('a diagnosis that someone follows', () => {
  const followed = { colorectal: 'followed' };
  const answers = { familyCancer: 'yes', hadBefore: ['colorectal'], assessed: followed };
  const family = [{ relativesHad: ['colorectal'] }, { relativeDetails: { colorectal: one(60) } }];

  test('stays followed through the first answers on the family', () =>
    expect(assessedAfter(answers, ...family)).toEqual(followed));

  test('is to be assessed again when those change', () =>
    expect(assessedAfter(answers, ...family, { relativeDetails: { colorectal: one(40) } })).toEqual(
      {},
    ));

  test('leaves nothing behind once it is unticked', () =>
    expect(assessedAfter(answers, { hadBefore: [] })).toEqual({}));
});

test.each([
  [
    { age: 25, jurisdiction: 'quebec', hasBreasts: 'yes', hasCervix: 'yes' },
    'weak_immunity gene_change pregnancy_diabetes',
    'breast cervix colorectal blood_pressure diabetes cholesterol aneurysm bone',
  ],
  [{ jurisdiction: 'fr', hasProstate: 'yes' }, 'gene_change', 'colorectal prostate'],
  [
    { jurisdiction: 'fr', hasProstate: 'yes', health: ['weak_immunity'], hadBefore: ['breast'] },
    'weak_immunity gene_change',
    'breast colorectal prostate',
  ],
])('the checklist for %j has %s, and %s', (answers, facts, diagnoses) => {
  const list = checklistOf(profileOf(answers), TODAY, guidanceFor(answers.jurisdiction));
  expect(list.facts.join(' ')).toBe(facts);
  expect(list.diagnoses.map(({ id }) => id).join(' ')).toBe(diagnoses);
});
