import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// The libraries ship web builds of their own under these endings.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const worklets: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    if (
      id.includes('node_modules') ||
      !code.includes('react-native-worklets')
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result!.code!, map: result!.map };
  },
};

export default defineConfig(({ mode }) => ({
  root: 'dev',
  publicDir: '../assets',
  // One cache for each mode, so that `npm test` can run beside `npm run dev`.
  cacheDir: `../node_modules/.vite/${mode}`,
  appType: 'mpa',
  plugins: [react(), worklets],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: {
    entries: ['*.html'],
    rolldownOptions: { resolve: { extensions } },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
}));
