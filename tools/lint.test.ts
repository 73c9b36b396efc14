import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import ts from 'typescript';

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

const NOT_ON_A_PHONE = [
  ...['[1].toSorted', '[1].toReversed', '[1].toSpliced', '[1].with', 'new Uint8Array().toSorted'],
  ...['Object.groupBy', 'Map.groupBy', 'Array.fromAsync', 'Promise.withResolvers', 'Iterator.from'],
  ...['new Set().union', '[1].values().map', "''.isWellFormed", 'RegExp.escape'],
];
const ON_A_PHONE = ['[1].at', '[1].findLast', '[1].flatMap', "''.replaceAll", 'Object.hasOwn'];

// Among all the app's files, since one library's types could bring newer built-ins in.
test('types refuse the built-ins that a phone may lack', () => {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { options, fileNames } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());
  const lines = [...NOT_ON_A_PHONE, ...ON_A_PHONE];
  const host = ts.createCompilerHost(options);
  host.readFile = (file) => (file === IN_SHARED ? lines.join(';\n') : ts.sys.readFile(file));
  const program = ts.createProgram([...fileNames, IN_SHARED], options, host);
  const refused = program
    .getSemanticDiagnostics(program.getSourceFile(IN_SHARED))
    .map(({ file, start }) => lines[file.getLineAndCharacterOfPosition(start).line]);
  expect(refused).toEqual(NOT_ON_A_PHONE);
});
