import languageFiles from '../../shared/content/generated/languages';
import packFiles from '../../shared/content/generated/packs';
import { guidanceOf, type Common, type Guidance, type Pack } from '../../shared/content/guidance';
import { required } from '../../shared/content/lookup';
import { addStrings, type Strings } from '../../shared/i18n/setup';
import type { Language } from '../../shared/i18n/languages';

const read = async (files: typeof packFiles, name: string) =>
  (await required(files[name], name)()).default;

/** Loads a language: its interface strings, the checks and the list of jurisdictions. */
export async function loadLanguage(language: Language): Promise<Common> {
  const file = (await read(languageFiles, language)) as Common & { strings: Strings };
  addStrings(language, file.strings);
  return file;
}

export const hasGuidance = (jurisdiction: string): boolean => `${jurisdiction}.en` in packFiles;

/** One jurisdiction's content in one language. It needs no device, so it also runs in Node. */
export async function loadGuidance(
  jurisdiction: string,
  language: Language = 'en',
): Promise<Guidance> {
  const [pack, common] = await Promise.all([
    read(packFiles, `${jurisdiction}.${language}`),
    loadLanguage(language),
  ]);
  return guidanceOf(pack as Pack, common, language);
}
