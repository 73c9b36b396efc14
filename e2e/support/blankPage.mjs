import { build } from 'vite';

/** Opens a blank page of the app's origin. Its global `app` is the storage service alone. */
export async function openWithStorage(page) {
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    define: { 'process.env.NODE_ENV': '"production"' },
    resolve: { extensions: ['.web.ts', '.ts', '.mjs', '.js'] },
    build: {
      write: false,
      lib: { entry: 'src/services/storage/testing/inPage.ts', name: 'app', formats: ['iife'] },
    },
  });
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(`${process.env.FRESH_URL}blank`);
  await page.addScriptTag({ content: output[0].code });
}
