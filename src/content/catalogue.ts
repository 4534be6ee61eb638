import { nameOf } from './speech';
import * as topicFiles from './tasks';
import { topics, type TopicId } from './topics';
import type { Draft, Task, TaskSet } from './types';

const builtSets = new Map<TopicId, TaskSet[]>();

/** A topic's five sets, built when first asked for. */
export function setsOf(topicId: TopicId): TaskSet[] {
  const sets = builtSets.get(topicId) ?? buildSets(topicId);
  builtSets.set(topicId, sets);
  return sets;
}

export function allTasks(): Task[] {
  return topics.flatMap(topic =>
    setsOf(topic.id).flatMap(set => set.rounds.flat()),
  );
}

function buildSets(topicId: TopicId): TaskSet[] {
  return topicFiles[topicId]().map(({ title, rounds }, setIndex) => ({
    setNo: setIndex + 1,
    title,
    rounds: rounds.map((drafts, roundIndex) =>
      drafts.map(draft => ({
        id: `${topicId}.${nameOf(identityOf(draft))}`,
        topicId,
        setNo: setIndex + 1,
        round: roundIndex + 1,
        ...draft,
      })),
    ),
  }));
}

// An id comes from what the task asks, so adding or moving a task changes no other.
function identityOf({ summary, type, payload }: Draft): string {
  return [summary, type, 'line' in payload ? payload.line : ''].join();
}
