import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseMunicipalities } from './parseMunicipalities';

const csv = readFileSync(path.join(__dirname, 'testing/municipalities.csv'), 'utf8');

test('each inhabited place has its health region, district and rural codes, and nothing else', () => {
  expect(parseMunicipalities(csv).map(Object.values)).toEqual([
    ["Anse-à-l'Essai", '03', 'MRC Charlevoix', ['G0A9Z9']],
    ['Baie-Exemple', '18', null, ['J0M9Z8']],
    ['Baie-Saint-Paul', '03', 'MRC Charlevoix', []],
    ['Grand-Essai', '04', 'Haut-Essai', []],
    ['Mine-Exemple', '10', null, ['G0W9Z9']],
    ['Nordessai', '17', null, ['J0M9Z9']],
    ['Réserve-Exemple', '03', 'MRC Charlevoix', []],
    ['Saint-Exemple', '04', "MRC de l'Essai", ['J0C9Z8', 'J0C9Z9']],
  ]);
});

test.each([
  [
    'a title, CRLF and semicolons',
    `Répertoire\n\n${csv}`.replace(/,/g, ';').replace(/\n/g, '\r\n'),
  ],
  ['spaced, lower-case codes', csv.replace('G0A9Z9', 'g0a 9z9')],
  ['decomposed accents', csv.normalize('NFD')],
  ['a NUL after a value', csv.replace('(160)', '(160)\0')],
  ['a repeated row', csv + csv.split('\n')[1]],
])('a file saved with %s gives the same list', (_, text) => {
  expect(parseMunicipalities(text)).toEqual(parseMunicipalities(csv));
});

test('namesakes in two MRCs of one region are given neither', () => {
  const text = csv.replace(/(Village".*)MRC de l'Essai/, '$1MRC Autre');
  expect(parseMunicipalities(text).at(-1)).toMatchObject({ name: 'Saint-Exemple', district: null });
});

test.each([
  [csv.replace('"mrc"', '"x"'), /not the municipal directory \(no column MRC\)/],
  [csv.split('\n')[0], /lists no municipality/],
  [csv.replace('(03)', '(33)'), /line 2 has "Capitale-Nationale \(33\)" for REGADM/],
  [csv.replace('G0A9Z9', '90210'), /line 2 has "90210" for MCODPOS/],
  [csv.replace("Anse-à-l'Essai", ''), /line 2 has "" for MUNNOM/],
  [csv.slice(0, -30), /cut short in line 13/],
])('a wrong file is refused with its cause (%#)', (text, cause) => {
  expect(() => parseMunicipalities(text)).toThrow(cause);
});
