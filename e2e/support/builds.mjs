import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { serve } from '../../bin/serve.mjs';

/** For a test that builds: Vite refuses to start while another build of the project is running. */
export const BUILDS = { lock: 'vite' };

/** Makes a production build under build/, apart from the checkout's own, and serves it. */
export async function serveBuild(name, options = {}) {
  const { endpoint = '', facilities, municipalities, content, root = 'web' } = options;
  const folder = path.resolve('build', name);
  const outDir = path.join(folder, 'dist');
  const env = { ...process.env, GENERATED_DIR: `${folder}/generated`, COUNTS_ENDPOINT: endpoint };
  if (content) env.CONTENT_DIR = content;
  const npm = (...args) => execFileSync('npm', ['run', '--silent', ...args], { env });

  rmSync(folder, { recursive: true, force: true });
  // The tests' own samples hold only a few rows.
  for (const list of [facilities, municipalities].filter(Boolean)) {
    npm('places:import', '--', '--partial', list);
  }
  npm('build', '--', root, '--config', 'vite.config.mts', '--outDir', outDir);
  const server = await serve(outDir, 0);
  return { url: `http://127.0.0.1:${server.address().port}/`, outDir, close: () => server.close() };
}
