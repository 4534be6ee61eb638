import {
  strategies,
  topics,
  topicsOf,
  type StrategyId,
  type TopicId,
} from '../content/topics';
import type { MistakeKind } from '../content/types';
import type { Attempt, SetResult } from './records';
import { topicStars } from './stars';

export const SUPPORT_MIN_ATTEMPTS = 8;
export const SUPPORT_BELOW_PERCENT = 60;
const KINDS_SHOWN = 3;
const EXAMPLES_SHOWN = 3;

/** The one strategy whose mistakes are broken down by kind. */
const DETAILED_STRATEGY: StrategyId = 'blocks';

type Accuracy = {
  attempts: number;
  firstTryCorrect: number;
  /** Null without attempts. */
  percent: number | null;
  supportSuggested: boolean;
};

export type MistakeSummary = {
  kind: MistakeKind;
  count: number;
  /** Different ones, the newest first. */
  examples: { given: string; expected: string }[];
};

export type StrategySummary = Accuracy & { strategyId: StrategyId };

export type TopicSummary = Accuracy & {
  topicId: TopicId;
  helpUses: number;
  /** Milliseconds since 1970; null without attempts. */
  lastPractisedAt: number | null;
  stars: number;
  commonMistake: MistakeSummary | null;
};

export type Evaluation = {
  attempts: number;
  strategies: StrategySummary[];
  /** Those that need support, weakest first; then the rest in path order. */
  topics: TopicSummary[];
  mistakes: MistakeSummary[];
};

function accuracyOf(attempts: Attempt[]): Accuracy {
  const count = attempts.length;
  const right = attempts.filter(attempt => attempt.firstTryCorrect).length;
  return {
    attempts: count,
    firstTryCorrect: right,
    percent: count === 0 ? null : Math.round((right * 100) / count),
    supportSuggested:
      count >= SUPPORT_MIN_ATTEMPTS &&
      right * 100 < SUPPORT_BELOW_PERCENT * count,
  };
}

/** The most frequent kind first; among equals, the one made last. */
function mistakesOf(attempts: Attempt[]): MistakeSummary[] {
  const byKind = new Map<MistakeKind, MistakeSummary>();
  const newestFirst = attempts.flatMap(row => row.mistake ?? []).reverse();
  for (const { kind, given, expected } of newestFirst) {
    const summary = byKind.get(kind) ?? { kind, count: 0, examples: [] };
    byKind.set(kind, summary);
    summary.count += 1;
    const { examples } = summary;
    if (
      examples.length < EXAMPLES_SHOWN &&
      !examples.some(seen => seen.given === given && seen.expected === expected)
    ) {
      examples.push({ given, expected });
    }
  }
  // Hermes does not promise a stable sort, so the place breaks ties.
  const kinds = [...byKind.keys()];
  return [...byKind.values()].sort(
    (a, b) =>
      b.count - a.count || kinds.indexOf(a.kind) - kinds.indexOf(b.kind),
  );
}

function lastTimeOf(attempts: Attempt[]): number | null {
  return attempts.reduce<number | null>((latest, { answeredAt }) => {
    const time = Date.parse(answeredAt);
    return Math.max(latest ?? time, time);
  }, null);
}

function supportFirst(summaries: TopicSummary[]): TopicSummary[] {
  const share = (topic: TopicSummary) => topic.firstTryCorrect / topic.attempts;
  return [
    ...summaries
      .filter(topic => topic.supportSuggested)
      .sort((a, b) => share(a) - share(b)),
    ...summaries.filter(topic => !topic.supportSuggested),
  ];
}

/** Sums up one child's attempts, which come oldest first. */
export function evaluate(
  attempts: Attempt[],
  results: SetResult[],
): Evaluation {
  const byTopic = new Map<string, Attempt[]>(topics.map(({ id }) => [id, []]));
  attempts.forEach(attempt => byTopic.get(attempt.topicId)?.push(attempt));

  const inStrategy = (strategyId: StrategyId) => {
    const ids = new Set<string>(topicsOf(strategyId).map(({ id }) => id));
    return attempts.filter(attempt => ids.has(attempt.topicId));
  };
  const summaries = topics.map(({ id, strategyId }): TopicSummary => {
    const rows = byTopic.get(id) ?? [];
    const mistakes = strategyId === DETAILED_STRATEGY ? mistakesOf(rows) : [];
    return {
      topicId: id,
      ...accuracyOf(rows),
      helpUses: rows.filter(attempt => attempt.helpUsed).length,
      lastPractisedAt: lastTimeOf(rows),
      stars: topicStars(results, id),
      commonMistake: mistakes.find(({ count }) => count > 1) ?? null,
    };
  });

  return {
    attempts: summaries.reduce((sum, topic) => sum + topic.attempts, 0),
    strategies: strategies.map(({ id }) => ({
      strategyId: id,
      ...accuracyOf(inStrategy(id)),
    })),
    topics: supportFirst(summaries),
    mistakes: mistakesOf(inStrategy(DETAILED_STRATEGY)).slice(0, KINDS_SHOWN),
  };
}
