import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createBasemapPlugin } from './basemap.plugin.mts';

const BASE_EXTENSIONS = ['.mjs', '.js', '.mts', '.ts', '.jsx', '.tsx', '.json'];
// Libraries ship their browser implementations as .web files.
const extensions = [
  ...BASE_EXTENSIONS.map(name => `.web${name}`),
  ...BASE_EXTENSIONS,
];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  plugins: [react(), createBasemapPlugin()],
  define: {
    __DEV__: JSON.stringify(command === 'serve'),
    global: 'globalThis',
    'import.meta.env.API_PORT': JSON.stringify(process.env.API_PORT ?? '8000'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
  },
}));
