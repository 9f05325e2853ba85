import { memoize } from 'es-toolkit';
import { exec } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { filesIn, serve } from './serveFolder';

const SITES = 'build/sites';
const SETTINGS = {
  release: {},
  'stand-ins': { AMBLEDORO_SERVICES: 'test/standIns/browserServices.ts' },
};
const SOURCES = ['src', 'adapters', 'assets', 'web', 'dev', 'patches', 'test/standIns'];

const stateOfSources = () =>
  SOURCES.flatMap(root => readdirSync(root, { recursive: true }).map(path => `${root}/${path}`))
    .concat('package.json', 'package-lock.json')
    .map(path => `${path} ${statSync(path).mtimeMs}`)
    .join('\n');

async function buildIfStale(site: keyof typeof SETTINGS) {
  const [stamp, sources] = [`${SITES}/${site}.sources`, stateOfSources()];
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;
  rmSync(stamp, { force: true });
  const { stderr } = await promisify(exec)(
    `vite build --config web/vite.config.mts --logLevel warn --outDir ../${SITES}/${site}`,
    { env: { ...process.env, ...SETTINGS[site] } },
  );
  process.stderr.write(stderr);
  writeFileSync(stamp, sources);
}

/**
 * Serves the release build, and a build with stand-ins, each from a subfolder. Few journeys need
 * the second, so it is built when it is first asked for.
 */
export default async function buildSites() {
  const filesWith = memoize(site => buildIfStale(site).then(() => filesIn(SITES)));
  await filesWith('release');
  const { url, close } = await serve(async (request, response) => {
    const answer = await filesWith(request.url.startsWith('/stand-ins/') ? 'stand-ins' : 'release');
    answer(request, response);
  });
  process.env.SITES_URL = url;
  return close;
}
