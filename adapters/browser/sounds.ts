import { mapValues, once } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { launchIsOver } from '../../src/async/launchIsOver';
import { END_SOUNDS, type EndSound } from '../common/endSounds';
import { atNextTap } from './nextTap';

export const soundIsBlocked = createStore(() => false);

const players = once(() => mapValues(END_SOUNDS, url => new Audio(url)));
const unlocked = new Set<HTMLAudioElement>();

// Or the first Start would wait for the players to be made.
void launchIsOver.then(players);

async function play(player: HTMLAudioElement): Promise<void> {
  const isRefused = await player.play().then(
    () => false,
    (error: DOMException) => error.name === 'NotAllowedError',
  );
  soundIsBlocked.setState(isRefused);
  if (!isRefused) return void unlocked.add(player);
  unlocked.clear();
  atNextTap(unlockSounds);
}

/**
 * Starts each player and stops it before it sounds. Safari lets a player ring later only if a tap
 * has started it once, and a refusal shows that the end would be silent. It also loads the files,
 * which a hidden tab would put off.
 */
export function unlockSounds(): void {
  for (const player of Object.values(players())) {
    if (unlocked.has(player) || !player.paused) continue;
    void play(player);
    player.pause();
  }
}

export const playSound = (sound: EndSound): void => void play(players()[sound]);
