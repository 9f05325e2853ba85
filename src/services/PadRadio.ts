export type PadProblem =
  /** This phone or browser has no Bluetooth that an app can use. */
  | 'unavailable'
  | 'off'
  | 'refused'
  | 'notFound'
  | 'unreachable'
  /** It connected, but speaks neither protocol. */
  | 'unsupported';
