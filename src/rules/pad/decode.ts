/** Turns a pad's bytes into figures. docs/pad.md has both layouts. */
import { sum } from 'es-toolkit';

export type PadProtocol = 'kingsmith' | 'ftms';

/** A figure that the frame does not hold is absent. */
export interface PadFigures {
  kmh?: number;
  metres?: number;
  steps?: number;
  seconds?: number;
}

const bigEndian = (bytes: number[]): number => bytes.reduce((high, low) => high * 256 + low, 0);

const littleEndian = (bytes: number[]): number => bigEndian([...bytes].reverse());

/** Treadmill Data's fields, in the order of their flags. */
const FTMS_FIELDS: { size: number; read?(value: number): PadFigures }[] = [
  { size: 2, read: hundredths => ({ kmh: hundredths / 100 }) },
  { size: 2 }, // Average speed
  { size: 3, read: metres => ({ metres }) },
  { size: 4 }, // Incline and ramp
  { size: 4 }, // Elevation gains
  { size: 1 }, // Pace
  { size: 1 }, // Average pace
  { size: 5 }, // Energy
  { size: 1 }, // Heart rate
  { size: 1 }, // MET
  { size: 2, read: seconds => ({ seconds }) },
  { size: 2 }, // Remaining time
  { size: 4 }, // Force and power
  { size: 2, read: steps => ({ steps }) },
];

/** The one flag that works the other way round: the speed is there when it is clear. */
const MORE_DATA = 1;

function decodeFtms(bytes: number[]): PadFigures {
  const present = littleEndian(bytes.slice(0, 2)) ^ MORE_DATA;
  const figures: PadFigures = {};
  let offset = 2;
  for (const { size, read } of FTMS_FIELDS.filter((_, bit) => present & (1 << bit))) {
    if (offset + size > bytes.length) break;
    Object.assign(figures, read?.(littleEndian(bytes.slice(offset, offset + size))));
    offset += size;
  }
  return figures;
}

function decodeKingsmith(bytes: number[]): PadFigures {
  const field = (first: number, last = first): number => bigEndian(bytes.slice(first, last + 1));
  const isStatus = bytes.length === 20 && field(0, 1) === 0xf8a2 && field(19) === 0xfd;
  if (!isStatus || field(18) !== sum(bytes.slice(1, 18)) % 256) return {};
  return {
    kmh: field(3) / 10,
    seconds: field(5, 7),
    metres: field(8, 10) * 10,
    steps: field(11, 13),
  };
}

const DECODERS = { kingsmith: decodeKingsmith, ftms: decodeFtms };

/** Null for a message that is damaged, or holds no live figure. */
export function decodeFrame(protocol: PadProtocol, bytes: number[]): PadFigures | null {
  const figures = DECODERS[protocol](bytes);
  return Object.keys(figures).length > 0 ? figures : null;
}
