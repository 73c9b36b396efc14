import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { HOST, PORT } from './bin/address.mjs';
import { compileAhead } from './tools/vite/compileAhead.mts';
import { preloadScript } from './tools/vite/preloadScript.mts';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// Tests and the benchmark build variants of the app without touching the checkout's own files.
const { GENERATED_DIR } = process.env;
const alias = [
  { find: /^react-native$/, replacement: 'react-native-web' },
  {
    find: /^react-native-svg$/,
    replacement: fileURLToPath(new URL('web/svg.ts', import.meta.url)),
  },
  ...(GENERATED_DIR ? [{ find: /^.*\/generated(?=\/)/, replacement: GENERATED_DIR }] : []),
];

/** The built app shares the dev server's address, and its service worker would go on answering. */
const retireServiceWorker: Plugin = {
  name: 'retire-service-worker',
  configureServer(server) {
    server.middlewares.use('/sw.js', (_, response) => {
      response.setHeader('Content-Type', 'text/javascript');
      response.end('registration.unregister()');
    });
  },
};

export default defineConfig({
  root: 'web',
  base: './',
  plugins: [
    react(),
    retireServiceWorker,
    compileAhead,
    preloadScript('draw'),
    VitePWA({
      strategies: 'injectManifest',
      srcDir: fileURLToPath(new URL('web', import.meta.url)),
      injectRegister: 'script-defer',
      injectManifest: { globPatterns: ['**/*.{html,js,css,ttf,svg}'], rollupFormat: 'iife' },
      manifest: {
        name: 'Checkup Guide · Guide de dépistage',
        short_name: 'Checkup Guide',
        theme_color: '#0B5C5C',
        background_color: '#FAF6EE',
        icons: [192, 512].map((size) => ({
          src: `icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
        })),
      },
    }),
  ],
  // react-native-web's Animated names Node's global.
  define: { global: 'globalThis' },
  resolve: { alias, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: HOST, port: PORT, strictPort: true },
  build: {
    // The oldest supported browsers, as the README names them.
    target: ['chrome111', 'edge111', 'firefox114', 'safari16.4', 'ios16.4'],
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1200,
    // So that the interface parts which the first screen does not use are left out of its script.
    rolldownOptions: {
      treeshake: { moduleSideEffects: [{ test: /src.shared.ui/, sideEffects: false }] },
    },
  },
});
