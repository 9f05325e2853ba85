import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export { AnimationPlayer } from './AnimationPlayer';
export { backupFiles } from './backupFiles';
export { cardSharer } from './cardSharer';
export { crashReporter } from './crashReporter';
export { device } from './device';
export { FloatingWindow } from './FloatingWindow';
export { alerts } from './alerts';
export { reminders } from './reminders';
export { photoFiles } from './photoFiles';
export { photoPicker } from './photoPicker';
export { health, sensor } from './steps';
export { startTimer } from './timer';

export const storage = createAsyncStorage('ambledoro');
