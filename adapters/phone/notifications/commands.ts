import type { AlertCommand } from '../../../src/services/SessionAlerts';
import { countdown } from './countdown';
import { BUTTON_COMMANDS } from './countdownNotification';
import { END_ALERT_ID } from './endAlert';
import { EventType, notifee, type Event } from './notifee';

function commandOf({ type, detail }: Event): AlertCommand | undefined {
  if (type === EventType.ACTION_PRESS) {
    return BUTTON_COMMANDS.find(command => command === detail.pressAction?.id);
  }
  const reachedUser = type === EventType.DELIVERED || type === EventType.PRESS;
  return reachedUser && detail.notification?.id === END_ALERT_ID ? 'check' : undefined;
}

/** Call it once, outside any component: Android runs these handlers with no screen mounted. */
export function listenForCommands(onCommand: (command: AlertCommand) => Promise<void>): void {
  async function onEvent(event: Event): Promise<void> {
    const command = commandOf(event);
    if (command) await onCommand(command);
  }
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(event => void onEvent(event));
  countdown.register();
}
