import { topics } from '../../src/content/topics';
import { withPlay } from '../../src/rules/progress';
import {
  lastTopicId,
  starsForSet,
  suggestedTopicId,
  topicStars,
} from '../../src/rules/stars';
import { aPlay, noProgress, resultsWith } from '../standIns/records';

test.each([
  [8, [0, 0, 0, 0, 1, 1, 2, 2, 3]],
  [10, [0, 0, 0, 0, 1, 1, 1, 2, 2, 3, 3]],
  [0, [0]],
])('stars for each count of first tries among %i tasks', (taskCount, stars) => {
  expect(stars.map((_, right) => starsForSet(right, taskCount))).toEqual(stars);
});

test.each([
  [[], 0],
  [[3], 0],
  [[3, 2], 1],
  [[3, 3, 3], 1],
  [[2, 2, 2, 2, 2], 2],
  [[3, 3, 3, 3, 2], 2],
  [[3, 3, 3, 3, 3], 3],
  [[1, 1, 1, 1, 0, 3], 0],
])('sets with %j stars give their topic %i', (stars, expected) => {
  const results = [
    ...resultsWith('nouns', [3, 3]),
    ...resultsWith('kings', stars),
  ];
  expect(topicStars(results, 'kings')).toBe(expected);
});

test('the first topic under two stars is suggested, and none after the last', () => {
  const mastered = topics.map(({ id }) => resultsWith(id, [2, 2, 2, 2, 2]));
  expect(suggestedTopicId([])).toBe('kings');
  expect(suggestedTopicId([...mastered[0], ...mastered[2]])).toBe('syllables');
  expect(suggestedTopicId(mastered.flat())).toBeUndefined();
});

test('the last topic is the one played last, even if the clock went back', () => {
  const { results } = [
    aPlay('child', { topicId: 'verbs' }),
    aPlay('child', { topicId: 'kings' }),
    aPlay('child', { topicId: 'verbs', playedAt: '2001-01-01T00:00:00Z' }),
  ].reduce(withPlay, noProgress);
  expect(lastTopicId(results)).toBe('verbs');
  expect(lastTopicId([])).toBeUndefined();
  expect(lastTopicId(resultsWith('withdrawn', [3]))).toBeUndefined();
});
