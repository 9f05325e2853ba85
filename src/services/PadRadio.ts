import type { RememberedPad } from '../model/pad';
import type { PadProtocol } from '../rules/pad/decode';

export type PadProblem =
  /** This phone or browser has no Bluetooth that an app can use. */
  | 'unavailable'
  | 'off'
  | 'refused'
  | 'notFound'
  | 'unreachable'
  /** It connected, but speaks neither protocol. */
  | 'unsupported';

export interface FoundDevice extends RememberedPad {
  /** It advertises a pad's service. Not every pad does. */
  looksLikePad: boolean;
}

export interface PadSearch {
  remembered: RememberedPad | null;
  /** May name a device many times. */
  onFound(device: FoundDevice): void;
}

export interface PadListener {
  onBytes(protocol: PadProtocol, bytes: number[]): void;
  onLost(): void;
}

/** There is no way to send bytes of one's own, so nothing can command the belt. */
export interface PadLink {
  /** Null for a pad that sends its figures unasked. */
  requestStatus: (() => Promise<void>) | null;
}

/** Moves bytes from a walking pad. Aborting a signal ends the search or connection that got it. */
export interface PadRadio {
  /** Whether `connect` can find this pad with no search first. */
  knows(pad: RememberedPad): boolean;
  /** May prompt the user. Resolves to null if they have yet to pick among what was found. */
  search(search: PadSearch, signal: AbortSignal): Promise<RememberedPad | PadProblem | null>;
  /** Rejects, or never settles, if the pad is out of reach. */
  connect(id: string, listener: PadListener, signal: AbortSignal): Promise<PadLink | PadProblem>;
}
