import Bugsnag, { type Client, type Event } from '@bugsnag/react-native';
import { attempt } from 'es-toolkit';
import Config from 'react-native-config';
import type { CrashReporter } from '../../src/services/CrashReporter';
import { isAllowedBreadcrumb, keepOnlyAllowedFields } from './crashPrivacy';

/** When a callback throws, Bugsnag sends the report as it stands. Returning false drops it. */
function cleanOrDrop(event: Event): boolean {
  const [failure] = attempt(() => keepOnlyAllowedFields(event));
  return failure === null;
}

function startBugsnag(): Client | null {
  if (!Config.BUGSNAG_API_KEY) return null;
  return Bugsnag.start({ onError: cleanOrDrop, onBreadcrumb: isAllowedBreadcrumb, logger: null });
}

// Started on import, to catch errors in the modules that load after this one. If it cannot
// start, the app runs without it.
const [, client] = attempt(startBugsnag);

export const crashReporter: CrashReporter = {
  leaveBreadcrumb(breadcrumb) {
    attempt(() => client?.leaveBreadcrumb(breadcrumb));
  },

  report(error) {
    attempt(() =>
      client?.notify(error as Error, event => {
        event.severity = 'error';
      }),
    );
  },
};
