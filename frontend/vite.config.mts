import { readFileSync } from 'node:fs';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const PLAIN = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [...PLAIN.map(extension => `.web${extension}`), ...PLAIN];

/** Ships the service worker with the list of files that it keeps for an offline start. */
const offlineShell: Plugin = {
  name: 'offline-shell',
  generateBundle(_options, bundle) {
    const assets = Object.keys(bundle).filter(file => file.startsWith('assets/'));
    const worker = readFileSync(new URL('web/serviceWorker.js', import.meta.url), 'utf8');
    const source = `const ASSETS = ${JSON.stringify(assets)};\n${worker}`;
    this.emitFile({ type: 'asset', fileName: 'serviceWorker.js', source });
  },
};

export default defineConfig(({ mode }) => ({
  root: 'web',
  base: '/app/',
  plugins: [react(), offlineShell],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  build: { outDir: '../dist', emptyOutDir: true, chunkSizeWarningLimit: 2000 },
}));
