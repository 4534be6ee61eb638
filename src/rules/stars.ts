import { SETS_PER_TOPIC, topics, type TopicId } from '../content/topics';
import type { SetResult } from './records';

export const MAX_STARS = 3;

/** The share of first tries, in tenths, that earns each further star. */
const TENTHS_FOR_STAR = [4, 7, 9];
const MASTERED_STARS = 2;

export function starsForSet(firstTryCount: number, taskCount: number): number {
  return TENTHS_FOR_STAR.filter(
    tenths => taskCount > 0 && firstTryCount * 10 >= tenths * taskCount,
  ).length;
}

export function resultOf(
  results: SetResult[],
  topicId: string,
  setNo: number,
): SetResult | undefined {
  return results.find(row => row.setNo === setNo && row.topicId === topicId);
}

/** One result for each of the topic's bundled sets that has been played. */
export function topicResults(
  results: SetResult[],
  topicId: string,
): SetResult[] {
  return Array.from({ length: SETS_PER_TOPIC }, (_, index) =>
    resultOf(results, topicId, index + 1),
  ).filter(result => result !== undefined);
}

export function topicStars(results: SetResult[], topicId: string): number {
  const total = topicResults(results, topicId).reduce(
    (sum, result) => sum + result.bestStars,
    0,
  );
  return Math.floor(total / SETS_PER_TOPIC);
}

export function isMastered(results: SetResult[], topicId: string): boolean {
  return topicStars(results, topicId) >= MASTERED_STARS;
}

export function suggestedTopicId(results: SetResult[]): TopicId | undefined {
  return topics.find(topic => !isMastered(results, topic.id))?.id;
}

/** Goes by the results' order, which a wrong clock cannot disturb. */
export function lastTopicId(results: SetResult[]): TopicId | undefined {
  const last = results.at(-1);
  return topics.find(topic => topic.id === last?.topicId)?.id;
}
