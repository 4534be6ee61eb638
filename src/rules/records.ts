import type { MistakeKind } from '../content/types';

export const MAX_MISTAKE_LENGTH = 60;

export type Profile = {
  id: string;
  name: string;
  avatarId: number;
  createdAt: string;
};

export type Attempt = {
  id: string;
  profileId: string;
  taskId: string;
  topicId: string;
  firstTryCorrect: boolean;
  finalCorrect: boolean;
  helpUsed: boolean;
  answeredAt: string;
  /** The first wrong answer. Texts are cut to `MAX_MISTAKE_LENGTH`. */
  mistake?: { given: string; expected: string; kind: MistakeKind };
};

/** One finished run through a set. */
export type Play = {
  playId: string;
  profileId: string;
  topicId: string;
  setNo: number;
  stars: number;
  playedAt: string;
};

export type SetResult = {
  profileId: string;
  topicId: string;
  setNo: number;
  bestStars: number;
  plays: number;
  lastPlayedAt: string;
};

export type VideoView = {
  profileId: string;
  topicId: string;
  watchedAt: string;
};

export type TrophyAward = {
  profileId: string;
  trophyId: string;
  awardedAt: string;
  /** The play whose result presents it; null until a set is finished. */
  playId: string | null;
};

export type Progress = {
  /** In the order last played. */
  results: SetResult[];
  views: VideoView[];
  awards: TrophyAward[];
};

export type Settings = { soundOn: boolean; voiceOn: boolean };

export const defaultSettings: Settings = { soundOn: true, voiceOn: true };
