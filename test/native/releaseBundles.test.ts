import { spawnSync } from 'node:child_process';
import { extname } from 'node:path';
import { name as appName } from '../../app.json';
import { filesUnder } from './support/files';
import { findHermesc, hermesGaps } from './support/hermes';
import { buildReleaseBundle, type ReleaseBundle, type Source } from './support/releaseBundle';

const BUILD_TIMEOUT_MS = 600_000;
const HEALTHKIT = /react-native-healthkit|react-native-nitro-modules/;
const HEALTH_CONNECT = /react-native-health-connect/;

const hermesc = findHermesc();
const testWithHermesc = hermesc ? test : test.skip;

describe.each([
  { platform: 'android', ownHealth: HEALTH_CONNECT, otherHealth: HEALTHKIT },
  { platform: 'ios', ownHealth: HEALTHKIT, otherHealth: HEALTH_CONNECT },
] as const)('the $platform release bundle', ({ platform, ownHealth, otherHealth }) => {
  let bundle: ReleaseBundle;
  const sources = (pattern: RegExp): Source[] =>
    bundle.sources.filter(({ path }) => pattern.test(path));
  const paths = (pattern: RegExp): string[] => sources(pattern).map(({ path }) => path);

  beforeAll(() => {
    bundle = buildReleaseBundle(platform);
  }, BUILD_TIMEOUT_MS);

  testWithHermesc(
    'compiles to Hermes bytecode',
    () => {
      const args = ['-emit-binary', '-O0', '-w', '-out', `${bundle.file}.hbc`, bundle.file];
      const { status, stderr } = spawnSync(hermesc!, args, { encoding: 'utf8' });
      expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
    },
    BUILD_TIMEOUT_MS,
  );

  test('holds the app, and nothing from tests, tooling or the browser', () => {
    expect(paths(/^src\//)).toContain('src/App.tsx');
    expect(paths(/^(test|dev|bench|scripts|web|adapters\/browser)\/|\.test\.tsx?$/)).toEqual([]);
    expect(
      paths(/node_modules\/(react-dom|react-native-web|react-easy-crop|html2canvas|@rive-app)/),
    ).toEqual([]);
  });

  test("holds this phone's health library, and not the other's", () => {
    expect(paths(ownHealth)).not.toEqual([]);
    expect(paths(otherHealth)).toEqual([]);
  });

  test('ships every animation and sound, and leaves the fonts to the native project', () => {
    const shipped = bundle.assets.map(extname).filter(type => /riv|wav|ttf/.test(type));
    expect(shipped.sort()).toEqual(
      filesUnder('assets', /\.(riv|wav)$/)
        .map(extname)
        .sort(),
    );
  });

  test('registers the root that the native project mounts', () => {
    expect(sources(/^index\.js$/)[0]?.code).toContain(`registerComponent('${appName}'`);
  });

  test('supplies Intl.PluralRules', () => {
    expect(paths(/intl-pluralrules\/polyfill/)).toHaveLength(1);
  });

  // Luxon and i18next hold code for what Hermes lacks, so there the check is on what we call.
  test.each([
    ['our code', /^(index\.js|(src|adapters)\/.*\.tsx?)$/],
    ['zod', /^node_modules\/zod\/.*js$/],
    ['es-toolkit', /^node_modules\/es-toolkit\/.*js$/],
  ])('%s uses nothing that Hermes lacks', (_name, pattern) => {
    expect(paths(pattern)).not.toEqual([]);
    expect(sources(pattern).flatMap(hermesGaps)).toEqual([]);
  });
});
