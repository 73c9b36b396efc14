import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { dependencies } from '../package.json';

test('an install brings only what the command imports; the app is already built', () => {
  const imported = readdirSync('bin').flatMap(
    (file) => readFileSync(`bin/${file}`, 'utf8').match(/(?<=from ')(?!node:|\.)[^']+/g) ?? [],
  );
  // Autolinking and codegen read devDependencies too: install the app's libraries with --save-dev.
  expect(Object.keys(dependencies)).toEqual(imported);
});

describe('the static server', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'served-'));
  const SERVE = `const { serve } = await import('./bin/serve.mjs');
    console.log((await serve(process.argv[1], 0)).address().port)`;
  let server;
  const start = (dist) =>
    (server = spawn(process.execPath, ['--input-type=module', '-e', SERVE, dist]));
  afterEach(() => server.kill());
  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  test('serves on through rebuilds, and then serves the new files', async () => {
    const dist = path.join(folder, 'dist');
    function build(number) {
      mkdirSync(dist);
      writeFileSync(`${dist}/index.html`, `build ${number}`);
      writeFileSync(`${dist}/chunk-${number}.js`, `// ${number}`);
    }
    build(0);
    const port = Number(await once(start(dist).stdout, 'data'));
    const get = (file) => fetch(`http://127.0.0.1:${port}/${file}`);

    for (let number = 1; number <= 50; number++) {
      const during = Promise.allSettled([get(''), get(''), get(`chunk-${number - 1}.js`)]);
      await sleep(number % 4);
      rmSync(dist, { recursive: true });
      await during;
      build(number);
    }
    expect(await (await get('')).text()).toBe('build 50');
    expect(await (await get('chunk-50.js')).text()).toBe('// 50');
    expect((await get('chunk-0.js')).status).toBe(404);
  });

  test('says what to do when nothing is built', async () => {
    expect(String(await once(start(folder).stderr, 'data'))).toContain('npm run build');
  });
});
