import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const root = path.join(__dirname, '../..');

const sources = () =>
  readdirSync(path.join(root, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(root, 'src', file), 'utf8'));

/** The values that a file takes from a library, by name or through `import * as`. */
function namesUsed(source: string, library: string): string[] {
  const [, whole, named] =
    RegExp(`import (?:\\* as (\\w+)|{([^}]*)}) from '${library}'`).exec(source) ?? [];
  if (!whole) return named?.match(/(?<!type )\b[a-zA-Z]\w*(?=\s*(,|$))/g) ?? [];
  return [...source.matchAll(RegExp(`\\b${whole}\\.([a-z]\\w*)`, 'g'))].flatMap(
    ([, name]) => name ?? [],
  );
}

/**
 * Writes a copy of a library that has only what the source uses, and returns its path. It is made
 * when Metro starts, so a first use of another of its functions needs a restart.
 */
export function trim(library: string): string {
  const names = new Set(sources().flatMap((source) => namesUsed(source, library)));
  const outfile = path.join(root, `build/metro/${library}.js`);
  buildSync({
    stdin: { contents: `export { ${[...names]} } from '${library}'`, resolveDir: root },
    bundle: true,
    format: 'esm',
    external: ['react', 'i18next', 'use-sync-external-store'],
    outfile,
  });
  return outfile;
}
