import { applySettings } from '../rules/settings/applySettings';
import type { Settings } from '../model/settings';
import type { StateKeeper } from './StateKeeper';

export interface ProfileEdit {
  displayName: string;
  /** A new photo as base64, null to remove the photo, or undefined to keep it. */
  photo?: string | null;
}

export interface ProfileActions {
  /** Stores the settings chosen so far, which until now were only in memory. */
  finishOnboarding(): Promise<void>;
  updateSettings(change: Partial<Settings>): Promise<boolean>;
  askForNotifications(): Promise<void>;
  /** Resolves to false when the photo's file could not be written, and then changes nothing. */
  saveProfile(edit: ProfileEdit): Promise<boolean>;
}

/** Deletes every photo but the profile's. One that survives a failure goes the next time. */
export const sweepPhotos = (keeper: StateKeeper): Promise<void> =>
  keeper.services.photoFiles.keepOnly(keeper.current.data.profile.avatarUri).catch(() => undefined);

export function profileActions(keeper: StateKeeper): ProfileActions {
  const { photoFiles, reminders } = keeper.services;

  async function askForNotifications(): Promise<void> {
    keeper.state.setState({ notifications: await reminders.requestPermission() });
  }

  return {
    updateSettings: change => keeper.change((data, now) => applySettings(data, change, now)),
    askForNotifications,

    async finishOnboarding() {
      if (keeper.current.phase !== 'onboarding') return;
      void askForNotifications();
      await keeper.inTurn(turn => {
        keeper.state.setState({ phase: 'ready' });
        return turn.save();
      });
    },

    async saveProfile({ displayName, photo }) {
      let { avatarUri } = keeper.current.data.profile;
      try {
        if (photo !== undefined) avatarUri = photo && (await photoFiles.save(photo));
      } catch {
        return false;
      }
      const isStored = await keeper.change(data => ({
        ...data,
        profile: { ...data.profile, displayName, avatarUri },
      }));
      // Until the new path is stored, the old file is the one that a restart would look for.
      if (isStored) await sweepPhotos(keeper);
      else void keeper.nextSave().then(() => sweepPhotos(keeper));
      return true;
    },
  };
}
