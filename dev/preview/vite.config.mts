import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { workletsPlugin } from './workletsPlugin.mts';

// The .web.* entries select the libraries' own browser files. Application code has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  clearScreen: false,
  plugins: [workletsPlugin],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  // The dependency optimizer inherits neither resolve.extensions nor plugins.
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] } },
  server: { host: '127.0.0.1', strictPort: true, warmup: { clientFiles: ['bootDevice.tsx'] } },
  build: { minify: false, reportCompressedSize: false, emptyOutDir: true },
}));
