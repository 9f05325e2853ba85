import { memoize } from 'es-toolkit';
import { createAudioPlayer } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { END_SOUNDS, type EndSound } from '../../common/endSounds';
import { prepareAudio } from './prepareAudio';

const playerOf = memoize((sound: EndSound) => createAudioPlayer(END_SOUNDS[sound]));

async function play(sound: EndSound): Promise<void> {
  await prepareAudio();
  await playerOf(sound).seekTo(0);
  playerOf(sound).play();
}

/** Either may fail, as sound does during a call, and the other still tells the user. */
export async function chimeAndBuzz(sound: EndSound): Promise<void> {
  await Promise.allSettled([play(sound), notificationAsync(NotificationFeedbackType.Success)]);
}
