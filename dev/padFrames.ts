/** Writes the frames that pads send. */
import { range, sum } from 'es-toolkit';

export interface PadDisplay {
  kmh: number;
  metres: number;
  /** Not every FTMS machine has them. */
  steps?: number;
}

const littleEndian = (value: number, size: number): number[] =>
  range(size).map(index => (value >> (8 * index)) & 0xff);

const bigEndian = (value: number, size: number): number[] => littleEndian(value, size).reverse();

export function kingsmithFrame({ kmh, metres, steps = 0 }: PadDisplay): number[] {
  const counters = [0, metres / 10, steps].flatMap(value => bigEndian(value, 3));
  const body = [0xa2, 1, Math.round(kmh * 10), 1, ...counters, 0, 0, 0, 0];
  return [0xf8, ...body, sum(body) % 256, 0xfd];
}

export function ftmsFrame({ kmh, metres, steps }: PadDisplay): number[] {
  const fields = [...littleEndian(Math.round(kmh * 100), 2), ...littleEndian(metres, 3)];
  return steps === undefined
    ? [0x04, 0x00, ...fields]
    : [0x04, 0x20, ...fields, ...littleEndian(steps, 3)];
}
