import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { devDependencies } from '../../package.json';
import { runCommand } from '../command';
import { runUnderHermes } from './hermes';
import { unnoticedPlants } from './planted';
import { buildRelease } from './release';

const OUT = 'build/native';
const MAX_BYTECODE_MB = 3.6;
const JOURNEY = { script: 'tools/native/journey.ts', locale: 'fr-CA' };

type Config = { dependencies: Record<string, { platforms: Record<string, unknown> }> };

const reactNative = (args: string) =>
  execFileSync('node_modules/.bin/react-native', args.split(' '), {
    encoding: 'utf8',
    maxBuffer: 1e8,
  });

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

  for (const platform of ['android', 'ios'] as const) {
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

    const { bundle, bytecode } = buildRelease(platform, path.join(out, 'release'));
    const run = { ...JOURNEY, platform, bundle };
    runUnderHermes(run);
    runUnderHermes({ ...run, nameless: true });
    console.log(
      `${platform}: under Hermes, the journey reaches a call, the summary, the calendar and a backup`,
    );
    const unnoticed = unnoticedPlants(run).join(', ');
    report(
      !unnoticed,
      `${platform}: the run ${unnoticed ? `misses ${unnoticed}` : 'fails on each planted toSorted'}`,
    );

    const megabytes = statSync(bytecode).size / 1e6;
    report(
      megabytes <= MAX_BYTECODE_MB,
      `${platform}: Hermes bytecode is ${megabytes.toFixed(2)} MB (limit ${MAX_BYTECODE_MB})`,
    );
  }
});
