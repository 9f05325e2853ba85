import { fileURLToPath } from 'node:url';
import { defineConfig, mergeConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { reactNativeWeb } from './reactNativeWeb.mts';

const fromRoot = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** The module that supplies the services. A test build names one with stand-ins. */
const services = process.env.AMBLEDORO_SERVICES ?? 'adapters/browser/services.ts';

const installable = VitePWA({
  injectRegister: 'script-defer',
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
    plugins: [installable],
    resolve: { alias: [{ find: '#services', replacement: fromRoot(services) }] },
    build: { outDir: fromRoot('dist'), emptyOutDir: true, chunkSizeWarningLimit: 1500 },
  }),
);
