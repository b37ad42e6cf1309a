import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { crashLogPlugin } from './dev/server/crashLogPlugin.mts';

// `.web.js` selects the browser builds that React Native libraries ship.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\.tsx?$|react-native-(reanimated|gesture-handler)\/.*\.js$/,
      code: /worklet|reanimated/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [workletsPlugin, crashLogPlugin],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: '../out/preview',
    emptyOutDir: true,
    minify: mode === 'production',
    // Like Metro's release bundle: one file, with each import() evaluated on demand.
    rolldownOptions: { output: { codeSplitting: mode !== 'production' } },
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
  },
}));
