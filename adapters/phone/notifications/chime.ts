import { once } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import chimeFile from '../../../assets/sounds/chime.wav';

const player = once(() => createAudioPlayer(chimeFile));

async function playChime(): Promise<void> {
  // Like any timer that the user has set, it sounds with the ringer off.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  await player().seekTo(0);
  player().play();
}

/** Either may fail, as sound does during a call, and the other still tells the user. */
export async function chimeAndBuzz(): Promise<void> {
  await Promise.allSettled([playChime(), notificationAsync(NotificationFeedbackType.Success)]);
}
