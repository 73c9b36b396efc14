import { recordOf } from '../testing/people';
import { situationFor } from '../testing/situations';
import { callLanguage, callScript } from '.';

const script = (routeId, language, ...person) =>
  callScript(situationFor(...person), routeId, language)
    .sentences.join(' ')
    .replace(/\u00a0/g, ' ');

test('the script gives the age, the lack of a doctor, the exact test and the last date', () => {
  const records = [recordOf('cervix', 'pap', '2022-03-01')];
  expect(script('gap', 'fr', 'cervix', { age: 34, area: '11' }, { records })).toBe(
    "Bonjour, j'ai 34 ans et je n'ai pas de médecin de famille. " +
      "C'est pour le dépistage du cancer du col de l'utérus : j'aimerais avoir un rendez-vous pour faire un test VPH. " +
      "J'ai passé mon dernier test Pap le 1er mars 2022.",
  );
});

test.each([
  [{ area: '06' }, 'book a Pap test or an HPV test with you, and which one'],
  [{ area: '13' }, 'book an HPV test with'],
  [{ area: null }, 'book an HPV test or a Pap test with'],
  [{ area: '13', age: 22 }, 'should have a Pap test.'],
])('the cervical test for %j is: %s', (answers, words) => {
  expect(script('clsc', 'en', 'cervix', answers)).toContain(words);
});

test('smoking and relatives come up only where the call needs them', () => {
  const had = (cancer) => ({ familyCancer: 'yes', relativesHad: [cancer] });
  expect(script('fit-phone', 'en', 'colorectal', had('breast'))).not.toMatch(/smok|relative/);
  expect(script('lung-centre', 'en', 'lung', had('breast'))).toMatch(/history of smoking/);
  expect(script('fit-phone', 'en', 'colorectal', { ...had('colorectal'), age: 45 })).toMatch(
    /A close relative of mine had colorectal cancer\./,
  );
});

test('a doubt about the family is not stated as a fact', () => {
  const text = script('fit-phone', 'en', 'colorectal', { age: 45, familyCancer: 'unsure' });
  expect(text).toContain('go over my family history');
  expect(text).not.toContain('had cancer');
});

test('a follow-up gives the date of the test that needs it, not of a later one', () => {
  const records = [
    recordOf('colorectal', 'fit', '2025-05-02', { result: 'abnormal' }),
    recordOf('colorectal', 'fit', '2026-06-01'),
  ];
  expect(script('info-sante', 'en', 'colorectal', {}, { records })).toMatch(/on May 2, 2025\.$/);
});

test('a rough date is spoken with no day that was never given', () => {
  const said = (more) => {
    const records = [recordOf('breast', 'mammogram', '2024', more)];
    return script('gap', 'en', 'breast', {}, { records });
  };
  expect(said()).toMatch(/mammogram was in 2024\.$/);
  expect(said({ returnOn: '2027-02' })).toContain('come back in February 2027');
});

test('a reply says that the test is due only when it is', () => {
  const reply = (checkId) => callScript(situationFor(checkId), 'gap', 'en').replies[0].youSay;
  expect(reply('cervix')).toMatch(/it's due/);
  expect(reply('prostate')).not.toMatch(/due/);
});

test("a call is made in the person's language only where the service speaks it", () => {
  expect([callLanguage('en', ['fr', 'en']), callLanguage('en', ['fr'])]).toEqual(['en', 'fr']);
});
