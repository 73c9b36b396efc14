import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import ts from 'typescript';

const entriesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true }).filter(({ name }) => !name.startsWith('.'));
const namesOf = (entries) => entries.map(({ name }) => name).sort();

test('src has three folders and no other', () => {
  const folders = entriesIn('src').filter((entry) => entry.isDirectory());
  expect(namesOf(folders)).toEqual(['features', 'services', 'shared']);
});

test('src/services has no loose files', () => {
  expect(namesOf(entriesIn('src/services').filter((entry) => !entry.isDirectory()))).toEqual([]);
});

const PLATFORM = /\.(web|ios|android|native)(?=\.tsx?$)/;
const platformOf = (file) => PLATFORM.exec(file)?.[1];

const SOURCES = readdirSync('src', { recursive: true })
  .map((file) => path.join('src', file))
  .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|\btesting\b/.test(file));

const fileAt = (name) => [`${name}.ts`, `${name}.tsx`].find(existsSync);

/** Each import that names a platform's file in full, such as `./oldCopy.web`. */
const BY_FULL_NAME = SOURCES.flatMap((from) =>
  ts
    .preProcessFile(readFileSync(from, 'utf8'))
    .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
    .map(({ fileName }) => ({ from, to: fileAt(path.join(path.dirname(from), fileName)) }))
    .filter(({ to }) => to && platformOf(to)),
);

test("a platform's file is named in full only by that platform's files", () => {
  expect(BY_FULL_NAME.filter(({ from, to }) => platformOf(from) !== platformOf(to))).toEqual([]);
});

/** Types are left out: they are only ever read from the base file. */
function exportsOf(file) {
  const { metafile } = buildSync({
    entryPoints: [file],
    format: 'esm',
    write: false,
    metafile: true,
  });
  return Object.values(metafile.outputs)[0].exports.sort();
}

// A file that is named in full is a part of a twin, and stands in for nothing.
const TWINS = SOURCES.filter(platformOf).filter((it) => !BY_FULL_NAME.some(({ to }) => to === it));

test.each(TWINS)('%s has a base file, and exports the same names', (twin) => {
  const base = fileAt(twin.replace(PLATFORM, '').replace(/\.tsx?$/, ''));
  expect(base).toBeDefined();
  expect(exportsOf(twin)).toEqual(exportsOf(base));
});
