import { defineConfig, transformWithOxc } from 'vite';

const EXTENSIONS = [
  '.web.js',
  '.web.tsx',
  '.web.ts',
  '.mjs',
  '.js',
  '.tsx',
  '.ts',
  '.json',
];

/** React Native code keeps JSX in .js files, which Vite parses as plain JavaScript. */
const jsxInJavaScript = {
  name: 'jsx-in-javascript',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.js$/, exclude: /\.vite\/|^\0/ },
      code: /<\/|\/>/,
    },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  plugins: [jsxInJavaScript],
  define: { global: 'globalThis', __DEV__: command === 'serve' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: { chunkSizeWarningLimit: 4000, emptyOutDir: true },
}));
