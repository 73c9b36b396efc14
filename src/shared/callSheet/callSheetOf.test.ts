import { errandsOf, soonestFirst, stepsOf, waitsOf } from '../access';
import { handoutAsText } from '../handout';
import { directoryOf, place } from '../places/testing/directory.mjs';
import { buildPlan } from '../screening';
import { guidanceFor } from '../testing/guidance';
import { appointmentOf, personOf, TODAY } from '../testing/people';
import { wordsFor } from '../testing/words';
import { callSheetOf } from '.';

const WOMAN = { jurisdiction: 'quebec', area: '16', age: 54, hasBreasts: 'yes', hasCervix: 'yes' };

function sheetFor(answers, { language = 'en', callLanguage = language, directory, ...more } = {}) {
  const person = personOf({ ...WOMAN, ...answers }, more);
  const guidance = guidanceFor(person.profile.jurisdiction, language);
  const errands = buildPlan({ ...person, today: TODAY }, guidance).statuses.flatMap((status) =>
    errandsOf(status, person, guidance, TODAY),
  );
  const steps = stepsOf(errands);
  const sheet = callSheetOf({
    ...{ steps, errands, guidance, directory, callLanguage, today: TODAY },
    waits: waitsOf(errands),
    appointments: soonestFirst(person.appointments),
    caller: { name: person.name, interpreter: null },
    words: wordsFor(language),
  });
  return { steps, sheet, text: handoutAsText(sheet).replaceAll('\u00a0', ' ') };
}

test.each(['quebec', 'ca-on', 'us', 'gb-eng', 'fr', 'au', 'international'])(
  'in %s every step is on the sheet, with its number or its site',
  (jurisdiction) => {
    const { steps, sheet, text } = sheetFor({ jurisdiction, age: 62 });
    expect(steps.length).toBeGreaterThan(0);
    steps.forEach(({ errands: [{ route }] }, index) => {
      expect(sheet.pages[0][index].title).toBe(`${index + 1}. ${route.name}`);
      expect(text).toContain(route.line?.phone ?? route.link?.url ?? 'For: ');
    });
    expect(text).not.toMatch(/undefined|\{\{|callSheet\./);
  },
);

test('after a booking site it gives a number and the words, for a reader who is not online', () => {
  const site = sheetFor({}).text.split('\n\n')[2];
  expect(site).toContain('clicsante.ca');
  expect(site).toMatch(/If that doesn't work: .*811.*option 3\nWhat to say: Hello/);
});

test("the words are in the call's language, and the rest in the reader's", () => {
  expect(sheetFor({}, { callLanguage: 'fr' }).text).toContain('What to say: Bonjour');
});

test('with no region it gives no regional number, and says how to get one', () => {
  const [, first] = sheetFor({ area: null }).text.split('\n\n');
  expect(first).toContain('Choose yours in the app');
  expect(first).not.toMatch(/\d{3}-\d{4}/);
});

test("with the letter in hand it lists the numbers of the region's centres, and no other's", () => {
  const search = { checkId: 'breast', hasLetter: true, tried: [], waits: [], updatedOn: TODAY };
  const kind = guidanceFor('quebec', 'en').nearby.breast.kinds[0];
  const directory = directoryOf({
    places: [
      place('Brossard', '16', 1, { kind, phone: '450-555-0101' }),
      place('Laval', '13', 9, { kind, phone: '450-555-0102' }),
    ],
  });
  const { text } = sheetFor({}, { directory, searches: [search] });
  expect(text).toContain('(Brossard) 450-555-0101');
  expect(text).not.toContain('450-555-0102');
});

test('what is booked is under way, and no longer a step', () => {
  const appointments = [appointmentOf('breast', '2027-02-15', { place: 'Clinique du Parc' })];
  const { text } = sheetFor({}, { appointments });
  expect(text).toContain('Breast screening: Booked for February 15, 2027, Clinique du Parc');
  expect(text).not.toContain('For: Breast');
});

test('for someone else it gives their name as text, the opening line, and what only they can do', () => {
  const name = '<b>Hélène</b> {{person}} $t(app.name)';
  const letter = { checkId: 'breast', tried: [], hasLetter: true, waits: [], searchedOn: TODAY };
  const { sheet, text } = sheetFor({}, { name, searches: [letter] });
  expect(sheet.subtitle).toContain(name);
  expect(text).toContain(`Ask ${name} first, have their health card in hand`);
  expect(text).toContain(`What to say: I am speaking for ${name}, and`);
  expect(text).toContain('Only they can sign the consent');
  expect(sheetFor({}, { searches: [letter] }).text).not.toMatch(
    /speaking for|Only they|Ask .* first,/,
  );
});
