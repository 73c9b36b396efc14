import type { Plugin } from 'vite';

/** Has the page ask at once for a script that its first one is sure to import, with all it needs. */
export const preloadScript = (name: string): Plugin => ({
  name: 'preload-script',
  transformIndexHtml(html, { bundle = {} }) {
    return Object.values(bundle)
      .flatMap((it) =>
        it.type === 'chunk' && it.name === name ? [it.fileName, ...it.imports] : [],
      )
      .filter((file) => !html.includes(file))
      .map((file) => ({
        tag: 'link',
        attrs: { rel: 'modulepreload', crossorigin: true, href: `./${file}` },
        injectTo: 'head',
      }));
  },
});
