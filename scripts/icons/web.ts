import { appIcon, walkingTomato } from './logo';
import { render, write, writePng } from './output';
import { scaled, svgDocument } from './svg';

const PUBLIC = 'web/public';
const CORNER_RADIUS = 22;

export async function writeWebIcons(): Promise<void> {
  // At a tab's size the ring would leave no room for the tomato.
  const tomato = scaled(walkingTomato, 1.12);
  await Promise.all([
    write(`${PUBLIC}/splash.svg`, svgDocument(tomato, 32)),
    // Chrome would draw an SVG icon on the page's own thread, at each new history entry.
    writePng(`${PUBLIC}/favicon.png`, render(tomato, 64)),
    writePng(`${PUBLIC}/icon-192.png`, render(appIcon(CORNER_RADIUS), 192)),
    writePng(`${PUBLIC}/icon-512.png`, render(appIcon(CORNER_RADIUS), 512)),
    writePng(`${PUBLIC}/icon-maskable-512.png`, render(appIcon(), 512)),
    writePng(`${PUBLIC}/apple-touch-icon.png`, render(appIcon(), 180)),
  ]);
}
