import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const LIBRARIES_WITH_WORKLETS =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|reorderable-list)\//;
const WORKLET_SIGNS =
  /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\.|runOnUI|scheduleOnUI|with(Timing|Spring)/;

/** Without Babel's worklets plugin the build passes and dragging silently does nothing. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: WORKLET_SIGNS },
    async handler(code, filename) {
      if (filename.includes('node_modules') && !LIBRARIES_WITH_WORKLETS.test(filename)) return;
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return result?.code ?? undefined;
    },
  },
};

const EXTENSIONS = ['.tsx', '.ts', '.jsx', '.mjs', '.js'];

export default defineConfig({
  root: import.meta.dirname,
  publicDir: '../build/assets',
  logLevel: 'warn',
  plugins: [worklets],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        find: /^@sqlite.org\/sqlite-wasm\/sqlite3.wasm$/,
        replacement: '@sqlite.org/sqlite-wasm/sqlite3.wasm?url',
      },
    ],
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
  },
  worker: { format: 'es' },
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2000,
    // react-native-calendars ships JSX in .js files.
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: {
        moduleLevelDirective: false,
        ineffectiveDynamicImport: false,
        bundlerTimings: false,
      },
    },
  },
});
