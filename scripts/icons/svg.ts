import { DRAWING_SIZE, type Drawing, type Gradient } from '../../src/art/drawing';

export const MIDDLE = DRAWING_SIZE / 2;

export function svgDocument(markup: string, pixels: number): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" ` +
    `viewBox="0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}">${markup}</svg>\n`
  );
}

/** Scales about the middle of the square. */
export function scaled(markup: string, factor: number): string {
  const shift = (MIDDLE * (1 - factor)).toFixed(3);
  return `<g transform="translate(${shift} ${shift}) scale(${factor})">${markup}</g>`;
}

export function square(fill: string, cornerRadius = 0): string {
  return `<rect width="${DRAWING_SIZE}" height="${DRAWING_SIZE}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function gradientMarkup(id: string, gradient: Gradient): string {
  const stops = gradient.stops.map(
    ({ offset, color, opacity = 1 }) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  const place =
    gradient.kind === 'radial'
      ? `cx="${gradient.center[0]}" cy="${gradient.center[1]}" r="${gradient.radius}"`
      : `x1="${gradient.from[0]}" y1="${gradient.from[1]}" x2="${gradient.to[0]}" y2="${gradient.to[1]}"`;
  const tag = `${gradient.kind}Gradient`;
  return `<${tag} id="${id}" gradientUnits="userSpaceOnUse" ${place}>${stops.join('')}</${tag}>`;
}

export function drawingMarkup(drawing: Drawing): string {
  return drawing
    .map(({ role, path, paint, opacity = 1, lineWidth }) => {
      const painted = (ink: string): string => {
        const look = lineWidth
          ? `fill="none" stroke="${ink}" stroke-width="${lineWidth}" stroke-linecap="round" stroke-linejoin="round"`
          : `fill="${ink}"`;
        return `<path d="${path}" ${look} opacity="${opacity}"/>`;
      };
      return paint.kind === 'solid'
        ? painted(paint.color)
        : gradientMarkup(role, paint) + painted(`url(#${role})`);
    })
    .join('');
}
