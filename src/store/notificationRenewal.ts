import type { AppState } from './state';

/** The data has not been read, so whatever an earlier launch scheduled has to stand. */
export const isUndecided = ({ phase }: AppState): boolean =>
  phase !== 'ready' && phase !== 'onboarding' && phase !== 'closed';

/**
 * A change in any of these calls for scheduling again. The system may have dropped or refused
 * what was set, and iOS keeps each time by the wall clock of the zone in which it was set.
 */
export const renewalCauses = (state: AppState): unknown[] => [
  state.phase,
  state.foregroundCount,
  state.notifications,
  state.region.zone,
];
