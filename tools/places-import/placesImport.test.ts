import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onLoopback } from '../testing/loopback';
import { refuseIfCutShort } from './completeness';
import { parseFacilities } from './parseFacilities';

const csv = readFileSync(path.join(__dirname, 'testing/facilities.csv'), 'utf8');

test('CLSCs and northern clinics are kept, and other sites are not', () => {
  const { places, updatedOn } = parseFacilities(csv);
  expect(updatedOn).toBe('2026-03-23');
  expect(places).toMatchObject([
    { name: "CLSC de l'Exemple-des-Îles", postalCode: 'H2X 1A1', lat: 45.51, lon: -73.57 },
    { name: "Centre Multiservices d'Essai", area: '11' },
    { name: "Dispensaire d'Essai", postalCode: undefined },
  ]);
});

test.each([
  ['CRLF', csv.replace(/\n/g, '\r\n')],
  ['a title and blank rows', `Installations\n\n${csv}\n,,,,,,,,,\n`],
  ['semicolons and decimal commas', csv.replace(/,(?! )/g, ';').replace(/(\d)\.(\d)/g, '$1,$2')],
  ['lower-case headings', csv.replace(/.*/, (header) => header.toLowerCase())],
  ['no leading zeros', csv.replace(/"06"/g, '6')],
  ['the day first', csv.replace(/2026-03-23/g, '23/03/2026')],
  ['the month first', csv.replace(/2026-03-23/g, '3/23/2026')],
  ['decomposed accents', csv.normalize('NFD')],
  ['a repeated row', csv + csv.split('\n')[1]],
])('a file saved with %s gives the same places', (_, text) => {
  expect(parseFacilities(text)).toEqual(parseFacilities(csv));
});

test.each([
  ['', /not the ministry's list/],
  ['<html>Moved</html>', /not the ministry's list/],
  [csv.replace('LATITUDE', 'Y'), /no column LATITUDE/],
  [csv.split('\n')[0], /lists no CLSC/],
  [csv.replace('-73.57,45.51', '45.51,-73.57'), /line 2 has "-73.57" for LATITUDE/],
  [csv.replace(/2026-03-23/g, '03/04/2026'), /line 2 .* DATE_MAJ.*year first/],
  [csv.slice(0, -30), /cut short in line 6. Download it again/],
])('a wrong file is refused with its cause (%#)', (text, cause) => {
  expect(() => parseFacilities(text)).toThrow(cause);
});

test('a hospital is kept only to place a committed site', () => {
  const site = { name: 'Imagerie', address: "40, rue d'Essai", city: 'Montréal', area: '06' };
  expect(parseFacilities(csv, [site]).places.at(-1)).toMatchObject({
    lat: 45.53,
    onlyLocates: true,
  });
});

test('a list that has lost known sites, or has shrunk, is refused', () => {
  const { places } = parseFacilities(csv);
  expect(() => refuseIfCutShort(places, places, 3)).not.toThrow();
  expect(() => refuseIfCutShort(places.slice(1), places)).toThrow(/only 2 of the 3 CLSCs/);
  expect(() => refuseIfCutShort(places, places, 430)).toThrow(/the last import had 430/);
});

describe('the command', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'places-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const address = onLoopback(
    createServer(({ url }, response) =>
      url === '/list.csv' ? response.end(`\ufeff${csv}`) : response.writeHead(404).end(),
    ),
  );
  const runWith = (env, ...args) =>
    new Promise((resolve) =>
      execFile(
        process.execPath,
        ['--import', 'tsx', path.join(__dirname, 'index.ts'), ...args],
        { env: { ...process.env, GENERATED_DIR: folder, ...env } },
        (error, stdout, stderr) => resolve([error?.code ?? 0, stdout + stderr]),
      ),
    );
  const run = (...args) => runWith({}, ...args);
  const saved = (name = 'ministry-list.json') =>
    JSON.parse(readFileSync(path.join(folder, name), 'utf8'));

  test('imports from a URL, and keeps that import through later failures', async () => {
    expect(await run('--partial', address('/list.csv'))).toEqual([
      0,
      expect.stringContaining('3 CLSCs'),
    ]);
    const latin1 = path.join(folder, 'latin1.csv');
    writeFileSync(latin1, csv, 'latin1');
    for (const [source, cause] of [
      [address('/gone.csv'), /answered 404/],
      [path.join(folder, 'missing.csv'), /no such file/],
      [latin1, /not UTF-8.*Windows-1252.*Save it as "CSV UTF-8"/],
      [address('/list.csv'), /cut short, with only 0 of the 257 CLSCs.*Download it again/],
    ]) {
      expect(await run(source)).toEqual([1, expect.stringMatching(cause)]);
    }
    expect(saved()).toEqual(parseFacilities(csv));
  });

  test('tells the two lists apart by their columns, and each leaves the other alone', async () => {
    const villages = path.join(__dirname, 'testing/municipalities.csv');
    const neither = path.join(folder, 'neither.csv');
    writeFileSync(neither, 'name,town\nA,B\n');
    await run('--partial', address('/list.csv'));
    expect(await run(villages)).toEqual([1, expect.stringMatching(/cut short, with 8 of about/)]);
    expect(await run('--partial', villages)).toEqual([0, expect.stringContaining('8 towns')]);
    expect(saved()).toEqual(parseFacilities(csv));
    await run('--partial', address('/list.csv'));
    expect(await run(neither)).toEqual([1, expect.stringMatching(/columns of neither/)]);
    expect(saved('municipal-list.json')).toHaveLength(8);
  });

  test("with KEPT_DIR, writes there and nothing among the checkout's own files", async () => {
    const [own, kept] = ['own', 'kept'].map((name) => path.join(folder, name));
    await runWith({ GENERATED_DIR: own, KEPT_DIR: kept }, '--partial', address('/list.csv'));
    expect(existsSync(own)).toBe(false);
    expect(saved('kept/ministry-list.json')).toEqual(parseFacilities(csv));
  });
});
