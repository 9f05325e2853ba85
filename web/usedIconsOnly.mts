import { pickBy } from 'es-toolkit';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = `${ICONS}/glyphmaps/MaterialDesignIcons.json`;
const FONT = `${ICONS}/fonts/MaterialDesignIcons.ttf`;

const readPackaged = (path: string): Buffer =>
  readFileSync(createRequire(import.meta.url).resolve(path));

/**
 * The icon set has over 7,000 icons in 1.5 MB, which a browser would load at launch and again for
 * each card. A build keeps those whose names appear in quotes in the source.
 */
export function usedIconsOnly(sourceFolder: string, scratchFolder: string): Plugin {
  const quoted = new Set(
    readdirSync(sourceFolder, { recursive: true, encoding: 'utf8' })
      .filter(file => /\.tsx?$/.test(file))
      .flatMap(
        file =>
          readFileSync(join(sourceFolder, file), 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ??
          [],
      ),
  );
  const everyGlyph = JSON.parse(readPackaged(GLYPH_MAP).toString()) as Record<string, number>;
  const glyphs = pickBy(everyGlyph, (_, name) => quoted.has(name)) as Record<string, number>;

  return {
    name: 'used-icons-only',
    apply: 'build',
    enforce: 'pre',
    load: id => (id.endsWith(GLYPH_MAP) ? JSON.stringify(glyphs) : null),
    async config() {
      const subset = join(scratchFolder, 'icons.ttf');
      const characters = String.fromCodePoint(...Object.values(glyphs));
      mkdirSync(scratchFolder, { recursive: true });
      writeFileSync(subset, await subsetFont(readPackaged(FONT), characters));
      return { resolve: { alias: [{ find: FONT, replacement: subset }] } };
    },
  };
}
