import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Ending } from '../../../src/rules/session/stages';
import { SECOND_MS } from '../../../src/rules/time/calendar';
import type { SessionAlerts } from '../../../src/services/SessionAlerts';
import { soundOf } from '../../common/endSounds';
import { chimeAndBuzz } from './chime';
import { countdown } from './countdown';
import { cancelEndAlerts, dismissEndAlerts, postEndAlert, withdrawEndAlert } from './endAlert';
import { permissionState } from './permission';
import { alertQueue as inOrder } from './queues';

/**
 * At zero the system's alert and the app's chime would race, and both would sound. So an open app
 * takes the alert over this long before, and hands it back if the user leaves.
 */
const TAKE_OVER_MS = 2 * SECOND_MS;

let scheduled: Ending[] = [];
let takenOver: Ending | undefined;
let stopWatching = noop;

/** "inactive" counts: the app still runs and sounds behind the iOS Control Centre. */
const isAppOpen = (): boolean => AppState.currentState !== 'background';

const isScheduled = (ending: Ending): boolean => scheduled.some(({ at }) => at === ending.at);

async function takeOver(ending: Ending): Promise<void> {
  if (isAppOpen() && (await withdrawEndAlert(ending))) takenOver = ending;
}

async function handBack(): Promise<void> {
  const ending = takenOver;
  if (!ending || isAppOpen()) return;
  takenOver = undefined;
  await postEndAlert(ending);
}

function watchFor(ending: Ending): () => void {
  const timer = setTimeout(
    () => void inOrder(() => takeOver(ending)),
    ending.at - TAKE_OVER_MS - Date.now(),
  );
  const appState = AppState.addEventListener('change', () => void inOrder(handBack));
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

async function schedule(endings: Ending[]): Promise<void> {
  // One this close may have been taken over or have fired, and would then sound twice.
  const toPost = endings.filter(each => !isScheduled(each) || each.at - Date.now() > TAKE_OVER_MS);
  scheduled = endings;
  if (takenOver && !isScheduled(takenOver)) takenOver = undefined;
  stopWatching();
  stopWatching = endings[0] ? watchFor(endings[0]) : noop;

  await cancelEndAlerts({ except: endings });
  for (const ending of toPost) await postEndAlert(ending);
}

async function tellOnce(ending: Ending): Promise<void> {
  const isUntold = takenOver?.at === ending.at || (await withdrawEndAlert(ending));
  takenOver = undefined;
  if (!isAppOpen()) {
    // An alarm can be late or lost, so an app that is awake does not wait for it.
    if (isUntold) await postEndAlert(ending);
  } else if (isUntold || (await permissionState()) !== 'granted') {
    await chimeAndBuzz(soundOf(ending));
  }
  await dismissEndAlerts({ except: [ending] });
}

export const alerts: SessionAlerts = {
  schedule: endings => inOrder(() => schedule(endings)),
  ring: ending => inOrder(() => tellOnce(ending)),
  dismiss: () => inOrder(() => dismissEndAlerts({ except: [] })),
  show: status => inOrder(() => (status ? countdown.show(status) : countdown.hide())),
  showClock: noop,
  soundIsBlocked: createStore(() => false),
};
