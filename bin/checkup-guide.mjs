#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { HOST, PORT } from './address.mjs';
import { serve } from './serve.mjs';

if (process.argv.length > 2) {
  console.log(`Usage: checkup-guide\nServes the app at http://${HOST}:${PORT}. It has no options.`);
  process.exit(['-h', '--help'].includes(process.argv[2] ?? '') ? 0 : 2);
}

try {
  await serve(fileURLToPath(new URL('../dist', import.meta.url)), PORT);
  console.log(`Checkup Guide is at http://${HOST}:${PORT} (Ctrl+C stops it).`);
} catch (error) {
  const { code, message } = /** @type {NodeJS.ErrnoException} */ (error);
  console.error(
    code === 'EADDRINUSE'
      ? `Port ${PORT} is in use, perhaps by Checkup Guide itself. Saved answers belong to that port, so stop what is using it and try again.`
      : message,
  );
  process.exitCode = 1;
}
