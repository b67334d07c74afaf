import path from 'node:path';
import { defineConfig } from 'vite';
import { createBabelPlugin } from './babelPlugin.mts';
import { dictionaryContentTypePlugin } from './dictionaryPlugin.mts';

const projectRoot = path.resolve(import.meta.dirname, '../..');
const port = Number(process.env.PREVIEW_PORT ?? 5173);
const serverUrl = `http://127.0.0.1:${process.env.SERVER_PORT ?? 8000}`;

const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [...BASE_EXTENSIONS.map((extension) => `.web${extension}`), ...BASE_EXTENSIONS];

const libraryPlugins = [
  createBabelPlugin(
    'library-worklets',
    /node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js($|\?)/,
    ['react-native-worklets/plugin'],
  ),
  // React Native publishes its asset registry as Flow source.
  createBabelPlugin('library-flow', /node_modules\/@react-native\/assets-registry\/.*\.js($|\?)/, [
    '@babel/plugin-transform-flow-strip-types',
  ]),
];
const appWorkletsPlugin = createBabelPlugin(
  'app-worklets',
  /^(?!.*\/(node_modules|packages)\/).*\/src\/.*\.tsx?($|\?)/,
  ['react-native-worklets/plugin'],
);

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: path.join(projectRoot, 'assets'),
  // One cache per port lets several previews run at once.
  cacheDir: path.join(projectRoot, `node_modules/.vite/${port}`),
  clearScreen: false,
  plugins: [...libraryPlugins, appWorkletsPlugin, dictionaryContentTypePlugin],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      resolve: { extensions },
      plugins: libraryPlugins,
      transform: { define: { __DEV__: 'true', global: 'globalThis' } },
    },
  },
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    hmr: process.env.PREVIEW_HMR !== 'off',
    proxy: {
      '/api': {
        target: serverUrl,
        ws: true,
        // The server builds export links from the Host header.
        changeOrigin: true,
        rewrite: (requestPath) => requestPath.replace(/^\/api/, ''),
      },
    },
  },
  preview: { port },
  build: {
    outDir: path.join(projectRoot, `build/preview-${port}`),
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    reportCompressedSize: false,
  },
}));
