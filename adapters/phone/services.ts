import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { PadRadio } from '../../src/services/PadRadio';

export { plainTimer as startTimer } from '../common/plainTimer';
export { AnimationPlayer } from './AnimationPlayer';
export { backupFiles } from './backupFiles';
export { cardSharer } from './cardSharer';
export { crashReporter } from './crashReporter';
export { device } from './device';
export { draftStore } from './draftStore';
export { alerts, reminders } from './notifications';
export { photoFiles } from './photoFiles';
export { photoPicker } from './photoPicker';
export { health, sensor } from './steps';

export const FloatingWindow = null;
export const loadPadRadio = async (): Promise<PadRadio> =>
  (await import('./pad/padRadio')).padRadio;
export const storage = createAsyncStorage('ambledoro');
