import { evaluate } from '../../src/rules/evaluation';
import { anAttempt, resultsWith, someAttempts } from '../standIns/records';

const tried = (topicId, right, count) =>
  someAttempts('child', topicId, right, count);
const missed = (topicId, kind, given, expected) =>
  anAttempt('child', {
    topicId,
    firstTryCorrect: false,
    mistake: { kind, given, expected },
  });
const topicOf = (evaluation, topicId) =>
  evaluation.topics.find(topic => topic.topicId === topicId);

test.each([
  [5, 10, 50, true],
  [0, 7, 0, false],
  [4, 8, 50, true],
  [6, 10, 60, false],
  [119, 200, 60, true],
])(
  '%i of %i is %i %%, support: %s',
  (right, count, percent, supportSuggested) => {
    expect(
      topicOf(evaluate(tried('kings', right, count), []), 'kings'),
    ).toMatchObject({
      attempts: count,
      percent,
      supportSuggested,
    });
  },
);

test("a strategy pools its topics' attempts, and has no percentage without any", () => {
  const attempts = [
    ...tried('kings', 1, 1),
    ...tried('doubles', 0, 3),
    ...tried('nouns', 0, 2),
    ...tried('withdrawn', 5, 5),
  ];
  const evaluation = evaluate(attempts, []);
  expect(evaluation.attempts).toBe(6);
  expect(evaluation.strategies.map(row => row.percent)).toEqual([
    25,
    0,
    null,
    null,
    null,
  ]);
});

test('a topic gives its help uses, latest time and stars', () => {
  const attempts = [
    anAttempt('child', { helpUsed: true, answeredAt: '2026-05-01T10:00:00Z' }),
    anAttempt('child', { answeredAt: '2026-05-01T11:00:00+02:00' }),
  ];
  expect(
    topicOf(evaluate(attempts, resultsWith('compounds', [3, 3])), 'compounds'),
  ).toMatchObject({
    helpUses: 1,
    lastPractisedAt: Date.UTC(2026, 4, 1, 10),
    stars: 1,
  });
});

test('topics that need support come first, the weakest on top', () => {
  const attempts = [
    ...tried('kings', 8, 8),
    ...tried('verbs', 4, 8),
    ...tried('deriveA', 1, 8),
  ];
  const order = evaluate(attempts, []).topics.map(topic => topic.topicId);
  expect(order.slice(0, 4)).toEqual(['deriveA', 'verbs', 'kings', 'syllables']);
  expect(order).toHaveLength(25);
});

describe('mistakes', () => {
  const evaluation = evaluate(
    [
      missed('compounds', 'joint', 'Betuch', 'Betttuch'),
      missed('compounds', 'joint', 'Nachtisch', 'Nachttisch'),
      missed('compounds', 'joint', 'Ohring', 'Ohrring'),
      missed('compounds', 'joint', 'Fahrad', 'Fahrrad'),
      missed('compounds', 'joint', 'Fahrad', 'Fahrrad'),
      missed('prefixes', 'prefix', 'ferlaufen', 'verlaufen'),
      missed('prefixes', 'prefix', 'forlesen', 'vorlesen'),
      missed('compounds', 'capital', 'haustür', 'Haustür'),
      missed('endings', 'ending', 'spieln', 'spielen'),
      ...Array.from({ length: 9 }, () =>
        missed('nouns', 'capital', 'hund', 'Hund'),
      ),
    ],
    [],
  );

  test('are the three most frequent kinds of Wortbausteine alone', () => {
    expect(evaluation.mistakes.map(({ kind, count }) => [kind, count])).toEqual(
      [
        ['joint', 5],
        ['prefix', 2],
        ['ending', 1],
      ],
    );
  });

  test('come with three different examples, the newest first', () => {
    expect(evaluation.mistakes[0].examples.map(({ given }) => given)).toEqual([
      'Fahrad',
      'Ohring',
      'Nachtisch',
    ]);
  });

  test('are common in a topic only if they recur', () => {
    expect(
      ['prefixes', 'endings', 'nouns'].map(
        id => topicOf(evaluation, id).commonMistake?.kind,
      ),
    ).toEqual(['prefix', undefined, undefined]);
  });
});
