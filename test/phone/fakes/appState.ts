import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** Gives behaviour to the preset's `AppState`, which has none. */
export const fakeAppState = {
  reset() {
    listeners.clear();
    AppState.currentState = 'active';
    AppState.addEventListener = (event, listener) => {
      if (event === 'change') listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    };
  },
  set(state: AppStateStatus) {
    AppState.currentState = state;
    [...listeners].forEach(listener => listener(state));
  },
  isBackground: () => AppState.currentState === 'background',
};
