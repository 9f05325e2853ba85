import { setAudioModeAsync } from 'expo-audio';

/** Like any timer that the user has set, it sounds with the ringer off. */
export const prepareAudio = (): Promise<void> =>
  setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
