import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const [feature, other] = readdirSync('src/features');
const otherFile = readdirSync(`src/features/${other}`).find((file) => file.endsWith('.tsx'));
const IN_FEATURE = `src/features/${feature}/planted.ts`;
const IN_SHARED = 'src/shared/wording/planted.ts';
const IN_SERVICES = 'src/services/device/planted.ts';
const IN_CONTROL = 'src/shared/ui/planted.web.ts';
const BOUNDARY = 'boundaries/dependencies';
const GLOBALS = `location sessionStorage localStorage indexedDB caches window self navigator fetch
  XMLHttpRequest crypto history name process Buffer require global __dirname`.split(/\s+/);

const use = (expression) => `export const used = ${expression};`;

const cases = [
  ...[IN_SHARED, IN_SERVICES, IN_FEATURE, IN_CONTROL].flatMap((file) =>
    GLOBALS.map((name) => [file, use(name), ['no-undef']]),
  ),
  [IN_SHARED, use('document'), ['no-undef']],
  [IN_SHARED, use('typeof window'), ['no-undef']],
  [IN_SHARED, use('globalThis.location'), ['no-restricted-globals']],
  [IN_SHARED, use('Intl.ListFormat'), ['no-restricted-globals']],
  [IN_SHARED, use('structuredClone({})'), ['no-undef']],
  ...['Atomics', 'SharedArrayBuffer', 'FinalizationRegistry'].map((name) => [
    IN_SHARED,
    use(name),
    ['no-restricted-globals'],
  ]),
  [IN_SHARED, "export * from 'node:fs';", ['import-x/no-nodejs-modules']],
  [IN_SHARED, use('[setTimeout, Map, Promise]'), []],
  [IN_CONTROL, use('document.activeElement as HTMLElement'), []],
  ['src/services/device/planted.web.ts', use('[location, sessionStorage]'), []],

  [IN_FEATURE, `import '../${other}/${otherFile}';`, [BOUNDARY]],
  [IN_FEATURE, `export * from '../${other}';`, [BOUNDARY]],
  [IN_FEATURE, `export type * from '../${other}';`, [BOUNDARY]],
  [IN_FEATURE, use(`import('../${other}')`), [BOUNDARY]],
  [IN_SERVICES, `import '../../features/${other}/${otherFile}';`, [BOUNDARY]],
  [IN_SHARED, "import '../../services/app/updates';", [BOUNDARY]],
  [IN_FEATURE, "import '../../services/app/updates';", []],
  [`src/features/${other}/planted.ts`, `import './${otherFile}';`, []],
];

// In a process of its own, because Jest cannot load the ES module that configures ESLint.
const LINT = `const eslint = new (require('eslint').ESLint)();
  Promise.all(JSON.parse(process.argv[1]).map(async ([filePath, code]) => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    return messages.map(({ ruleId }) => ruleId);
  })).then((broken) => console.log(JSON.stringify(broken)))`;

test('lint refuses platform globals and imports against the layout, and nothing else', () => {
  const broken = JSON.parse(execFileSync(process.execPath, ['-e', LINT, JSON.stringify(cases)]));
  expect(cases.map(([file, code], index) => [file, code, broken[index]])).toEqual(cases);
});

const TSC = 'node_modules/typescript-7/bin/tsc';
const NOT_ON_A_PHONE = [
  ...['[1].toSorted', '[1].toReversed', '[1].toSpliced', '[1].with', 'new Uint8Array().toSorted'],
  ...['Object.groupBy', 'Map.groupBy', 'Array.fromAsync', 'Promise.withResolvers', 'Iterator.from'],
  ...['new Set().union', '[1].values().map', "''.isWellFormed", 'RegExp.escape'],
];
const ON_A_PHONE = ['[1].at', '[1].findLast', '[1].flatMap', "''.replaceAll", 'Object.hasOwn'];

// Among all the app's files, since one library's types could bring newer built-ins in.
test('types refuse the built-ins that a phone may lack', () => {
  const lines = [...NOT_ON_A_PHONE, ...ON_A_PHONE];
  const folder = mkdtempSync(path.join(tmpdir(), 'types-'));
  const config = { extends: path.resolve('tsconfig.json'), files: ['planted.ts'] };
  writeFileSync(path.join(folder, 'tsconfig.json'), JSON.stringify(config));
  writeFileSync(path.join(folder, 'planted.ts'), lines.join(';\n'));
  const args = [TSC, '-p', folder, '--pretty', 'false', '--listFiles'];
  const { stdout } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  rmSync(folder, { recursive: true });
  const refused = [...stdout.matchAll(/planted\.ts\((\d+),/g)].map(([, line]) => lines[line - 1]);
  expect(stdout).toContain('src/App.tsx');
  expect(refused).toEqual(NOT_ON_A_PHONE);
});
