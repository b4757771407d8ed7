import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

// The preview lives under this path, and every other path goes to the API.
const BASE_PATH = '/preview/';

// Libraries ship their browser code as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

export function getApiProxy(apiUrl) {
  return { [`^(?!${BASE_PATH}|/$)`]: { target: apiUrl, ws: true } };
}

/** React Native code has JSX in .js files, which Vite expects in .jsx only. */
function createJsxPlugin() {
  return {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
      handler: (code, id) =>
        transformWithOxc(code, id, {
          lang: 'jsx',
          jsx: { runtime: 'automatic' },
        }),
    },
  };
}

/** The bottom sheet's animations need the Babel plugin that Metro also runs. */
function createWorkletsPlugin() {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: /@gorhom\/bottom-sheet\/.*\.js$/,
        code: /useAnimated|useDerivedValue/,
      },
      async handler(source, filename) {
        const { code } = await transformAsync(source, {
          filename,
          configFile: false,
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code, map: null };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
  };
  const moduleTypes = { '.js': 'jsx' };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    base: BASE_PATH,
    cacheDir: '../../node_modules/.vite/preview',
    clearScreen: false,
    define,
    plugins: [createJsxPlugin(), createWorkletsPlugin()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
      // With jsnext:main, moment would load twice and lose its German locale.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        moduleTypes,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: { rolldownOptions: { moduleTypes } },
    server: {
      host: '127.0.0.1',
      port: Number(process.env.PREVIEW_PORT ?? 5173),
      strictPort: true,
      proxy: getApiProxy(`http://127.0.0.1:${process.env.PORT ?? 3000}`),
    },
  };
});
