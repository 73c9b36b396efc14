import { EVERYTHING, recordOf, TODAY } from '../testing/people';
import { summarize } from './testing/summarize';

test('a risk is given with its details, and as the reason to assess', () => {
  const { firstPage, about } = summarize({
    answers: {
      ...{ age: 44, health: ['weak_immunity'], familyCancer: 'yes', relativesHad: ['colorectal'] },
      relativeDetails: { colorectal: { count: 1, youngestAge: 48, unusual: false } },
    },
  });
  expect(firstPage).toMatch(/Family: Colorectal.*: 1 first-degree relative, at 48/);
  expect(firstPage).toContain('Other risks: Weak immunity');
  expect(about('Colorectal')).toContain('Request: Assess risk: family history');
});

test('a question that was not answered never reads as no', () => {
  const unasked = summarize({ answers: { everSmoked: true, familyCancer: 'yes' } });
  expect(unasked.firstPage).not.toMatch(/(No|None|Never) (cancer|reported|smoked)/);
  expect(summarize({ answers: { health: [] } }).firstPage).toContain('Diagnoses: None reported');
});

test.each([
  ['colorectal', 'colonoscopy', 'Colorectal cancer or polyps'],
  ['prostate', 'psa', 'Prostate cancer, now or in the past'],
])('a %s diagnosis stays beside a test with a return date', (checkId, kind, diagnosis) => {
  const { firstPage } = summarize({
    answers: { ...EVERYTHING, age: 66, hadBefore: [checkId] },
    records: [recordOf(checkId, kind, '2026-02', { returnOn: '2027-02' })],
  });
  expect(firstPage).toContain(diagnosis);
});

test('an empty list says what it is empty of', () => {
  const { firstPage } = summarize({ answers: { familyCancer: 'yes', relativesHad: [] } });
  expect(firstPage).not.toContain('None of these');
  expect(firstPage).toMatch(/breast.*ovarian.*colorectal.*lung.*prostate/i);
});

test.each([
  [
    { years: 39, perDay: 10, quitYear: 2020 },
    '19 pack-years (10 a day for 39 years), quit in 2020',
  ],
  [
    { years: 1, perDay: 5, quitYear: null },
    'Under 1 pack-year (5 a day for 1 year), still smoking in January 2027',
  ],
])('pack-years are rounded down, and given with what they come from (%#)', (smoked, words) => {
  const answers = { everSmoked: true, smoking: { ...smoked, answeredOn: TODAY } };
  expect(summarize({ answers }).firstPage).toContain(`Smoking: ${words}`);
});
