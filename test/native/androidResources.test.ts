import { parse } from 'node:path';
import sharp from 'sharp';
import { privacy } from '../../src/locales/en/privacy';
import { darkTheme, lightTheme } from '../../src/theme';
import { attributes, elements, filesUnder, fromRoot, readText, readXml } from './support/files';

const MAIN = 'android/app/src/main';
const RES = `${MAIN}/res`;

/** As `type/name`. */
function resourcesIn(file: string): string[] {
  const [type] = file.slice(RES.length + 1).split(/[-/]/);
  if (type !== 'values') return [`${type}/${parse(file).name}`];
  return elements(readXml(file), '*').map(each => `${each.tagName}/${attributes(each).name}`);
}

test('every resource that the manifest, another resource or Kotlin names exists', () => {
  const defined = filesUnder(RES, /\.(xml|png)$/).flatMap(resourcesIn);
  // Names that start with abc_ are AppCompat's.
  const reference = /(?:@|\bR\.)(color|drawable|layout|mipmap|string|style)[/.](?!abc_)([\w.]+)/g;
  const named = filesUnder(MAIN, /\.(xml|kt)$/)
    .flatMap(file => [...readText(file).matchAll(reference)])
    .map(([, type, name]) => `${type}/${name}`);
  expect(named).toEqual(expect.arrayContaining(['mipmap/ic_launcher', 'layout/privacy']));
  expect(named.filter(name => !defined.includes(name))).toEqual([]);
});

test("the privacy screen has the words of the app's own page, in the same order", () => {
  const strings = elements(readXml(`${RES}/values/strings.xml`), 'string');
  const shown = elements(readXml(`${RES}/layout/privacy.xml`), 'TextView')
    .map(view => attributes(view)['android:text'])
    .map(name => strings.find(each => `@string/${attributes(each).name}` === name)?.textContent);
  expect(shown).toEqual([privacy.title, ...Object.values(privacy.sections).flatMap(Object.values)]);
});

test('the launcher icon is adaptive, and can be themed', () => {
  const icon = readXml(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`).documentElement;
  const layers = elements(icon, '*').map(layer => layer.tagName);
  expect(layers).toEqual(['background', 'foreground', 'monochrome']);
});

test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  'the %s notification icon is a cut-out, not a blank or a square',
  async density => {
    const icon = sharp(fromRoot(`${RES}/drawable-${density}/ic_notification.png`));
    const coverage = (await icon.stats()).channels[3]!.mean / 255;
    expect(coverage).toBeGreaterThan(0.2);
    expect(coverage).toBeLessThan(0.8);
  },
);

test.each([
  ['values', lightTheme],
  ['values-night', darkTheme],
])('the colours in %s are those of the theme', (folder, theme) => {
  const colors = elements(readXml(`${RES}/${folder}/colors.xml`), 'color');
  expect(Object.fromEntries(colors.map(each => [attributes(each).name, each.textContent]))).toEqual(
    {
      app_background: theme.background,
      app_text: theme.text,
      app_secondary: theme.secondary,
      app_accent: theme.accent,
    },
  );
});
