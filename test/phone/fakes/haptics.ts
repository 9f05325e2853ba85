/** Stands in for expo-haptics. */
import { resettable } from './resettable';

export const fakeHaptics = resettable(() => ({ felt: [] as string[] }));

export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };

export async function notificationAsync(type = NotificationFeedbackType.Success) {
  fakeHaptics.felt.push(type);
}
