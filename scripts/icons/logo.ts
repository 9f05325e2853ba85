/** The logo: the tomato, with two footprints on it, inside the timer's ring. */
import { logoTomato, tomatoPaths } from '../../src/art/tomato';
import { artColors, darkTheme } from '../../src/theme';
import { drawingMarkup, gradientMarkup, MIDDLE, scaled, square } from './svg';

/** BootSplash.storyboard gives the same size. */
export const SPLASH_LOGO_POINTS = 160;

const RING_WIDTH = 8;
const RING_RADIUS = MIDDLE - RING_WIDTH / 2;

const FOOTPRINT =
  'M0 -15 C4.6 -15 7 -10.5 7 -5.5 C7 -2 5.8 0.6 5.2 3 L-5.2 3 C-5.8 0.6 -7 -2 -7 -5.5 ' +
  'C-7 -10.5 -4.6 -15 0 -15Z M-5 6.4 L5 6.4 L5 9.5 C5 16 -5 16 -5 9.5Z';

function footprints(color: string): string {
  return ['translate(39.5 70) rotate(-9)', 'translate(60.5 65) rotate(9)']
    .map(place => `<path d="${FOOTPRINT}" fill="${color}" transform="${place}"/>`)
    .join('');
}

/** Three quarters of a turn, clockwise from the top, over a faint track. */
function ring(paint: string): string {
  const stroke = `fill="none" stroke="${paint}" stroke-width="${RING_WIDTH}"`;
  const edge = MIDDLE - RING_RADIUS;
  const arc = `M${MIDDLE} ${edge} A${RING_RADIUS} ${RING_RADIUS} 0 1 1 ${edge} ${MIDDLE}`;
  return (
    `<circle cx="${MIDDLE}" cy="${MIDDLE}" r="${RING_RADIUS}" ${stroke} opacity="0.22"/>` +
    `<path d="${arc}" ${stroke} stroke-linecap="round"/>`
  );
}

/** Lifted a little, since the tomato's weight is below its middle. */
function insideRing(markup: string): string {
  return `<g transform="translate(0 -3.5)">${scaled(markup, 0.75)}</g>`;
}

export const walkingTomato = drawingMarkup(logoTomato) + footprints(artColors.shine);

export const logo =
  gradientMarkup('ring', {
    kind: 'linear',
    from: [80, 10],
    to: [10, 90],
    stops: [
      { offset: 0, color: darkTheme.accent },
      { offset: 1, color: darkTheme.accentDeep },
    ],
  }) +
  ring('url(#ring)') +
  insideRing(walkingTomato);

const crown = `${tomatoPaths.leaves} ${tomatoPaths.stem}`;

/** Android tints this by its alpha alone, so the details are cut out of it. */
export const tomatoSilhouette =
  `<mask id="silhouette"><path d="${tomatoPaths.body}" fill="white"/>` +
  `<path d="${crown}" stroke="black" stroke-width="7" stroke-linejoin="round"/>` +
  `<path d="${crown}" fill="white"/>${footprints('black')}</mask>` +
  `<g mask="url(#silhouette)">${square('white')}</g>`;

export const logoSilhouette = ring('white') + insideRing(tomatoSilhouette);

export function backdrop(cornerRadius = 0): string {
  const stops = [
    { offset: 0, color: darkTheme.track },
    { offset: 1, color: darkTheme.background },
  ];
  return (
    gradientMarkup('backdrop', { kind: 'radial', center: [35, 25], radius: 95, stops }) +
    square('url(#backdrop)', cornerRadius)
  );
}

/** The logo keeps inside the middle 80%, which any mask leaves whole. */
export function appIcon(cornerRadius = 0): string {
  return backdrop(cornerRadius) + scaled(logo, 0.78);
}
