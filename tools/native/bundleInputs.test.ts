import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const read = (file) => readFileSync(file, 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

const GENERATE_AND_LIST = `const fs = require('node:fs');
  const { readFileSync } = fs;
  const files = [];
  fs.readFileSync = (file, ...rest) => (files.push(String(file)), readFileSync(file, ...rest));
  require('tsx/cjs');
  require('./tools/generate/index.ts');
  console.log(JSON.stringify([...files, ...Object.keys(require.cache)]));`;

/** The project's files that a run of the generator reads or imports. */
function readByGenerator() {
  const folder = mkdtempSync(path.join(tmpdir(), 'generated-'));
  const env = { ...process.env, GENERATED_DIR: folder };
  const files = JSON.parse(execFileSync(process.execPath, ['-e', GENERATE_AND_LIST], { env }));
  rmSync(folder, { recursive: true });
  return [...new Set(files.map((file) => path.relative('.', file)))].filter(
    // tsx reads tsconfig.json, where nothing bears on what is written.
    (file) => !/^(\.\.|node_modules|tsconfig\.json)/.test(file),
  );
}

describe("Gradle's bundling task runs again after a change to", () => {
  const [added = ''] = all(
    read('android/app/build.gradle'),
    /tasks\.withType\(com\.facebook\.react\.tasks\.BundleHermesCTask\)\.configureEach \{([^]+?)\n\}/g,
  );
  const plugin = read(
    'node_modules/@react-native/gradle-plugin/react-native-gradle-plugin/src/main/kotlin/com/facebook/react/tasks/BundleHermesCTask.kt',
  );
  const extensions = all(plugin, /include\("\*\*\/\*(\.\w+)"\)/g);
  const paths = all(added, /"\.\.\/\.\.\/([^"]+)"/g);
  const isInput = (file) =>
    extensions.includes(path.extname(file)) ||
    paths.some((input) => file === input || file.startsWith(`${input}/`));
  let files;
  beforeAll(() => {
    files = readByGenerator();
  });

  test('any file that the generator reads, what a command imported, or a library', () => {
    expect(files).toContain('src/shared/content/data/jurisdictions/quebec/rules.json');
    const others = ['src/shared/content/generated/ministry-list.json', 'package-lock.json'];
    expect([...files, ...others].filter((file) => !isInput(file))).toEqual([]);
  });

  test('any variable that the generator reads', () => {
    const variables = files.flatMap((file) => all(read(file), /process\.env\.(\w+)/g));
    expect(variables).toContain('COUNTS_ENDPOINT');
    expect(new Set(all(added, /"([A-Z_]+)"/g))).toEqual(new Set(variables));
  });
});
