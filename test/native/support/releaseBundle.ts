import { mkdirSync, rmSync } from 'node:fs';
import { runExpo } from './expo';
import { filesUnder, fromRoot, readText, type Platform } from './files';

export interface Source {
  /** From the project's root. */
  path: string;
  code: string;
}

export interface ReleaseBundle {
  file: string;
  sources: Source[];
  assets: string[];
}

export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const folder = fromRoot(`build/bundles/${platform}`);
  const file = `${folder}/index.bundle`;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(`${folder}/assets`, { recursive: true });

  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': file,
    '--sourcemap-output': `${file}.map`,
    '--assets-dest': `${folder}/assets`,
  };
  runExpo('cli', ['export:embed', ...Object.entries(options).flat()]);

  const map: { sources: string[]; sourcesContent: string[] } = JSON.parse(readText(`${file}.map`));
  const sources = map.sources.map((path, index) => ({
    path: path.replaceAll('\\', '/').replace(/^\//, ''),
    code: map.sourcesContent[index] ?? '',
  }));
  return { file, sources, assets: filesUnder(`${folder}/assets`, /\.\w+$/) };
}
