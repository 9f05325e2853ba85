import * as services from '#services';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { launch } from '../src/launch';
import { i18n } from '../src/locales/i18n';
import { takeOverFromOtherTabs } from './singleTab';

async function main(): Promise<void> {
  const { lost } = await takeOverFromOtherTabs();
  const store = launch(services);
  void lost.then(store.actions.close);

  // Asked once there is something to lose, since Firefox answers it with a prompt.
  const stopWaiting = store.state.subscribe(({ phase }) => {
    if (phase !== 'ready') return;
    stopWaiting();
    void navigator.storage.persist();
  });

  createRoot(document.getElementById('root') as HTMLElement).render(
    <App services={services} store={store} onReopen={() => location.reload()} />,
  );
}

if (isSecureContext) void main();
else document.getElementById('splash')?.append(i18n.t('problems.insecure'));
