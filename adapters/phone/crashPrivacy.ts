import type { Breadcrumb as BugsnagBreadcrumb, Event } from '@bugsnag/react-native';
import type { Breadcrumb } from '../../src/services/CrashReporter';

type ReportedError = Event['errors'][number];

/** Bugsnag's types leave out `toJSON`, the only way to list an event's metadata sections. */
type SerializableEvent = Event & { toJSON(): { metaData: object } };

const BREADCRUMBS: Record<Breadcrumb, true> = {
  'session started': true,
  'session paused': true,
  'session ended': true,
  'session discarded': true,
  'step source changed': true,
};

const ERROR_CLASSES = [
  'AggregateError',
  'Invariant Violation',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'ZodError',
];

/** Filled in by the native SDK. Other sections hold whatever value was thrown. */
const METADATA_SECTIONS = ['app', 'device'];

/** index.android.bundle, main.jsbundle, or index.bundle from Metro. */
const APP_BUNDLE = /\.(js)?bundle\b/;

export function isAllowedBreadcrumb({ message, metadata }: BugsnagBreadcrumb): boolean {
  return Object.hasOwn(BREADCRUMBS, message) && Object.keys(metadata).length === 0;
}

function withoutText({ errorClass, errorMessage, stacktrace, type }: ReportedError): ReportedError {
  return {
    type,
    errorClass: ERROR_CLASSES.includes(errorClass) ? errorClass : 'Error',
    errorMessage: 'Message withheld',
    // A stack opens with the message, and the parser takes lines of it for frames.
    stacktrace: stacktrace.filter(
      ({ file, lineNumber, columnNumber }) =>
        APP_BUNDLE.test(file) &&
        columnNumber !== undefined &&
        !errorMessage.includes(`:${lineNumber}:${columnNumber}`),
    ),
  };
}

/**
 * Any text may quote the name, the photo or a step count. So a report keeps only the kind of
 * error, its place in the code, and the native SDK's facts about the build and the phone.
 */
export function keepOnlyAllowedFields(event: Event): void {
  event.errors = event.errors.map(withoutText);
  event.breadcrumbs = event.breadcrumbs.filter(({ type }) => type === 'manual');
  event.context = undefined;
  event.setUser();
  event.clearFeatureFlags();
  for (const section of Object.keys((event as SerializableEvent).toJSON().metaData)) {
    if (!METADATA_SECTIONS.includes(section)) event.clearMetadata(section);
  }
}
