import { useEffect } from 'react';
import { create } from 'zustand';
import loaders from '../../shared/content/generated/directories';
import credits from '../../shared/content/generated/place-credits.json';
import { useWords } from '../../shared/i18n';
import { unpack, type Directory, type PackedDirectory } from '../../shared/places';
import type { Language } from '../../shared/i18n/languages';

const useLoaded = create<Record<string, Directory | 'failed' | undefined>>(() => ({}));

export const hasDirectory = (jurisdiction: string) => Object.hasOwn(loaders, jurisdiction);

/** A directory is read here, once a screen lists places or leads to a list. */
export async function loadDirectory(jurisdiction: string): Promise<Directory | 'failed'> {
  const file = await loaders[jurisdiction]?.().catch(() => undefined);
  const kept = useLoaded.getState()[jurisdiction];
  if (typeof kept === 'object') return kept;
  const loaded = file ? unpack(file.default as PackedDirectory) : 'failed';
  useLoaded.setState({ [jurisdiction]: loaded });
  return loaded;
}

/** Starts loading on mount. */
export function useDirectory(jurisdiction: string): Directory | 'loading' | 'failed' {
  useEffect(() => void loadDirectory(jurisdiction), [jurisdiction]);
  return useLoaded((loaded) => loaded[jurisdiction]) ?? 'loading';
}

export function usePlaceCredits(jurisdiction: string): string[] {
  const { language } = useWords();
  const all: Record<string, Record<Language, string[]> | undefined> = credits;
  return all[jurisdiction]?.[language] ?? [];
}
