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
import { guardRetries } from '../../src/store/guardRetries';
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
  private nextWriteFails = false;

  constructor() {
    Object.assign(this, guardRetries({ ...this }));
  }

  failNextWrite() {
    this.nextWriteFails = true;
  }

  listProfiles = async () => {
    return this.read([...this.children.values()].map(child => child.profile));
  };

  addProfile = async (profile: Profile) => {
    this.beginWrite();
    this.putProfile(profile);
  };

  updateProfile = async (change: ProfileChange) => {
    this.beginWrite();
    const child = this.children.get(change.id);
    if (child) {
      this.putProfile({ ...child.profile, ...change });
    }
  };

  deleteProfile = async (profileId: string) => {
    this.erase(profileId);
    this.children.delete(profileId);
  };

  resetProgress = async (profileId: string) => {
    this.erase(profileId);
  };

  getProgress = async (profileId: string) => {
    return this.read(this.recordsOf(profileId).progress);
  };

  listAttempts = async (profileId: string) => {
    return this.read([...this.recordsOf(profileId).attempts.values()]);
  };

  saveAttempt = async (attempt: Attempt) => {
    const child = this.childToWrite(attempt.profileId);
    child?.attempts.set(attempt.id, attemptSchema.parse(attempt));
  };

  saveSetResult = async (play: Play) => {
    const child = this.childToWrite(play.profileId);
    if (child && !child.playIds.has(play.playId)) {
      child.playIds.add(play.playId);
      child.progress = withPlay(child.progress, play);
    }
    return {
      newTrophyIds: child ? trophyIdsOfPlay(child.progress, play.playId) : [],
    };
  };

  markVideoWatched = async (view: VideoView) => {
    const child = this.childToWrite(view.profileId);
    if (child) {
      child.progress = withView(child.progress, view);
    }
  };

  getSettings = async () => {
    return this.read(this.settings);
  };

  setSettings = async (change: Partial<Settings>) => {
    this.beginWrite();
    this.settings = { ...this.settings, ...change };
  };

  getGate = async () => {
    return this.read(this.gate);
  };

  setGate = async (gate: GateState) => {
    this.beginWrite();
    this.gate = gate;
  };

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

  private childToWrite(profileId: string) {
    this.beginWrite();
    return this.children.get(profileId);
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
    Object.assign(this.recordsOf(profileId), noRecords());
  }
}
