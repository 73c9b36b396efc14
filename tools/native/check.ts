import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../command';

const OUT = 'build/native';
const MAX_BYTECODE_MB = 2.8;
const NATIVE_MODULES = 9;
const HERMESC = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

type Config = { dependencies: Record<string, { platforms: Record<string, unknown> }> };

const run = (command: string, args: string) =>
  execFileSync(command, args.split(' '), { encoding: 'utf8', maxBuffer: 1e8 });
const reactNative = (args: string) => run('node_modules/.bin/react-native', args);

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
    const linked = Object.values(dependencies).filter(
      ({ platforms }) => platforms[platform],
    ).length;
    report(
      linked === NATIVE_MODULES,
      `${platform}: ${linked} of ${NATIVE_MODULES} modules autolink`,
    );

    reactNative(`codegen --platform ${platform} --outputPath ${out}`);
    const specs = readdirSync(out, { recursive: true }).length;
    report(specs > 0, `${platform}: codegen wrote ${specs} files and folders`);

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
