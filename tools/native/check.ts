import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { devDependencies } from '../../package.json';
import { runCommand } from '../command';

const OUT = 'build/native';
const MAX_BYTECODE_MB = 3.6;
const HERMESC = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

type Config = { dependencies: Record<string, { platforms: Record<string, unknown> }> };

const run = (command: string, args: string) =>
  execFileSync(command, args.split(' '), { encoding: 'utf8', maxBuffer: 1e8 });
const reactNative = (args: string) => run('node_modules/.bin/react-native', args);

/** Found apart from the tools under test: each library with a podspec, and its codegen spec. */
const nativeModules = Object.keys(devDependencies)
  .filter((name) => name !== 'react-native')
  .filter((name) => readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec')))
  .map((name) => {
    const { codegenConfig } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
    return { name, spec: codegenConfig?.name as string | undefined };
  });

function reportMissing(missing: typeof nativeModules, step: string) {
  const names = missing.map(({ name }) => name).join(', ');
  report(
    !names,
    `${step} ${names ? `misses ${names}` : `finds all ${nativeModules.length} modules`}`,
  );
}

function report(passed: boolean, line: string) {
  if (!passed) throw new Error(line);
  console.log(line);
}

/** As much of a phone build as can be checked with no Apple or Android SDK. */
runCommand(async () => {
  rmSync(OUT, { recursive: true, force: true });
  mkdirSync(OUT, { recursive: true });
  const { dependencies } = JSON.parse(reactNative('config')) as Config;

  for (const platform of ['android', 'ios']) {
    const out = path.join(OUT, platform);
    reportMissing(
      nativeModules.filter(({ name }) => !dependencies[name]?.platforms[platform]),
      `${platform}: autolinking`,
    );

    reactNative(`codegen --platform ${platform} --outputPath ${out}`);
    const written = readdirSync(out, { recursive: true, encoding: 'utf8' }).map((file) =>
      path.basename(file),
    );
    reportMissing(
      nativeModules.filter(({ spec }) => !spec || !written.includes(spec)),
      `${platform}: codegen`,
    );

    reactNative(
      `bundle --platform ${platform} --dev false --entry-file index.js --bundle-output ${out}.js`,
    );
    run(HERMESC, `-O -w -emit-binary -output-source-map -out ${out}.hbc ${out}.js`);
    const megabytes = statSync(`${out}.hbc`).size / 1e6;
    report(
      megabytes <= MAX_BYTECODE_MB,
      `${platform}: Hermes bytecode is ${megabytes.toFixed(2)} MB (limit ${MAX_BYTECODE_MB})`,
    );
  }
});
