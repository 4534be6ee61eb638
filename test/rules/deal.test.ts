import { allTasks } from '../../src/content/catalogue';
import { rulesOf } from '../../src/rules/answers';
import { deal } from '../../src/rules/deal';

/** Park–Miller generator with a fixed seed. */
function createSeededRandom() {
  const modulus = 2 ** 31 - 1;
  let state = 20270108;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

function dealRepeatedly(type, dealCount) {
  const random = createSeededRandom();
  return allTasks()
    .filter(task => task.type === type)
    .flatMap(task =>
      Array.from({ length: dealCount }, () => deal(task, random)),
    );
}

test('tiles are never dealt in solution order', () => {
  const solvedDeals = dealRepeatedly('buildWord', 50).filter(task => {
    const firstTileIndexes = [...Array(task.payload.slots).keys()];
    return rulesOf(task).isRight(task, firstTileIndexes);
  });
  expect(solvedDeals).toEqual([]);
});

test('pairs are never dealt with all partners in the same row', () => {
  const solvedDeals = dealRepeatedly('matchPairs', 50).filter(
    ({ payload: { left, right }, solution }) =>
      left.every(({ text }, row) => solution[text] === right[row].text),
  );
  expect(solvedDeals).toEqual([]);
});

test.each(['chooseSpelling', 'fillGap', 'relatedWord'])(
  'the index of the correct option in %s is uniformly distributed',
  type => {
    const deals = dealRepeatedly(type, 200).filter(
      task => task.payload.options.length === 3,
    );
    for (const index of [0, 1, 2]) {
      const matchCount = deals.filter(
        ({ payload, solution }) => payload.options[index].text === solution[0],
      ).length;
      expect(matchCount / deals.length).toBeCloseTo(1 / 3, 1);
    }
  },
);
