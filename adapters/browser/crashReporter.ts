import { noop } from 'es-toolkit';
import type { CrashReporter } from '../../src/services/CrashReporter';

/** The browser app makes no request to another host, so a crash goes only to the console. */
export const crashReporter: CrashReporter = {
  leaveBreadcrumb: noop,
  report: error => console.error(error),
};
