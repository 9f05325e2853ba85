import { applySettings } from '../rules/settings/applySettings';
import type { Celebration } from '../storage/awardSchemas';
import type { Settings } from '../storage/settingsSchemas';
import type { Core } from './Core';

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
  countShare(): Promise<boolean>;
  dismissCelebration(celebration: Celebration): Promise<boolean>;
}

/** Deletes every photo but the profile's. One that survives a failure goes the next time. */
export const sweepPhotos = (core: Core): Promise<void> =>
  core.services.photoFiles.keepOnly(core.current.data.profile.avatarUri).catch(() => undefined);

export function profileActions(core: Core): ProfileActions {
  const { photoFiles, reminders } = core.services;

  async function askForNotifications(): Promise<void> {
    core.state.setState({ notifications: await reminders.requestPermission() });
  }

  return {
    updateSettings: change => core.change((data, now) => applySettings(data, change, now)),
    askForNotifications,

    async finishOnboarding() {
      if (core.current.phase !== 'onboarding') return;
      void askForNotifications();
      await core.inTurn(() => {
        core.state.setState({ phase: 'ready' });
        return core.save();
      });
    },

    async saveProfile({ displayName, photo }) {
      let { avatarUri } = core.current.data.profile;
      try {
        if (photo !== undefined) avatarUri = photo && (await photoFiles.save(photo));
      } catch {
        return false;
      }
      const isStored = await core.change(data => ({
        ...data,
        profile: { ...data.profile, displayName, avatarUri },
      }));
      // Until the new path is stored, the old file is the one that a restart would look for.
      if (isStored) await sweepPhotos(core);
      else void core.nextSave().then(() => sweepPhotos(core));
      return true;
    },

    countShare: () =>
      core.change(data => ({
        ...data,
        progress: { ...data.progress, shareCount: data.progress.shareCount + 1 },
      })),

    dismissCelebration: celebration =>
      core.change(data => {
        const celebrations = data.awards.celebrations.filter(each => each !== celebration);
        return { ...data, awards: { ...data.awards, celebrations } };
      }),
  };
}
