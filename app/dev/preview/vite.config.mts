import path from 'node:path';
import babel from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const fromApp = (file: string) => path.resolve(import.meta.dirname, '../..', file);

const twinFiles: Record<string, string> = {
  '@notifee/react-native': 'notifee.ts',
  '@react-native-community/datetimepicker': 'DateTimePicker.tsx',
  '@react-native-documents/picker': 'documentPicker.ts',
  'react-native-encrypted-storage': 'encryptedStorage.ts',
  'react-native-file-access': 'fileAccess.ts',
  'react-native-image-picker': 'imagePicker.ts',
  'react-native-safe-area-context': 'safeArea.tsx',
  'react-native-share': 'share.ts',
};

/** Hands the app a browser twin for each library that needs a phone. */
const twins: Plugin = {
  name: 'twins',
  enforce: 'pre',
  resolveId(name, importer) {
    const twin = twinFiles[name];
    return twin && importer?.startsWith(fromApp('src'))
      ? fromApp(`dev/preview/twins/${twin}`)
      : null;
  },
};

/** Reanimated's hooks learn what they depend on from its Babel plugin. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { exclude: /react-native-reanimated|\.vite/ },
      code: /use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)\(/,
    },
    handler: (code, filename) =>
      babel.transformAsync(code, {
        filename,
        cwd: fromApp('.'),
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      }),
  },
};

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode === 'development') };
  return {
    root: import.meta.dirname,
    base: '/preview/',
    publicDir: fromApp('src/assets'),
    cacheDir: fromApp('node_modules/.vite'),
    plugins: [twins, react(), worklets],
    define,
    resolve: {
      extensions,
      dedupe: ['zod', 'es-toolkit'],
      alias: {
        '@domain': fromApp('../domain/src'),
        'react-native-web/dist': fromApp('node_modules/react-native-web/dist'),
        'react-native': fromApp('node_modules/react-native-web'),
      },
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
        plugins: [worklets],
      },
    },
    build: {
      outDir: fromApp('node_modules/.cache/site/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes },
    },
    server: {
      host: '127.0.0.1',
      fs: { allow: [fromApp('.'), fromApp('../domain')] },
      // The page and the API share one origin, so the server needs no CORS.
      proxy: {
        '^/(?!preview/|$)': { target: process.env.SERVER_URL ?? 'http://127.0.0.1:4600', ws: true },
      },
    },
  };
});
