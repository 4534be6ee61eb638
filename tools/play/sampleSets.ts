import { setsOf } from '../../src/content/catalogue';
import type { TopicId } from '../../src/content/topics';
import type { Task, TaskType } from '../../src/content/types';

/** For each exercise type, a set whose first task has that type. */
export const sampleSets: Record<TaskType, [TopicId, number]> = {
  markKings: ['kings', 2],
  swingSyllables: ['syllables', 3],
  listenWrite: ['prefixes', 5],
  buildWord: ['compounds', 2],
  chooseSpelling: ['compounds', 4],
  fillGap: ['prefixes', 4],
  sort: ['stems', 1],
  capitalise: ['nouns', 4],
  matchPairs: ['suffixes', 1],
  relatedWord: ['deriveA', 1],
};

export function getFirstRound(topicId: TopicId, setNo: number): Task[] {
  return setsOf(topicId)[setNo - 1].rounds[0];
}
