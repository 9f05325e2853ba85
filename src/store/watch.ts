import { isEqual } from 'es-toolkit';
import type { Core } from './Core';
import type { AppState } from './state';

/** Calls `react` whenever the selected part of the state takes a new value. */
export function watch<T>(
  core: Core,
  select: (state: AppState) => T,
  react: (value: T, previous: T) => unknown,
): void {
  let last = select(core.current);
  core.state.subscribe(() => {
    const [value, previous] = [select(core.current), last];
    if (isEqual(value, previous)) return;
    last = value;
    void react(value, previous);
  });
}
