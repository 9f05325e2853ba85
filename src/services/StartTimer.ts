/** Calls back once, on time for as long as the app runs at all. The result cancels it. */
export type StartTimer = (callback: () => void, delayMs: number) => () => void;
