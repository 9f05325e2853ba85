import { difference } from 'es-toolkit';
import { endAlertText } from '../../../src/format/notificationText';
import type { Ending } from '../../../src/rules/session/stages';
import { soundOf } from '../../common/endSounds';
import { androidButton } from './buttons';
import { AlarmType, AndroidCategory, notifee } from './notifee';
import { postAt, shownIds } from './posting';

interface Spared {
  except: Ending[];
}

const ID_PREFIX = 'session-end';

const idOf = ({ at }: Ending): string => `${ID_PREFIX}-${at}`;

export const isEndAlert = (id: string): boolean => id.startsWith(ID_PREFIX);

const alertsAmong = (ids: string[], { except }: Spared): string[] =>
  difference(ids.filter(isEndAlert), except.map(idOf));

export const postEndAlert = (ending: Ending): Promise<void> =>
  postAt(
    soundOf(ending),
    {
      id: idOf(ending),
      ...endAlertText(ending),
      ios: { interruptionLevel: 'timeSensitive', threadId: ID_PREFIX },
      android: {
        category: AndroidCategory.ALARM,
        onlyAlertOnce: true,
        actions: ending.next && !ending.nextStartsByItself ? [androidButton('nextRound')] : [],
      },
    },
    // Of all the kinds of alarm, battery savers disturb this one least.
    { at: ending.at, exactAlarm: AlarmType.SET_ALARM_CLOCK },
  );

/** Cancels an end's alert if it has yet to fire, and says whether that was so. */
export async function withdrawEndAlert(ending: Ending): Promise<boolean> {
  const id = idOf(ending);
  const [pending, shown] = await Promise.all([notifee.getTriggerNotificationIds(), shownIds()]);
  await notifee.cancelTriggerNotification(id);
  // Android still lists a trigger as pending for a moment after showing it.
  return pending.includes(id) && !shown.includes(id);
}

export const cancelEndAlerts = async (spared: Spared): Promise<void> =>
  notifee.cancelTriggerNotifications(
    alertsAmong(await notifee.getTriggerNotificationIds(), spared),
  );

export const dismissEndAlerts = async (spared: Spared): Promise<void> =>
  notifee.cancelDisplayedNotifications(alertsAmong(await shownIds(), spared));
