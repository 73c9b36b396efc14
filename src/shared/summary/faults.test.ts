import { appointmentOf, EVERYTHING, recordOf, TODAY } from '../testing/people';
import { summarize } from './testing/summarize';

const smoking = { years: 30, perDay: 20, quitYear: null, answeredOn: TODAY };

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

test('polyps stay beside a later abnormal stool test and its colonoscopy', () => {
  const { firstPage } = summarize({
    records: [
      recordOf('colorectal', 'colonoscopy', '2021-04', { result: 'abnormal', backToRoutine: true }),
      recordOf('colorectal', 'fit', '2026-02', { result: 'abnormal' }),
      recordOf('colorectal', 'colonoscopy', '2026-05'),
    ],
  });
  for (const date of ['April 2021', 'February 2026', 'May 2026']) expect(firstPage).toContain(date);
});

test('thirty pack-years are given as the reason to assess', () => {
  const { about } = summarize({ answers: { age: 57, everSmoked: true, smoking } });
  expect(about('Lung')).toMatch(/30 pack-years/);
  expect(about('Lung')).not.toMatch(/depends/);
});

test('an appointment whose day has passed is not called booked', () => {
  const { about } = summarize({ appointments: [appointmentOf('colorectal', '2026-12-01')] });
  expect(about('Colorectal')).toContain('December 1, 2026');
  expect(about('Colorectal')).not.toMatch(/booked/i);
});

test('an empty list says what it is empty of', () => {
  const { firstPage } = summarize({ answers: { familyCancer: 'yes', relativesHad: [] } });
  expect(firstPage).not.toContain('None of these');
  expect(firstPage).toMatch(/breast.*ovarian.*colorectal.*lung.*prostate/i);
});

test.each(['2027-01', '2027-09'])(
  'a normal reading to repeat in %s is no follow-up',
  (returnOn) => {
    const { firstPage } = summarize({
      records: [recordOf('blood_pressure', 'bp', '2026-09', { returnOn })],
    });
    expect(firstPage).toMatch(/(January|September) 2027/);
    expect(firstPage).not.toMatch(/follow.up/i);
  },
);

test('notes are whole, however many and long', () => {
  const records = ['breast', 'cervix', 'colorectal', 'lung', 'prostate'].map((id) =>
    recordOf(id, 'unsure', '2026', { note: `${'Voir le dossier. '.repeat(28)}${id}` }),
  );
  const { text } = summarize({ answers: EVERYTHING, records, withNotes: true });
  for (const { note } of records) expect(text).toContain(note);
});

test.each(['en', 'fr'])('in %s, ten checks are read in two minutes', (language) => {
  const { firstPage } = summarize({
    language,
    answers: { ...EVERYTHING, age: 66, sex: 'male', smoking, hadBefore: ['diabetes'] },
    records: [recordOf('colorectal', 'fit', '2026-02', { result: 'abnormal' })],
  });
  // At 200 words a minute.
  expect(firstPage.match(/\S*\p{L}\S*/gu).length).toBeLessThan(400);
});
