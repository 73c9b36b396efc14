import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { guidanceOf } from '../../src/shared/content/guidance';
import { byId } from '../../src/shared/content/lookup';
import { contentFolder } from '../generated';
import { readContent } from './content';

const line = (en) => ({ en, fr: `fr ${en}` });
let folder;

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'content-'));
  cpSync(contentFolder, folder, { recursive: true });
});
afterEach(() => rmSync(folder, { recursive: true }));

function inManitoba(changes, checkId = 'colorectal') {
  const own = path.join(folder, 'jurisdictions/ca-mb/checks');
  mkdirSync(own, { recursive: true });
  writeFileSync(path.join(own, `${checkId}.json`), JSON.stringify(changes));
  const { common, packs } = readContent('en', folder, ['ca-mb', 'ca-sk']);
  const [here, elsewhere] = packs.map((pack) =>
    byId(guidanceOf(pack, common, 'en').checks, checkId),
  );
  return { here, elsewhere, fields: Object.keys(packs[0].checkFields[checkId]) };
}

test('a pack replaces a field for its own people, and carries no other field', () => {
  const { here, elsewhere, fields } = inManitoba({
    name: line('Bowel'),
    requires: { sex: 'male' },
  });
  expect(here).toEqual({ ...elsewhere, name: 'Bowel', requires: { sex: 'male' } });
  expect(elsewhere.name).toBe('Colorectal screening');
  expect(fields).toEqual(['name', 'requires']);
});

test('a pack adds, replaces and leaves out lines, at any depth', () => {
  const { here, elsewhere, fields } = inManitoba({
    lines: {
      'get-kit': { before: [line('Before')], after: [line('After')] },
      'take-sample': { instead: [] },
      'return-kit': { instead: [line('One'), line('Two')] },
    },
  });
  const texts = (lines) => lines.map(({ text }) => text);
  const [kit, , ...rest] = texts(elsewhere.howTo);
  expect(texts(here.howTo)).toEqual(['Before', kit, 'After', ...rest]);
  expect(texts(here.expect[0].after)).toEqual([
    'One',
    'Two',
    ...texts(elsewhere.expect[0].after).slice(1),
  ]);
  expect(fields).toEqual(['howTo', 'expect']);
});

const fit = { id: 'kit', name: line('Kit'), phrase: line('a kit'), lastOne: line('A kit.') };

test.each([
  [{ lines: { nowhere: { instead: [] } } }, 'colorectal.json: there is no line "nowhere"'],
  [{ lines: { result: { after: [{ en: 'Half' }] } } }, 'colorectal.json: lines.result.after.0.fr'],
  [{ lines: { result: { after: [{ ...line('A'), when: { noRamq: true } }] } } }, 'fact "noRamq"'],
  [{ position: 1 }, 'colorectal.json: position'],
  [{ tests: [fit] }, 'the tests must be fit, colonoscopy'],
])('a faulty change is refused, with its cause (%#)', (changes, cause) => {
  expect(() => inManitoba(changes)).toThrow(cause);
});

test('a change to a check that does not exist is refused', () => {
  expect(() => inManitoba({}, 'bowel')).toThrow('ca-mb/checks/bowel.json: there is no such check');
});

test.each([
  [{ when: { jurisdiction: 'quebec' } }, 'names "jurisdiction", but what one jurisdiction adds'],
  [{ when: { not: { jurisdiction: 'quebec' } } }, 'names "jurisdiction"'],
  [{ when: { area: '06' } }, 'names "area"'],
  [{ when: { noRamq: true } }, 'unknown fact "noRamq"'],
  [{ id: 'result' }, 'checks/lung.json: "result" stands twice'],
])('a shared line with %j is refused', (more, cause) => {
  const file = path.join(folder, 'checks/lung.json');
  const check = JSON.parse(readFileSync(file, 'utf8'));
  check.howTo.push({ ...line('A line'), ...more });
  writeFileSync(file, JSON.stringify(check));
  expect(() => readContent('en', folder, ['quebec'])).toThrow(cause);
});
