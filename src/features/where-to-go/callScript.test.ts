import { recordOf } from '../../shared/testing/people';
import { callScript } from './callScript';
import { inputFor } from './testing/inputs';

const script = (routeId, language, ...args) =>
  callScript(inputFor(...args), routeId, language)
    .sentences.join(' ')
    .replace(/\u00a0/g, ' ');

test('the script gives the age, the lack of a doctor, the exact test and the last date', () => {
  const records = [recordOf('cervix', 'pap', '2022-03-01')];
  expect(script('gap', 'fr', 'cervix', { age: 34, healthRegion: '11' }, { records })).toBe(
    "Bonjour, j'ai 34 ans et je n'ai pas de médecin de famille. " +
      "C'est pour le dépistage du cancer du col de l'utérus : j'aimerais avoir un rendez-vous pour passer un test VPH. " +
      'Mon dernier test Pap remonte au 1er mars 2022.',
  );
});

test.each([
  [{ healthRegion: '06' }, 'book a Pap test with'],
  [{ healthRegion: '13' }, 'book an HPV test with'],
  [{ healthRegion: null }, 'book an HPV test or a Pap test with'],
  [{ healthRegion: '13', age: 22 }, 'should have a Pap test.'],
])('the cervical test for %j is: %s', (answers, words) => {
  expect(script('clsc', 'en', 'cervix', answers)).toContain(words);
});

test('smoking and relatives come up only where the call needs them', () => {
  const family = { familyCancer: 'yes' };
  expect(script('fit-phone', 'en', 'colorectal', family)).not.toMatch(/smok|relative/);
  expect(script('lung-centre', 'en', 'lung', family)).toMatch(/history of smoking/);
  expect(script('fit-phone', 'en', 'colorectal', { ...family, age: 45 })).toMatch(/A relative/);
});

test('a doubt about the family is not stated as a fact', () => {
  const text = script('fit-phone', 'en', 'colorectal', { age: 45, familyCancer: 'unsure' });
  expect(text).toContain("I'm not sure about cancer in my family");
});

test('a follow-up gives the date of the test that needs it, not of a later one', () => {
  const records = [
    recordOf('colorectal', 'fit', '2025-05-02', { needsFollowUp: true }),
    recordOf('colorectal', 'fit', '2026-06-01'),
  ];
  expect(script('info-sante', 'en', 'colorectal', {}, { records })).toMatch(/on May 2, 2025\.$/);
});

test('a reply says that the test is due only when it is', () => {
  const reply = (checkId) => callScript(inputFor(checkId), 'gap', 'en').replies[0].youSay;
  expect(reply('cervix')).toMatch(/it's due/);
  expect(reply('prostate')).not.toMatch(/due/);
});
