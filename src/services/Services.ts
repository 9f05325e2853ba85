import type { AnimationPlayer } from './AnimationPlayer';
import type { BackupFiles } from './BackupFiles';
import type { CardSharer } from './CardSharer';
import type { CrashReporter } from './CrashReporter';
import type { Device } from './Device';
import type { DraftStore } from './DraftStore';
import type { FloatingWindow } from './FloatingWindow';
import type { KeyValueStore } from './KeyValueStore';
import type { PadRadio } from './PadRadio';
import type { PhotoFiles, PhotoPicker } from './Photos';
import type { ReminderScheduler } from './ReminderScheduler';
import type { SessionAlerts } from './SessionAlerts';
import type { StartTimer } from './StartTimer';
import type { HealthStore, StepSource } from './StepSource';

/** All that the app needs from a platform. Each entry point supplies one set. */
export interface Services {
  storage: KeyValueStore;
  draftStore: DraftStore;
  device: Device;
  startTimer: StartTimer;
  sensor: StepSource;
  health: HealthStore;
  loadPadRadio(): Promise<PadRadio>;
  alerts: SessionAlerts;
  reminders: ReminderScheduler;
  cardSharer: CardSharer;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  backupFiles: BackupFiles;
  crashReporter: CrashReporter;
  AnimationPlayer: AnimationPlayer;
  /** Null where no window can stay above other apps. */
  FloatingWindow: FloatingWindow | null;
}
