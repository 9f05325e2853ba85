/** A fixed list with no payload, so that a breadcrumb cannot carry anything personal. */
export type Breadcrumb =
  | 'session started'
  | 'session paused'
  | 'session ended'
  | 'session discarded'
  | 'step source changed';

/** Neither method throws or waits. */
export interface CrashReporter {
  leaveBreadcrumb(breadcrumb: Breadcrumb): void;
  /** For a screen's crash, which the error boundary catches before the global handler sees it. */
  report(error: unknown): void;
}
