import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { COMPILER } from './hermes';
import type { Phone } from './host/types';

/** Metro's output, and what Hermes makes of it. */
type Release = { bundle: string; bytecode: string };

const run = (command: string, args: string[], env: Record<string, string>) =>
  execFileSync(command, args, { env: { ...process.env, ...env }, stdio: 'pipe', maxBuffer: 1e8 });

/** A project's setting, which its file writes as JSON would. */
function setting(file: string, pattern: RegExp): unknown {
  const found = pattern.exec(readFileSync(file, 'utf8'))?.[1];
  if (!found) throw new Error(`${file} has no line like ${pattern}.`);
  return JSON.parse(found);
}

/** The first command of React Native's Gradle task. Metro keeps its cache in `out`. */
export function bundleForAndroid(entry: string, out: string, ...more: string[]): string {
  const bundle = path.join(out, `${path.parse(entry).name}.android.js`);
  const metro = 'bundle --platform android --dev false --minify false'.split(' ');
  run(
    'node_modules/.bin/react-native',
    [...metro, ...more, '--entry-file', entry, '--bundle-output', bundle],
    { TMPDIR: out },
  );
  return bundle;
}

/** The two commands of React Native's Gradle task, with the project's compiler flags. */
function android(out: string): Release {
  const bundle = bundleForAndroid('index.js', out, '--reset-cache');
  const bytecode = path.join(out, 'index.android.bundle');
  const flags = setting('android/app/build.gradle', /^ *hermesFlags = (.+)/m) as string[];
  run(COMPILER, ['-w', '-emit-binary', '-out', bytecode, bundle, ...flags], {});
  return { bundle, bytecode };
}

/** The project's own bundling phase, a shell script, given the settings that Xcode and the pods give it. */
function ios(out: string): Release {
  const phase = setting(
    'ios/CheckupGuide.xcodeproj/project.pbxproj',
    /shellScript = (".*react-native-xcode\.sh.*");/,
  ) as string;
  mkdirSync(path.join(out, 'app'));
  run('/bin/sh', ['-c', phase], {
    CONFIGURATION: 'Release',
    CONFIGURATION_BUILD_DIR: out,
    HERMES_CLI_PATH: path.resolve(COMPILER),
    PLATFORM_NAME: 'iphoneos',
    PODFILE_DIR: path.resolve('ios'),
    PROJECT_DIR: path.resolve('ios'),
    REACT_NATIVE_PATH: path.resolve('node_modules/react-native'),
    TMPDIR: out,
    UNLOCALIZED_RESOURCES_FOLDER_PATH: 'app',
  });
  return { bundle: path.join(out, 'main.jsbundle'), bytecode: path.join(out, 'app/main.jsbundle') };
}

/** Builds the JavaScript as a release does. A release empties Metro's cache, so it gets its own in `out`. */
export function buildRelease(platform: Phone['platform'], out: string): Release {
  mkdirSync(out, { recursive: true });
  return { android, ios }[platform](path.resolve(out));
}
