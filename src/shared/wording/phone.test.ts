import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { dialDigits, joinPhone, readExtension, splitPhone } from './phone';
import { readTypedPhone } from './typedPhone';

const SEEDED = { seed: 16, numRuns: 500 };
const digitsOf = (text) => [...text].filter((it) => it >= '0' && it <= '9').join('');

test.each([
  ['514 555-0100, poste 234', '514 555-0100', '234'],
  ['514-555-0100 ext. 234', '514-555-0100', '234'],
  ['514-555-0100x234', '514-555-0100', '234'],
  ['514-555-0100 #234', '514-555-0100', '234'],
  ['514-555-0100 (P. 234)', '514-555-0100', '234'],
  ['514-555-0100,,234', '514-555-0100', '234'],
  ['418-368-3301 (3238)', '418-368-3301', '3238'],
  ['811, option 3', '811', 'option 3'],
  ['514-555-0100, option 5, poste 5525', '514-555-0100', 'option 5, poste 5525'],
  ['\u200e514\u2011555\u20110142\u200f', '514-555-0142', null],
  ['514 555 (0142)', '514 555 (0142)', null],
  ['514-555-0142, 9h-17h', '514-555-0142, 9h-17h', null],
  ['514-555-0142 box 12', '514-555-0142 box 12', null],
  ['poste 234', 'poste 234', null],
  ['', '', null],
])('%j splits into %j and %j', (text, number, extension) => {
  expect(splitPhone(text)).toEqual({ number, extension });
  expect(splitPhone(joinPhone({ number, extension }))).toEqual({ number, extension });
});

test.each([
  ['CA', '514\u2011555\u20110142', '5145550142'],
  ['CA', '514/555-0142', '5145550142'],
  ['CA', '(514) 555.0142', '5145550142'],
  ['CA', '\u202a+1 (514) 555-0142\u202c', '+15145550142'],
  ['CA', '５１４ ５５５ ０１４２', '5145550142'],
  ['CA', '٥١٤ ٥٥٥ ٠١٤٢', '5145550142'],
  ['CA', '1-877-644-4545', '18776444545'],
  ['CA', '+44 (0)20 7946 0018', '+442079460018'],
  ['CA', '011 44 (0)20 7946 0018', '+442079460018'],
  ['GB', '0044 (0)20 7946 0018', '+442079460018'],
  ['GB', '020 7946 0018', '02079460018'],
  ['FR', '01.42.68.53.00', '0142685300'],
  ['KE', '0712 345678', '0712345678'],
  ['AQ', '+1 514 555 0142', '+15145550142'],
  ['CA', '811', '811'],
  ['CA', '8-1-1', '811'],
  ['FR', '36 46', '3646'],
  ['AU', '13 20 50', '132050'],
  ['CA', '811, option 3', '811', 'option 3'],
  ['CA', '418-368-3301 (3238)', '4183683301', '3238'],
  ['CA', '514-555-0142 9h-17h', '5145550142', null, '9h-17h'],
  ['CA', '514-555-0142 (Marie)', '5145550142', null, '(Marie)'],
  ['CA', 'Marie: 514-555-0142, 9:00-17:00', '5145550142', null, 'Marie 9:00-17:00'],
])('in %s, %j dials %s', (country, typed, digits, extension = null, note = null) => {
  const { number, ...rest } = readTypedPhone(typed, country);
  expect([dialDigits(number), rest]).toEqual([digits, { extension, note }]);
});

test.each([
  ['CA', '911-CLINIC'],
  ['CA', '1-800-FLOWERS'],
  ['CA', '514'],
  ['CA', '514 555'],
  ['CA', '555-0142'],
  ['CA', '514-555-014'],
  ['CA', '514-555-01423'],
  ['CA', '514-555-0142 3'],
  ['CA', '514-555-0142 / 514-555-0143'],
  ['CA', '514-555-0142 ~234'],
  ['CA', '020 7946 0018'],
  ['CA', 'ask at the desk'],
  // Typed in Quebec, before a move.
  ['FR', '514-555-0142'],
])('in %s, %j is not dialled', (country, typed) =>
  expect(readTypedPhone(typed, country)).toBeNull(),
);

test('whatever is typed, no digit is lost, and a national number gains none', () => {
  const pieces = ['514', '555-0142', '418-368-3301', '811', '9', '0', ' ', '-', '/', ',', '(', ')'];
  const words = ['x', ' poste ', ' option ', 'h', '#', '\u200e', 'CLINIC'];
  const texts = fc.array(fc.constantFrom(...pieces, ...words), { maxLength: 8 });
  fc.assert(
    fc.property(texts, (parts) => {
      const typed = parts.join('');
      expect(digitsOf(joinPhone(splitPhone(typed)))).toBe(digitsOf(typed));
      const read = readTypedPhone(typed, 'CA');
      if (!read) return;
      const all = [read.number, read.note, read.extension].join();
      expect([read.number, digitsOf(all)]).toEqual([
        expect.stringMatching(/^[\d ()/-]+$/),
        digitsOf(typed),
      ]);
    }),
    SEEDED,
  );
});

describe('the content', () => {
  const folder = `${__dirname}/../content/data/jurisdictions`;

  /** Every value under one of `keys`, in all of a jurisdiction's files. */
  function valuesOf(id, ...keys) {
    const values = [];
    const files = readdirSync(`${folder}/${id}`, { recursive: true });
    for (const file of files.filter((name) => name.endsWith('.json'))) {
      JSON.parse(readFileSync(`${folder}/${id}/${file}`, 'utf8'), (key, value) => {
        if (keys.includes(key) && value) values.push(value);
        return value;
      });
    }
    return values;
  }

  const ids = readdirSync(folder).filter((id) => valuesOf(id, 'phone').length > 0);

  test.each(ids)('every number in %s dials exactly the digits shown', (id) => {
    const { country } = require(`${folder}/${id}/jurisdiction.json`);
    const numbers = valuesOf(id, 'phone', 'emergency');
    const shown = numbers.map((it) => (it.startsWith('+') ? '+' : '') + digitsOf(it));
    expect(numbers.map(dialDigits)).toEqual(shown);
    // A booking reads the same number as typed text, so this also finds one that is a digit short.
    expect(numbers.map((it) => readTypedPhone(it, country)?.number)).toEqual(numbers);
  });

  test("every place's extension or menu option can be kept in a booking", () => {
    const steps = ids
      .flatMap((id) => valuesOf(id, 'places').flat())
      .flatMap(({ afterDialling = {} }) => Object.values(afterDialling));
    expect(steps.length).toBeGreaterThan(0);
    expect(steps.map((it) => digitsOf(readExtension(it) ?? ''))).toEqual(steps.map(digitsOf));
  });
});
