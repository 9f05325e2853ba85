import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { oneAtATime } from '../../../src/async/oneAtATime';
import { SECOND_MS } from '../../../src/rules/time/calendar';
import type { SessionAlert, SessionAlerts } from '../../../src/services/SessionAlerts';
import { chimeAndBuzz } from './chime';
import { countdown } from './countdown';
import { cancelEndAlert, dismissEndAlert, postEndAlert, withdrawEndAlert } from './endAlert';
import { allowsExactAlarms, permissionState } from './permission';

/**
 * At zero the system's alert and the app's chime would race, and both would sound. So an open app
 * takes the alert over this long before, and hands it back if the user leaves.
 */
const TAKE_OVER_MS = 2 * SECOND_MS;

interface AwaitedEnd {
  alert: SessionAlert;
  at: number;
  isTakenOver: boolean;
}

const inOrder = oneAtATime();
let awaited: AwaitedEnd | null = null;
let stopWatching = noop;

/** "inactive" counts: the app still runs and sounds behind the iOS Control Centre. */
const isAppOpen = (): boolean => AppState.currentState !== 'background';

async function takeOver(end: AwaitedEnd): Promise<void> {
  if (end === awaited && isAppOpen()) end.isTakenOver ||= await withdrawEndAlert();
}

async function handBack(): Promise<void> {
  if (!awaited?.isTakenOver || isAppOpen()) return;
  awaited.isTakenOver = false;
  await postEndAlert(awaited.alert, awaited.at);
}

function awaitEnd(end: AwaitedEnd | null): void {
  stopWatching();
  stopWatching = noop;
  awaited = end;
  if (!end) return;

  const timer = setTimeout(
    () => void inOrder(() => takeOver(end)),
    end.at - TAKE_OVER_MS - Date.now(),
  );
  const appState = AppState.addEventListener('change', () => void inOrder(handBack));
  stopWatching = () => {
    clearTimeout(timer);
    appState.remove();
  };
}

async function disarm(): Promise<void> {
  awaitEnd(null);
  await cancelEndAlert();
}

async function arm(alert: SessionAlert): Promise<void> {
  if (alert.endsAt === null) return disarm();
  awaitEnd({ alert, at: alert.endsAt, isTakenOver: false });
  // An earlier session's alert, left in the tray, would silence this one on Android.
  await dismissEndAlert();
  await postEndAlert(alert, alert.endsAt);
}

async function tellOnce(): Promise<void> {
  const end = awaited;
  awaitEnd(null);
  if (isAppOpen()) {
    const isUntold =
      end?.isTakenOver || (await withdrawEndAlert()) || (await permissionState()) !== 'granted';
    if (isUntold) await chimeAndBuzz();
  } else if (end) {
    // An inexact alarm can be minutes late, so an app that is awake brings it forward.
    const isUntold =
      end.isTakenOver || (!(await allowsExactAlarms()) && (await withdrawEndAlert()));
    if (isUntold) await postEndAlert(end.alert, end.at);
  }
}

export const alerts: SessionAlerts = {
  soundIsBlocked: createStore(() => false),
  show: alert => inOrder(() => arm(alert).finally(() => countdown.show(alert))),
  clear: () => inOrder(() => disarm().finally(countdown.hide)),
  ring: () => inOrder(() => tellOnce().finally(countdown.hide)),
};
