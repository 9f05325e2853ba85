/** Stands in for expo-audio. */
import type { AudioMode } from 'expo-audio';
import { resettable } from './resettable';

export const fakeAudio = resettable(() => ({
  plays: 0,
  mode: {} as Partial<AudioMode>,
  /** A call holds the audio session, so playing throws. */
  isInCall: false,
}));

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  fakeAudio.mode = mode;
}

/** A player that has finished stays at the end, and is silent until it is wound back. */
export function createAudioPlayer() {
  let isAtStart = true;
  return {
    async seekTo(seconds: number) {
      isAtStart = seconds === 0;
    },
    play() {
      if (fakeAudio.isInCall) throw new Error('Session activation failed');
      if (isAtStart) fakeAudio.plays += 1;
      isAtStart = false;
    },
  };
}
