import path from 'node:path';
import type { Plugin } from 'vite';

/** Runs in the page. A wrong guess costs only a file that is not used. */
function preload(files: Record<string, string>) {
  const heads = Object.values(localStorage).map((value) => String(value).slice(0, 4000));
  const stored = (field: string) => RegExp(`"${field}":"([\\w-]+)"`).exec(heads.join())?.[1];
  const language = stored('language') ?? (/^fr\b/i.test(navigator.language) ? 'fr' : 'en');
  for (const href of [files[language], files[`${stored('jurisdiction')}.${language}`]]) {
    const link = Object.assign(document.createElement('link'), { rel: 'modulepreload', href });
    if (href) document.head.append(link);
  }
}

/** Has the page ask for the person's language and guidance beside the main script, not after it. */
export const preloadContent: Plugin = {
  name: 'preload-content',
  transformIndexHtml(_, { bundle = {} }) {
    const files = Object.values(bundle).flatMap((chunk) => {
      const source = (chunk.type === 'chunk' && chunk.facadeModuleId) || '';
      return /\/(languages|packs)\/[^/]+\.json$/.test(source)
        ? [[path.basename(source, '.json'), `./${chunk.fileName}`]]
        : [];
    });
    const script = `(${preload})(${JSON.stringify(Object.fromEntries(files))})`;
    return files.length > 0 ? [{ tag: 'script', children: script, injectTo: 'head' }] : [];
  },
};
