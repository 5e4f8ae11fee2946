// Builds the server into backend/dist and the web app into frontend/dist.
import { readFileSync } from 'node:fs';
import { build as buildServer } from 'esbuild';
import { build as buildWebApp } from 'vite';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await buildServer({
  entryPoints: ['backend/src/cli/wlc.ts'],
  outdir: 'backend/dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
await buildWebApp({ configFile: 'frontend/vite.config.mts', root: 'frontend/web', logLevel: 'warn' });
