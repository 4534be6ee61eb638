import { clearGate, type GateState } from '../../src/rules/gate';
import { profileRefusal } from '../../src/rules/profiles';
import { withPlay, withView } from '../../src/rules/progress';
import {
  defaultSettings,
  type Attempt,
  type Play,
  type Profile,
  type Progress,
  type Settings,
  type VideoView,
} from '../../src/rules/records';
import { trophyIdsOfPlay } from '../../src/rules/trophies';
import { ReadFailed, StoreError, WriteFailed } from '../../src/store/errors';
import { createRetryGuard } from '../../src/store/retryGuard';
import { attemptSchema, profileSchema } from '../../src/store/schemas';
import type { ProfileChange, Store } from '../../src/store/Store';

const noRecords = () => ({
  attempts: new Map<string, Attempt>(),
  playIds: new Set<string>(),
  progress: { results: [], views: [], awards: [] } as Progress,
});

type Child = ReturnType<typeof noRecords> & { profile: Profile };

export class MemoryStore implements Store {
  /** While true, every read rejects. */
  failReads = false;

  private children = new Map<string, Child>();
  private settings = defaultSettings;
  private gate = clearGate;
  private retries = createRetryGuard();
  private nextWriteFails = false;

  failNextWrite() {
    this.nextWriteFails = true;
  }

  async listProfiles() {
    return this.read([...this.children.values()].map(child => child.profile));
  }

  async addProfile(profile: Profile) {
    const wanted = this.retries.admits(profile.id, 'profile');
    this.beginWrite();
    if (wanted) {
      this.putProfile(profile);
    }
  }

  async updateProfile(change: ProfileChange) {
    this.beginWrite();
    const child = this.children.get(change.id);
    if (child) {
      this.putProfile({ ...child.profile, ...change });
    }
  }

  async deleteProfile(profileId: string) {
    this.erase(profileId);
    this.children.delete(profileId);
  }

  async resetProgress(profileId: string) {
    this.erase(profileId);
  }

  async getProgress(profileId: string) {
    return this.read(this.recordsOf(profileId).progress);
  }

  async listAttempts(profileId: string) {
    return this.read([...this.recordsOf(profileId).attempts.values()]);
  }

  async saveAttempt(attempt: Attempt) {
    const child = this.childToWrite(attempt.profileId, attempt.id);
    child?.attempts.set(attempt.id, attemptSchema.parse(attempt));
  }

  async saveSetResult(play: Play) {
    const child = this.childToWrite(play.profileId, play.playId);
    if (child && !child.playIds.has(play.playId)) {
      child.playIds.add(play.playId);
      child.progress = withPlay(child.progress, play);
    }
    return {
      newTrophyIds: child ? trophyIdsOfPlay(child.progress, play.playId) : [],
    };
  }

  async markVideoWatched(view: VideoView) {
    const child = this.childToWrite(view.profileId, JSON.stringify(view));
    if (child) {
      child.progress = withView(child.progress, view);
    }
  }

  async getSettings() {
    return this.read(this.settings);
  }

  async setSettings(change: Partial<Settings>) {
    this.beginWrite();
    this.settings = { ...this.settings, ...change };
  }

  async getGate() {
    return this.read(this.gate);
  }

  async setGate(gate: GateState) {
    this.beginWrite();
    this.gate = gate;
  }

  private read<Data>(data: Data): Data {
    if (this.failReads) {
      throw new ReadFailed();
    }
    return data;
  }

  private beginWrite() {
    if (this.nextWriteFails) {
      this.nextWriteFails = false;
      throw new WriteFailed();
    }
  }

  private recordsOf(profileId: string) {
    return this.children.get(profileId) ?? noRecords();
  }

  private childToWrite(profileId: string, writeId: string) {
    const wanted = this.retries.admits(profileId, writeId);
    this.beginWrite();
    return wanted ? this.children.get(profileId) : undefined;
  }

  private putProfile(draft: Profile) {
    const profiles = [...this.children.values()].map(child => child.profile);
    const refusal = profileRefusal(draft, profiles);
    if (refusal) {
      throw new StoreError(refusal);
    }
    const profile = profileSchema.parse(draft);
    this.children.set(draft.id, { ...this.recordsOf(draft.id), profile });
  }

  private erase(profileId: string) {
    this.beginWrite();
    this.retries.noteReset(profileId);
    Object.assign(this.recordsOf(profileId), noRecords());
  }
}
