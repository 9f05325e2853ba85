import type { PadRadio } from '../../src/services/PadRadio';
import { openDatabase } from './database';

export { AnimationPlayer } from './AnimationPlayer';
export { backupFiles } from './backupFiles';
export { cardSharer } from './cardSharer';
export { crashReporter } from './crashReporter';
export { device } from './device';
export { draftStore } from './draftStore';
export { FloatingWindow } from './FloatingWindow';
export { alerts } from './alerts';
export { reminders } from './reminders';
export { photoFiles } from './photoFiles';
export { photoPicker } from './photoPicker';
export { health, sensor } from './steps';
export { startTimer } from './timer';

export const loadPadRadio = async (): Promise<PadRadio> => (await import('./padRadio')).padRadio;
export const storage = openDatabase('ambledoro');
