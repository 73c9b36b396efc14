import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import type { Outcome, Phone } from './host/types';

const BIN = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
export const COMPILER = `node_modules/hermes-compiler/hermesc/${BIN}/hermesc`;
/** The compiler's package has no VM. This one is older, so it takes JavaScript and not that bytecode. */
const VM = `node_modules/hermes-engine-cli/${BIN}/hermes`;
const TIME_LIMIT_MS = 600_000;

/** The host and the script as one file, lowered as the app is: the VM has no classes or block scope. */
function hostWith(script: string, phone: Phone): string {
  const { outputFiles } = buildSync({
    stdin: {
      contents: `import { start } from './host/start';
        import script from ${JSON.stringify(path.resolve(script))};
        start(script);`,
      resolveDir: path.resolve('tools/native'),
    },
    define: { PHONE: JSON.stringify(phone) },
    bundle: true,
    write: false,
  });
  const lowered = transformSync(outputFiles.map(({ text }) => text).join(''), {
    filename: 'host.js',
    configFile: false,
    compact: true,
    presets: [['module:@react-native/babel-preset', { dev: false, enableBabelRuntime: false }]],
  });
  // Babel's helpers would otherwise be globals, which a phone does not have.
  return `(function () {${lowered?.code}\n})();`;
}

export type Run = Phone & {
  /** Metro's output, which runs unchanged. */
  bundle: string;
  /** A file whose default export drives the app through `host/index.ts`. */
  script: string;
  /** Strips function names, as a release does. A failure's stack is then hard to read. */
  nameless?: boolean;
};

const sourceOf = ({ bundle, script, platform, locale, stored }: Run) =>
  `${hostWith(script, { platform, locale, stored })}\n${readFileSync(bundle, 'utf8')}`;

const flagsOf = ({ nameless }: Run) => ['-w', ...(nameless ? ['-fstrip-function-names'] : [])];

function execute(args: string[], platform: Phone['platform']): unknown {
  const { stdout, stderr, error } = spawnSync(VM, ['-Xmicrotask-queue', ...args], {
    encoding: 'utf8',
    // With no zone named, each date reads the system's again, and is ten times slower.
    env: { ...process.env, TZ: 'America/Toronto' },
    timeout: TIME_LIMIT_MS,
  });
  if (error) throw error;
  if (!stdout) throw new Error(`${platform}: Hermes stopped early.\n${stderr}`);
  const { result, failures, missing, onScreen } = JSON.parse(stdout) as Outcome;
  if (failures.length === 0) return result;
  const lines = [
    ...new Set(failures),
    `Not in the host: ${missing.join(', ')}`,
    'On screen:',
    ...onScreen.map((text) => `  ${text}`),
  ];
  throw new Error(`${platform}: the run under Hermes failed.\n${lines.join('\n')}`);
}

/** Gives what the script returned. A failure is thrown, with the texts that were on screen. */
export function runUnderHermes(run: Run): unknown {
  const folder = mkdtempSync(path.join(tmpdir(), 'hermes-'));
  try {
    const file = path.join(folder, 'run.js');
    writeFileSync(file, sourceOf(run));
    // As on a phone, all of it is compiled before any of it runs.
    return execute([...flagsOf(run), '-eager', file], run.platform);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/**
 * For timing. Compiles the run to `file`, optimised, with this VM's own compiler, and gives a
 * function that runs that bytecode in a new process, as `runUnderHermes` would run its source.
 */
export function compileForHermes(run: Run, file: string): () => unknown {
  writeFileSync(`${file}.js`, sourceOf(run));
  execFileSync(VM, [...flagsOf(run), '-O', '-emit-binary', '-out', file, `${file}.js`]);
  return () => execute(['-b', file], run.platform);
}
