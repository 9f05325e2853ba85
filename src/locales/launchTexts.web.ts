// A browser starts with the texts of the Timer and its alerts. `deferred` brings the others.
export * from './en/common';
export * from './en/journey';
export * from './en/level';
export * from './en/notifications';
export * from './en/problems';
export * from './en/session';
export * from './en/streak';
export * from './en/summary';
export * from './en/timer';
