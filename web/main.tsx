import * as services from '#services';
import { noop } from 'es-toolkit';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { launch } from '../src/launch';
import { i18n } from '../src/locales/i18n';
import type { AppStore } from '../src/store/createAppStore';
import { askBeforeLosingChanges, askToKeepData } from './dataGuards';
import { runInOneTab } from './singleTab';

function start(): AppStore {
  const store = launch(services);
  askBeforeLosingChanges(store);
  askToKeepData(store);
  store.state.subscribe(
    ({ phase }) => phase === 'opening',
    () => import('./updates').then(({ offerUpdates }) => offerUpdates(store), noop),
  );
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App services={services} store={store} onReopen={() => location.reload()} />,
  );
  return store;
}

if (isSecureContext) void runInOneTab(start);
else document.getElementById('splash')?.append(i18n.t('problems.insecure'));
