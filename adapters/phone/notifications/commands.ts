import type { AlertCommand } from '../../../src/services/SessionAlerts';
import { buttonWithId } from './buttons';
import { countdown } from './countdown';
import { isEndAlert } from './endAlert';
import { EventType, notifee, type Event } from './notifee';
import { untilQueuesAreEmpty } from './queues';
import { dismissIfStale, isReminder } from './reminders';

function commandOf({ type, detail }: Event): AlertCommand | undefined {
  if (type === EventType.ACTION_PRESS) return buttonWithId(detail.pressAction?.id);
  const id = detail.notification?.id ?? '';
  const reachedUser = type === EventType.DELIVERED || type === EventType.PRESS;
  return reachedUser && (isEndAlert(id) || isReminder(id)) ? 'check' : undefined;
}

/** Call it once, outside any component: Android runs these handlers with no screen mounted. */
export function listenForCommands(onCommand: (command: AlertCommand) => Promise<void>): void {
  async function onEvent(event: Event): Promise<void> {
    const command = commandOf(event);
    if (!command) return;
    await Promise.all([onCommand(command), dismissIfStale(event.detail.notification)]);
    // The phone may go back to sleep as soon as this handler is done.
    await untilQueuesAreEmpty();
  }
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(event => void onEvent(event));
  countdown.register();
}
