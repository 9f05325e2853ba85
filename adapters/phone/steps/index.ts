// For iOS. Android resolves index.android.ts, so neither bundle holds the other's health library.
export { healthKit as health } from './healthKit';
export { pedometer as sensor } from './pedometer';
