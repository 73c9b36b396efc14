import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const root = path.join(__dirname, '../..');

/**
 * Writes a valibot that has only the functions which the source calls, and returns its path. It is
 * made when Metro starts, so a first use of another function needs a restart.
 */
export function trimmedValibot(): string {
  const calls = readdirSync(path.join(root, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(root, 'src', file), 'utf8'))
    .filter((source) => source.includes("import * as v from 'valibot'"))
    .flatMap((source) => [...source.matchAll(/\bv\.([a-z]\w*)/g)].map(([, name]) => name));
  const outfile = path.join(root, 'build/metro/valibot.js');
  buildSync({
    stdin: { contents: `export { ${[...new Set(calls)]} } from 'valibot'`, resolveDir: root },
    bundle: true,
    format: 'esm',
    outfile,
  });
  return outfile;
}
