// Builds the server into backend/dist and the web app into frontend/dist.
import { chmodSync, readFileSync } from 'node:fs';
import { build as buildServer } from 'esbuild';
import { build as buildWebApp } from 'vite';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await buildWebApp({
  configFile: 'frontend/vite.config.mts',
  root: 'frontend/web',
  logLevel: 'error',
});
await buildServer({
  entryPoints: [
    'backend/src/cli/wlc.ts',
    'backend/src/cli/demo.ts',
    'backend/src/services/media/shrinkJpeg.ts',
  ],
  entryNames: '[name]',
  outdir: 'backend/dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
chmodSync('backend/dist/wlc.js', 0o755);
