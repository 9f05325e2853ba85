import { darkTheme, lightTheme } from '../../src/theme';
import { appIcon, logo, SPLASH_LOGO_POINTS } from './logo';
import { render, write, writePng } from './output';

const CATALOG = 'ios/Ambledoro/Images.xcassets';

function writeContents(folder: string, contents: object): Promise<void> {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  return write(`${folder}/Contents.json`, `${json}\n`);
}

function catalogColor(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map(start => `0x${hex.slice(start, start + 2)}`);
  const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
  return { idiom: 'universal', color };
}

async function writeAppIcon(): Promise<void> {
  const folder = `${CATALOG}/AppIcon.appiconset`;
  const filename = 'icon.png';
  // The App Store refuses an icon that has an alpha channel.
  await writePng(`${folder}/${filename}`, render(appIcon(), 1024).removeAlpha());
  await writeContents(folder, {
    images: [{ filename, idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  });
}

async function writeSplash(): Promise<void> {
  const folder = `${CATALOG}/BootSplashLogo.imageset`;
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `logo@${scale}x.png`;
    await writePng(`${folder}/${filename}`, render(logo, SPLASH_LOGO_POINTS * scale));
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeContents(folder, { images });

  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  await writeContents(`${CATALOG}/BootSplashBackground.colorset`, {
    colors: [
      catalogColor(lightTheme.background),
      { appearances, ...catalogColor(darkTheme.background) },
    ],
  });
}

export async function writeIosIcons(): Promise<void> {
  await Promise.all([writeContents(CATALOG, {}), writeAppIcon(), writeSplash()]);
}
