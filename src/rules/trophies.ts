import { topics, topicsOf } from '../content/topics';
import { trophies, type TrophyCondition } from '../content/trophies';
import type { Progress } from './records';
import { isMastered, MAX_STARS, topicResults, topicStars } from './stars';

function isMet(
  condition: TrophyCondition,
  { results, views }: Progress,
): boolean {
  switch (condition.kind) {
    case 'strategyMastered':
      return topicsOf(condition.strategyId).every(({ id }) =>
        isMastered(results, id),
      );
    case 'setsFinished':
      return (
        topics.flatMap(({ id }) => topicResults(results, id)).length >=
        condition.count
      );
    case 'allVideos':
      return topics.every(({ id }) => views.some(view => view.topicId === id));
    case 'allStars':
      return topics.every(({ id }) => topicStars(results, id) === MAX_STARS);
  }
}

/** The trophies that are earned but not yet awarded. */
export function dueTrophyIds(progress: Progress): string[] {
  return trophies
    .filter(({ id }) => !progress.awards.some(award => award.trophyId === id))
    .filter(({ condition }) => isMet(condition, progress))
    .map(({ id }) => id);
}

export function trophyIdsOfPlay(progress: Progress, playId: string): string[] {
  return progress.awards
    .filter(award => award.playId === playId)
    .map(award => award.trophyId);
}
