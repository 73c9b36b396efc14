import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readContent } from '../generate/content';
import { contentFolder } from '../generated';
import { citedPages } from './pages';

const pages = citedPages();
const { packs } = readContent('en');

/** Every match in the content files as they are written, whatever field it is in. */
const written = (folder, pattern, leaveOut) =>
  readdirSync(path.join(contentFolder, folder), { recursive: true })
    .filter((file) => file.endsWith('.json') && path.basename(file) !== leaveOut)
    .flatMap((file) => readFileSync(path.join(contentFolder, folder, file), 'utf8').match(pattern))
    .filter(Boolean);
const ADDRESS = /(?<=")https?:[^"]+/g;

test("every address in the content is opened, each check's references included", () => {
  expect(written('checks', ADDRESS)).not.toEqual([]);
  expect(new Set(pages.map(({ url }) => url))).toEqual(new Set(written('.', ADDRESS)));
});

test('every number of a route, area, place or quit line is looked for', () => {
  // The advice line in jurisdiction.json cites no page.
  const numbers = written('.', /(?<="phone": ?")[^"]+/g, 'jurisdiction.json');
  const quitLines = packs.flatMap(({ quitLine }) => quitLine?.phone ?? []);
  expect(quitLines).not.toEqual([]);
  expect(new Set(pages.flatMap(({ phones }) => phones))).toEqual(
    new Set([...numbers, ...quitLines]),
  );
});

test.each(['en', 'fr'])('every quote in %s is looked for on its own page', (language) => {
  const quoted = readContent(language).packs.flatMap(({ rules, sources }) =>
    rules
      .filter(({ quote }) => quote?.language === language)
      .map(({ quote, sourceId }) => [quote.value, sources.find(({ id }) => id === sourceId)]),
  );
  expect(quoted).not.toEqual([]);
  for (const [phrases, { url, fullTextUrl = url }] of quoted) {
    expect(pages.find((page) => page.url === fullTextUrl).phrases).toEqual(
      expect.arrayContaining(phrases),
    );
  }
});

test('one jurisdiction gives its own pages, each with all that anyone quotes from it', () => {
  const { id } = packs.find(({ fallsBackOn }) => fallsBackOn);
  const own = citedPages([id]);
  expect(own.map(({ url }) => url)).toEqual(
    expect.arrayContaining(written(`jurisdictions/${id}`, ADDRESS)),
  );
  expect(own.length).toBeLessThan(pages.length);
  expect(pages).toEqual(expect.arrayContaining(own));
});

test('an unknown jurisdiction is refused, with the known ones', () => {
  expect(() => citedPages(['atlantis'])).toThrow(
    `There is no jurisdiction "atlantis". Choose from ${packs.map(({ id }) => id).join(', ')}.`,
  );
});
