import { asyncNoop, noop } from 'es-toolkit';
import type { LiveCountdown } from './LiveCountdown';

/** An iOS notification cannot tick, and the pedometer counts with no service running. */
export const countdown: LiveCountdown = { register: noop, show: asyncNoop, hide: asyncNoop };
