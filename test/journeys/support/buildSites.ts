import { execSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { serveFolder } from './serveFolder';

const SITES = 'build/sites';

/** Serves a copy of the release build, and a build with stand-ins, each from a subfolder. */
export default async function buildSites() {
  const build = (flags, env = {}) =>
    execSync(`vite build --config web/vite.config.mts --logLevel warn ${flags}`, {
      stdio: 'inherit',
      env: { ...process.env, ...env },
    });
  rmSync(SITES, { recursive: true, force: true });
  build('');
  cpSync('dist', `${SITES}/release`, { recursive: true });
  build(`--outDir ../${SITES}/stand-ins`, {
    AMBLEDORO_SERVICES: 'test/standIns/browserServices.ts',
  });

  const { url, close } = await serveFolder(SITES);
  process.env.SITES_URL = url;
  return close;
}
