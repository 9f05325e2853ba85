import { isEqual } from 'es-toolkit';
import type { StateKeeper } from './StateKeeper';
import type { AppState } from './state';

/** Calls `react` whenever the selected part of the state takes a new value. */
export function watch<T>(
  keeper: StateKeeper,
  select: (state: AppState) => T,
  react: (value: T, previous: T) => unknown,
): void {
  let last = select(keeper.current);
  keeper.state.subscribe(() => {
    const [value, previous] = [select(keeper.current), last];
    if (isEqual(value, previous)) return;
    last = value;
    void react(value, previous);
  });
}
