import react from '@vitejs/plugin-react';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {brotliCompressSync, gzipSync} from 'node:zlib';
import {defineConfig, type Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

const outDir = join(import.meta.dirname, 'dist');
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const webFirst = [...extensions.map(end => `.web${end}`), ...extensions];
// react-native-qrcode-svg publishes JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Writes a gzip and a brotli copy beside each file, for the server to send as they are. */
const precompress: Plugin = {
  name: 'precompress',
  writeBundle() {
    for (const name of readdirSync(outDir, {recursive: true}) as string[]) {
      if (/\.(js|css|html|svg|ttf)$/.test(name)) {
        const file = join(outDir, name);
        const bytes = readFileSync(file);
        writeFileSync(`${file}.gz`, gzipSync(bytes, {level: 9}));
        writeFileSync(`${file}.br`, brotliCompressSync(bytes));
      }
    }
  },
};

/** In the head, the style sheet would keep what the server has written from showing for a round trip. */
const styleSheetLast: Plugin = {
  name: 'style-sheet-last',
  transformIndexHtml: {
    order: 'post',
    handler: page =>
      page.replace(/(<link rel="stylesheet"[^>]*>)(.*)(?=<\/body>)/s, '$2$1'),
  },
};

/** The app's scripts are started one after another, but must all be on their way from the first. */
const preloadApp: Plugin = {
  name: 'preload-app',
  transformIndexHtml(_, {bundle = {}, chunk: first}) {
    const files = new Set(first?.dynamicImports);
    for (const file of files) {
      const chunk = bundle[file];
      if (chunk?.type === 'chunk') {
        chunk.imports
          .filter(name => name in bundle)
          .forEach(name => files.add(name));
      }
    }
    return [...files].map(file => ({
      tag: 'link',
      attrs: {rel: 'modulepreload', crossorigin: true, href: `/${file}`},
      injectTo: 'head',
    }));
  },
};

const icon = (name: string, size: number, purpose = 'any') => ({
  src: `/icon-${name}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

const installable = VitePWA({
  strategies: 'injectManifest',
  srcDir: '.',
  filename: 'serviceWorker.ts',
  injectRegister: false,
  includeManifestIcons: false,
  injectManifest: {
    globPatterns: ['index.html', 'favicon.svg', 'assets/*.{js,css,woff2,png}'],
    // A script over this size would be left out, and the app would not open offline.
    maximumFileSizeToCacheInBytes: 4_000_000,
    rollupFormat: 'iife',
  },
  manifest: {
    id: '/',
    name: 'Steka',
    short_name: 'Steka',
    description: 'Find a billiards game in Greece. Βρες παιχνίδι μπιλιάρδου.',
    theme_color: '#000000',
    background_color: '#000000',
    icons: [
      icon('192', 192),
      icon('512', 512),
      icon('maskable', 512, 'maskable'),
    ],
  },
});

export default defineConfig(({mode}) => ({
  root: join(import.meta.dirname, 'web'),
  plugins: [react(), preloadApp, styleSheetLast, precompress, installable],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: webFirst,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: {moduleTypes, resolve: {extensions: webFirst}},
  },
  build: {
    outDir,
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1600,
    rolldownOptions: {moduleTypes},
  },
  server: {
    proxy: {'^/(api|about)/': {target: 'http://127.0.0.1:3000', ws: true}},
  },
}));
