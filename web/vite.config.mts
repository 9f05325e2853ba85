import { fileURLToPath } from 'node:url';
import { defineConfig, mergeConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { compileAhead } from './compileAhead.mts';
import { reactNativeWeb } from './reactNativeWeb.mts';
import { usedIconsOnly } from './usedIconsOnly.mts';

const fromRoot = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** The module that supplies the services. A test build names one with stand-ins. */
const services = process.env.AMBLEDORO_SERVICES ?? 'adapters/browser/services.ts';

/** What the first screen needs, in several files, which a browser compiles side by side. */
const launchChunks = Object.entries({
  react: /node_modules.(react|react-dom|scheduler)[\\/]/,
  'react-native': /node_modules.react-native-web/,
  navigation: /node_modules.@react-navigation/,
  libraries: /node_modules/,
  app: /[\\/](src|adapters)[\\/]/,
}).map(([name, test]) => ({ name, test, tags: ['$initial'] }));

const installable = VitePWA({
  // updates.ts registers the worker, and offers each new version.
  registerType: 'prompt',
  injectRegister: false,
  manifest: {
    name: 'Ambledoro',
    short_name: 'Ambledoro',
    background_color: 'black',
    theme_color: 'black',
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  includeManifestIcons: false,
  workbox: {
    globPatterns: ['**/*.{html,js,css,svg,png,ttf,wav,wasm,riv}'],
    importScripts: ['notificationClick.js'],
    clientsClaim: true,
  },
});

export default defineConfig(({ command }) =>
  mergeConfig(reactNativeWeb(command === 'serve'), {
    root: fromRoot('web'),
    base: './',
    // A browser keeps data by address, so another port would show an empty app.
    preview: { port: 4725, strictPort: true },
    plugins: [
      usedIconsOnly(fromRoot('src'), fromRoot('build')),
      compileAhead(launchChunks.map(chunk => chunk.name)),
      installable,
    ],
    resolve: { alias: [{ find: '#services', replacement: fromRoot(services) }] },
    build: {
      outDir: fromRoot('dist'),
      emptyOutDir: true,
      rolldownOptions: {
        output: { codeSplitting: { groups: launchChunks } },
      },
    },
  }),
);
