import { topicsOf, type StrategyId } from '../../src/content/topics';
import type {
  Attempt,
  Play,
  Profile,
  SetResult,
  VideoView,
} from '../../src/rules/records';

const TIME = '2026-03-02T14:00:00.000Z';
let lastId = 0;

/** As long as a real id, so that stored sizes are real. */
const nextId = () =>
  `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`;

export const noProgress = { results: [], views: [], awards: [] };

export function aProfile(name: string, avatarId = 1): Profile {
  return { id: nextId(), name, avatarId, createdAt: TIME };
}

export function anAttempt(
  profileId: string,
  fields: Partial<Attempt> = {},
): Attempt {
  return {
    id: nextId(),
    profileId,
    taskId: 'compounds-1a2b3c4d',
    topicId: 'compounds',
    firstTryCorrect: true,
    finalCorrect: true,
    helpUsed: false,
    answeredAt: TIME,
    ...fields,
  };
}

/** `count` attempts, of which the first `right` were right at once. */
export function someAttempts(
  profileId: string,
  topicId: string,
  right: number,
  count: number,
): Attempt[] {
  return Array.from({ length: count }, (_, index) =>
    anAttempt(profileId, { topicId, firstTryCorrect: index < right }),
  );
}

export function aPlay(profileId: string, fields: Partial<Play> = {}): Play {
  return {
    playId: nextId(),
    profileId,
    topicId: 'compounds',
    setNo: 1,
    stars: 3,
    playedAt: TIME,
    ...fields,
  };
}

/** One play of every set of the strategy. */
export function playsOf(
  profileId: string,
  strategyId: StrategyId,
  stars: number,
): Play[] {
  return topicsOf(strategyId).flatMap(({ id: topicId }) =>
    [1, 2, 3, 4, 5].map(setNo => aPlay(profileId, { topicId, setNo, stars })),
  );
}

/** Results of a topic's first sets. */
export function resultsWith(topicId: string, stars: number[]): SetResult[] {
  return stars.map((bestStars, index) => ({
    profileId: 'child',
    topicId,
    setNo: index + 1,
    bestStars,
    plays: 1,
    lastPlayedAt: TIME,
  }));
}

export function aView(
  profileId: string,
  topicId = 'compounds',
  watchedAt = TIME,
): VideoView {
  return { profileId, topicId, watchedAt };
}
