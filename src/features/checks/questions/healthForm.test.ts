import { edited } from '../../../shared/stored';
import { guidanceFor } from '../../../shared/testing/guidance';
import { personOf, profileOf } from '../../../shared/testing/people';
import { healthProblems, healthValues, saveHealth } from './healthForm';

const { checks } = guidanceFor('quebec');

function saved(answers, edit) {
  const person = personOf(answers);
  const initial = healthValues(person.profile);
  return edited(person, saveHealth({ ...initial, ...edit }, initial, checks, 'now')).profile;
}

test.each([
  [{}, { none: 'unanswered' }],
  [{ health: [] }, {}],
  [{ hadBefore: ['diabetes'] }, { followed: 'unanswered' }],
  [{ hadBefore: ['diabetes'], health: [] }, {}],
  [{ hadBefore: ['from_a_later_release'] }, {}],
])('opened on %j, the page still needs %j', (answers, problems) =>
  expect(healthProblems(healthValues(profileOf(answers)), checks)).toEqual(problems),
);

test('a new diagnosis is followed only if they say so, whatever was said of the check before', () => {
  const edit = {
    hadBefore: ['colorectal', 'diabetes'],
    followed: { colorectal: 'no', diabetes: 'followed' },
  };
  const { health, assessed } = saved({ assessed: { colorectal: 'routine' } }, edit);
  expect({ health, assessed }).toEqual({ health: [], assessed: { diabetes: 'followed' } });
});

test('saved untouched, it keeps what a professional said, and a new risk clears it', () => {
  const answers = { health: [], hadBefore: ['colorectal'], assessed: { colorectal: 'routine' } };
  expect(saved(answers, {})).toMatchObject(answers);
  expect(saved(answers, { facts: ['gene_change'] }).assessed).toEqual({});
});
