import type { GateState } from '../rules/gate';
import type {
  Attempt,
  Play,
  Profile,
  Progress,
  Settings,
  VideoView,
} from '../rules/records';

export type ProfileChange = Omit<Profile, 'createdAt'>;

export type PlayOutcome = { newTrophyIds: string[] };

/**
 * All that the app keeps on the device. Calls take effect in the order made
 * and reject with a `StoreError`. Any write can be retried: it counts once,
 * and does nothing if its child was deleted or reset in the meantime.
 */
export interface Store {
  listProfiles(): Promise<Profile[]>;
  addProfile(profile: Profile): Promise<void>;
  updateProfile(change: ProfileChange): Promise<void>;
  /** Takes the child's attempts, results, views and awards with it. */
  deleteProfile(profileId: string): Promise<void>;
  /** Erases all of the child's records but the profile. */
  resetProgress(profileId: string): Promise<void>;

  getProgress(profileId: string): Promise<Progress>;
  /** Oldest first. */
  listAttempts(profileId: string): Promise<Attempt[]>;
  saveAttempt(attempt: Attempt): Promise<void>;
  /** Saves the stars and the trophies they earn: both or neither. */
  saveSetResult(play: Play): Promise<PlayOutcome>;
  markVideoWatched(view: VideoView): Promise<void>;

  getSettings(): Promise<Settings>;
  setSettings(change: Partial<Settings>): Promise<void>;
  getGate(): Promise<GateState>;
  setGate(gate: GateState): Promise<void>;
}
