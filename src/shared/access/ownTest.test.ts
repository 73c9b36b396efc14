import { guidanceFor, JURISDICTIONS } from '../testing/guidance';
import { situationFor } from '../testing/situations';
import { LANGUAGES } from '../i18n/languages';
import { callScript, routeToPlace } from '.';
import { namedIn, stringsIn, textsOf } from './testing/testNames';

// The sweep itself is in everyRoute.test.ts.

test.each(LANGUAGES)(
  "in %s, the screens' own words, which every check shares, name no test",
  (language) => {
    const strings = stringsIn(language);
    const texts = textsOf(
      ['where', 'step', 'visit', 'booking', 'script', 'nearby', 'centres'].map((it) => strings[it]),
    );
    expect(texts.length).toBeGreaterThan(50);
    expect(texts.filter((text) => namedIn(text, language).length > 0)).toEqual([]);
  },
);

test.each(LANGUAGES)(
  'in %s, the sweep knows each test as calls and records name it',
  (language) => {
    for (const { id, tests, spoken } of guidanceFor(JURISDICTIONS[0], language).checks) {
      for (const text of [spoken.test[language], ...tests.map(({ phrase }) => phrase)]) {
        expect([text, ...new Set(namedIn(text, language).map((it) => it.id))]).toEqual([text, id]);
      }
    }
  },
);

test.each([
  ['colorectal', 'clsc', 'can I book the stool test (FIT) with you?'],
  ['blood_pressure', 'clsc', 'can I book a blood pressure check with you?'],
  ['prostate', 'clsc', 'whether I should have a PSA blood test'],
  ['prostate', 'local_service_point', 'once it is prescribed, can I have a PSA blood test'],
  ['cervix', 'clsc', 'a Pap test or an HPV test with you, and which one'],
])('at 61 in Montréal, a call about %s to a %s asks: %s', (checkId, kind, request) => {
  const situation = situationFor(checkId, { age: 61, area: '06' });
  const { id } = routeToPlace(situation.guidance.routes, checkId, kind);
  expect(callScript(situation, id, 'en').sentences[1]).toContain(request);
});

test('a call about blood to a service point gets none of the replies about the stool test', () => {
  const said = (checkId) =>
    textsOf(callScript(situationFor(checkId), 'service-point', 'en').replies).join(' ');
  expect(said('colorectal')).toContain('The nurse at the service point follows it up');
  expect(said('cholesterol')).not.toContain('nurse');
});
