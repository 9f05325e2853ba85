import { darkTheme, lightTheme, type Theme } from '../../src/theme';
import { backdrop, logo, logoSilhouette, SPLASH_LOGO_POINTS, tomatoSilhouette } from './logo';
import { render, write, writePng } from './output';
import { scaled } from './svg';

const RES = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** A launcher shows the middle 72 dp of a 108 dp layer, in a shape of its own. */
const LAYER_DP = 108;
const LAUNCHER_SCALE = 56 / LAYER_DP;
const SPLASH_DP = 288;

const images = [
  ['mipmap', 'ic_launcher_background', LAYER_DP, backdrop()],
  ['mipmap', 'ic_launcher_foreground', LAYER_DP, scaled(logo, LAUNCHER_SCALE)],
  ['mipmap', 'ic_launcher_monochrome', LAYER_DP, scaled(logoSilhouette, LAUNCHER_SCALE)],
  ['drawable', 'ic_notification', 24, scaled(tomatoSilhouette, 1.05)],
  ['drawable', 'bootsplash_logo', SPLASH_DP, scaled(logo, SPLASH_LOGO_POINTS / SPLASH_DP)],
] as const;

function colorResources(theme: Theme): string {
  const colors = (['background', 'text', 'secondary', 'accent'] as const).map(
    name => `    <color name="app_${name}">${theme[name]}</color>\n`,
  );
  return (
    '<?xml version="1.0" encoding="utf-8"?>\n' +
    '<!-- Written by scripts/icons from src/theme.ts. -->\n' +
    `<resources>\n${colors.join('')}</resources>\n`
  );
}

export async function writeAndroidIcons(): Promise<void> {
  for (const [folder, name, dp, markup] of images) {
    for (const [density, scale] of Object.entries(DENSITIES)) {
      await writePng(`${RES}/${folder}-${density}/${name}.png`, render(markup, dp * scale));
    }
  }
  await write(`${RES}/values/colors.xml`, colorResources(lightTheme));
  await write(`${RES}/values-night/colors.xml`, colorResources(darkTheme));
}
