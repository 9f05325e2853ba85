import { transformAsync } from '@babel/core';
import { compact } from 'es-toolkit';
import type { Plugin, UserConfig } from 'vite';

const HOLDS_WORKLETS =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//;

/** Reanimated needs its Babel plugin in a browser too, to learn what each animated style reads. */
const holdsWorklets = (code: string, id: string): boolean =>
  id.includes('node_modules')
    ? HOLDS_WORKLETS.test(id) && /worklet|reanimated/i.test(code)
    : code.includes('react-native-reanimated');

/** One library can `require` another, and then all that it imports joins the launch's script. */
const importsWholeIndex = (code: string, id: string): boolean =>
  id.includes('node_modules') && /from ['"]react-native['"]/.test(code);

const babel: Plugin = {
  name: 'babel',
  enforce: 'pre',
  async transform(code, id) {
    const plugins = compact([
      holdsWorklets(code, id) && [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
      ],
      importsWholeIndex(code, id) && 'react-native-web',
    ]);
    if (plugins.length === 0 || !/\.[jt]sx?$/.test(id)) return null;
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins,
    });
    return result?.code ? { code: result.code, map: null } : null;
  },
};

const plainExtensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [...plainExtensions.map(extension => `.web${extension}`), ...plainExtensions];
const moduleTypes = { '.js': 'jsx' } as const;

/** What Vite needs to run React Native code in a browser. */
export function reactNativeWeb(isDevelopment: boolean): UserConfig {
  const define = {
    __DEV__: String(isDevelopment),
    global: 'globalThis',
    // Reanimated reads it, and a browser has no `process`.
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    plugins: [babel],
    define,
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [babel],
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      // Many libraries carry "use client", which means nothing without a server.
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
}
