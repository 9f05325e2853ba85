import type { ReminderSettings } from '../../services/ReminderScheduler';
import { type Reminder, upcomingReminders, weeklySlots } from './upcomingReminders';

export interface PlannedReminder extends Reminder {
  /** The "last" is a one-off after which the system had no room, and it tells the user so. */
  kind: 'weekly' | 'once' | 'last';
}

/** iOS keeps 64 pending notifications, and the timer's alerts must always find room. */
const IOS_ROOM = { usual: 55, inBlock: 48 };
/** Android allows an app 500 alarms. */
const ANDROID_ROOM = 450;

/** Each slot has one-offs until a weekly repeat can take over, or until the room runs out. */
function planWithin(
  room: number,
  settings: ReminderSettings,
  mayStartRepeat: (reminder: Reminder) => boolean,
): PlannedReminder[] {
  const unrepeated = weeklySlots(settings);
  const weekFits = unrepeated.size <= room;
  const plan: PlannedReminder[] = [];
  for (const reminder of upcomingReminders(settings, unrepeated)) {
    const repeats = weekFits && reminder.isSameEachWeek && mayStartRepeat(reminder);
    if (repeats) unrepeated.delete(reminder.slot);
    if (plan.length === room - 1 && unrepeated.size > 0) {
      return [...plan, { ...reminder, kind: 'last' }];
    }
    plan.push({ ...reminder, kind: repeats ? 'weekly' : 'once' });
  }
  return plan;
}

/** Repeats wherever it can, since after a reboot Android fires every missed one-off at once. */
export const androidReminderPlan = (settings: ReminderSettings): PlannedReminder[] =>
  planWithin(ANDROID_ROOM, settings, () => true);

/** When each slot next comes round, wanted or not. */
function nextTurns(settings: ReminderSettings): Set<number> {
  const [slots, turns] = [weeklySlots(settings), new Set<number>()];
  const unbroken = { ...settings, timeOff: [], quietUntil: null };
  for (const { at, slot } of upcomingReminders(unbroken, slots)) {
    turns.add(at);
    slots.delete(slot);
  }
  return turns;
}

/** An iOS repeat has a weekday and a time but no start date, so it cannot skip a week. */
export function iosReminderPlan(settings: ReminderSettings): PlannedReminder[] {
  const turns = nextTurns(settings);
  const room = settings.inBlock ? IOS_ROOM.inBlock : IOS_ROOM.usual;
  return planWithin(room, settings, ({ at }) => turns.has(at));
}
