import { byId } from '../../src/shared/content/lookup';
import { LANGUAGES } from '../../src/shared/i18n/languages';
import { liveChecks, writeGenerated, writeLoaders } from '../generated';
import { readContent } from './content';
import { withLiveChecks } from './liveChecks';
import { readStrings } from './strings';

/** One file for each language, and one for each jurisdiction in each language. */
export function generateGuidance(): void {
  const languageFiles: Record<string, string> = {};
  const packFiles: Record<string, string> = {};
  const content = { en: readContent('en'), fr: readContent('fr') };
  const live = liveChecks.read();
  for (const language of LANGUAGES) {
    const { common, packs } = content[language];
    const strings = readStrings(language);
    writeGenerated((languageFiles[language] = `languages/${language}.json`), {
      ...common,
      strings,
    });
    for (const pack of packs) {
      const checked = withLiveChecks(pack, (other) => byId(content[other].packs, pack.id), live);
      const key = `${pack.id}.${language}`;
      writeGenerated((packFiles[key] = `packs/${key}.json`), checked);
    }
  }
  writeLoaders('languages', languageFiles);
  writeLoaders('packs', packFiles);
  // Only its type is imported, which makes a wrong key a type error.
  writeGenerated('strings.json', readStrings('en'));
}
