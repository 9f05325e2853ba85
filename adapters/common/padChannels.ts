import type { PadProtocol } from '../../src/rules/pad/decode';

/** Where a protocol's bytes are, by 16-bit Bluetooth UUID. */
export interface PadChannel {
  protocol: PadProtocol;
  service: number;
  frames: number;
  /** Where the status request goes, for a pad that must be asked. */
  requests?: number;
}

/** A pad that has both is read by the first, which always counts steps. */
export const PAD_CHANNELS: PadChannel[] = [
  { protocol: 'kingsmith', service: 0xfe00, frames: 0xfe01, requests: 0xfe02 },
  { protocol: 'ftms', service: 0x1826, frames: 0x2acd },
];

/** The only bytes ever sent to a pad. Others on the same characteristic would move the belt. */
export const STATUS_REQUEST = Object.freeze([0xf7, 0xa2, 0x00, 0x00, 0xa2, 0xfd]);
