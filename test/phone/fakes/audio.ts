/** Stands in for expo-audio. */
import type { AudioMode } from 'expo-audio';
import { basename } from 'node:path';
import { Platform } from 'react-native';
import { resettable } from './resettable';

const isIos = Platform.OS === 'ios';

export const fakeAudio = resettable(() => ({
  plays: 0,
  lastFile: undefined as string | undefined,
  mode: { playsInSilentMode: !isIos } as Partial<AudioMode>,
  isRingerOff: false,
  /** On iOS a call holds the audio session, so playing throws. */
  isInCall: false,
  isSpeakerphoneOn: false,
}));

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  fakeAudio.mode = mode;
  if (!isIos) fakeAudio.isSpeakerphoneOn = !mode.shouldRouteThroughEarpiece;
}

/** A player that has finished stays at the end, and is silent until it is wound back. */
export function createAudioPlayer({ testUri }: { testUri: string }) {
  let isAtStart = true;
  return {
    async seekTo(seconds: number) {
      isAtStart = seconds === 0;
    },
    play() {
      if (isIos && fakeAudio.isInCall) throw new Error('Session activation failed');
      if (isAtStart && (fakeAudio.mode.playsInSilentMode || !fakeAudio.isRingerOff)) {
        fakeAudio.plays += 1;
        fakeAudio.lastFile = basename(testUri);
      }
      isAtStart = false;
    },
  };
}
