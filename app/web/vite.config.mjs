import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { defineConfig, transformWithOxc } from 'vite';

const palette = createRequire(import.meta.url)('../src/palette.json');

const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

/** Resolves `./name.js` to `./name.web.js` where there is one. */
const webTwins = {
  enforce: 'pre',
  name: 'web-twins',
  resolveId: {
    filter: { id: /^\..*\.js$/ },
    handler(source, importer) {
      const twin = path.resolve(
        path.dirname(importer),
        source.replace(/\.js$/, '.web.js'),
      );
      return existsSync(twin) ? this.resolve(twin, importer) : null;
    },
  },
};

/** React Native code, ours and @rneui's, has JSX in `.js` files. */
const jsxInJs = {
  enforce: 'pre',
  name: 'jsx-in-js',
  transform: {
    filter: { code: /<\/|\/>/, id: /\.js$/ },
    handler: (code, id) =>
      transformWithOxc(code, id, {
        jsx: { runtime: 'automatic' },
        lang: 'jsx',
      }),
  },
};

/** Declares the palette's variables, and colors the browser's own bar. */
const appearances = {
  name: 'appearances',
  transformIndexHtml: () =>
    ['light', 'dark'].flatMap((scheme, i) => {
      const media = `(prefers-color-scheme: ${scheme})`;
      const variables = Object.entries(palette).map(
        ([name, pair]) => `--${name}:${pair[i]}`,
      );
      return [
        // Paper is always light.
        {
          attrs: i ? { media: `screen and ${media}` } : {},
          children: `:root{${variables.join(';')}}`,
          injectTo: 'head',
          tag: 'style',
        },
        {
          attrs: { content: palette.bar[i], media, name: 'theme-color' },
          injectTo: 'head',
          tag: 'meta',
        },
      ];
    }),
};

/** The server sends these copies to browsers that accept them. */
const precompress = {
  name: 'precompress',
  writeBundle({ dir }, bundle) {
    const params = { [constants.BROTLI_PARAM_QUALITY]: 11 };
    for (const name of Object.keys(bundle)) {
      const file = path.join(dir, name);
      const bytes = readFileSync(file);
      writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
      writeFileSync(`${file}.gz`, gzipSync(bytes));
    }
  },
};

export default defineConfig({
  build: {
    chunkSizeWarningLimit: 1500,
    emptyOutDir: true,
    outDir: '../dist',
    reportCompressedSize: false,
    rolldownOptions: {
      checks: { pluginTimings: false },
      // @rneui names every icon set in code that is left out. Their fonts would stay.
      external: [/vector-icons/],
      onLog(level, log, print) {
        if (!log.id?.includes('node_modules')) print(level, log);
      },
    },
  },
  define: { __DEV__: 'false', global: 'globalThis' },
  logLevel: 'warn',
  plugins: [webTwins, jsxInJs, appearances, precompress],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  root: import.meta.dirname,
});
