import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '../../src/shared/i18n/languages';

const root = path.join(__dirname, '../../src/shared/i18n/strings');

/** A language's interface strings. Each file's name is the first part of its keys. */
export const readStrings = (language: Language): Record<string, unknown> =>
  Object.fromEntries(
    readdirSync(path.join(root, language))
      .filter((name) => name.endsWith('.json'))
      .map((name) => [
        path.parse(name).name,
        JSON.parse(readFileSync(path.join(root, language, name), 'utf8')),
      ]),
  );
