import { appIcon, walkingTomato } from './logo';
import { render, write, writePng } from './output';
import { scaled, svgDocument } from './svg';

const PUBLIC = 'web/public';
const CORNER_RADIUS = 22;

export async function writeWebIcons(): Promise<void> {
  await Promise.all([
    // At a tab's size the ring would leave no room for the tomato.
    write(`${PUBLIC}/favicon.svg`, svgDocument(scaled(walkingTomato, 1.12), 32)),
    writePng(`${PUBLIC}/icon-192.png`, render(appIcon(CORNER_RADIUS), 192)),
    writePng(`${PUBLIC}/icon-512.png`, render(appIcon(CORNER_RADIUS), 512)),
    writePng(`${PUBLIC}/icon-maskable-512.png`, render(appIcon(), 512)),
    writePng(`${PUBLIC}/apple-touch-icon.png`, render(appIcon(), 180)),
  ]);
}
