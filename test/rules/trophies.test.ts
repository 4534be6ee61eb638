import { strategies, topics, topicsOf } from '../../src/content/topics';
import { dueTrophyIds } from '../../src/rules/trophies';
import { aView, noProgress, resultsWith } from '../standIns/records';

const due = progress => dueTrophyIds({ ...noProgress, ...progress });
const played = (list, stars) =>
  list.flatMap(({ id }) => resultsWith(id, Array(5).fill(stars)));
const withOneStarLess = ([first, ...rest]) => [
  { ...first, bestStars: first.bestStars - 1 },
  ...rest,
];

test('nothing is due at the start', () => {
  expect(due({})).toEqual([]);
});

test.each(strategies)(
  'the master of $id needs two stars in each of its topics',
  ({ id }) => {
    const results = played(topicsOf(id), 2);
    expect(due({ results })).toEqual([`master-${id}`, 'diligent']);
    expect(due({ results: withOneStarLess(results) })).toEqual(['diligent']);
  },
);

test('diligence is ten different sets, with or without stars', () => {
  const results = played(topics.slice(0, 2), 0);
  expect(due({ results })).toEqual(['diligent']);
  expect(
    due({ results: results.slice(1).map(row => ({ ...row, plays: 9 })) }),
  ).toEqual([]);
});

test('all stars means three in every set', () => {
  const results = played(topics, 3);
  expect(due({ results })).toContain('allStars');
  expect(due({ results: withOneStarLess(results) })).not.toContain('allStars');
  expect(due({ results: results.slice(1) })).not.toContain('allStars');
});

test('the video fan has seen every video', () => {
  const views = topics.map(({ id }) => aView('child', id));
  expect(due({ views })).toEqual(['videoFan']);
  expect(
    due({ views: [...views.slice(1), aView('child', 'withdrawn')] }),
  ).toEqual([]);
});

test('sets that the catalogue lacks earn nothing', () => {
  expect(due({ results: played([{ id: 'old' }, { id: 'older' }], 3) })).toEqual(
    [],
  );
});

test('an awarded trophy is not due again', () => {
  expect(
    due({
      results: played(topics.slice(0, 2), 0),
      awards: [{ trophyId: 'diligent' }],
    }),
  ).toEqual([]);
});
