import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { serve } from '../../bin/serve.mjs';

/** Makes a production build under build/, apart from the checkout's own, and serves it. */
export async function serveBuild(name, { endpoint = '', facilities, content, root = 'web' } = {}) {
  const folder = path.resolve('build', name);
  const outDir = path.join(folder, 'dist');
  const env = { ...process.env, GENERATED_DIR: `${folder}/generated`, COUNTS_ENDPOINT: endpoint };
  if (content) env.CONTENT_DIR = content;
  const npm = (...args) => execFileSync('npm', ['run', '--silent', ...args], { env });

  rmSync(folder, { recursive: true, force: true });
  // The tests' own sample holds only a few clinics.
  if (facilities) npm('places:import', '--', '--partial', facilities, '--partial');
  npm('build', '--', root, '--config', 'vite.config.mts', '--outDir', outDir);
  const server = await serve(outDir, 0);
  return { url: `http://127.0.0.1:${server.address().port}/`, outDir, close: () => server.close() };
}
