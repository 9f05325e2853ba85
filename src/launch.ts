import { AppState } from 'react-native';
import type { Services } from './services/Services';
import { type AppStore, createAppStore } from './store/createAppStore';

/** Starts the store outside React, so that a notification's buttons work with no screen mounted. */
export function launch(services: Services): AppStore {
  const store = createAppStore(services, AppState.currentState !== 'background');
  AppState.addEventListener('change', status => {
    if (status === 'active') void store.actions.enterForeground();
    if (status === 'background') void store.actions.leaveForeground();
  });
  return store;
}
