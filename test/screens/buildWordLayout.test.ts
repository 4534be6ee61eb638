import { blockWidth } from '../../src/components';
import { allTasks } from '../../src/content/catalogue';
import { getBuildWordLayout } from '../../src/exercises/buildWordLayout';

const PHONE_FRAME = { width: 328, wordSize: 28, isShort: true };
const TABLET_FRAME = { width: 608, wordSize: 36, isShort: false };

const tasks = allTasks().filter(task => task.type === 'buildWord');

function getSolvedLayout({ payload: { tiles }, solution }, frame) {
  const answer = solution[0].map(text =>
    tiles.findIndex(tile => tile.text === text),
  );
  return getBuildWordLayout(tiles, answer, frame);
}

function getRects({ article, slots, trayCells }) {
  return [...(article ? [article.rect] : []), ...slots, ...trayCells];
}

function isOverlapping(first, second) {
  const TOLERANCE = 0.01;
  return (
    first.left + TOLERANCE < second.left + second.width &&
    second.left + TOLERANCE < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

test('a slot is as wide as its block without the capital', () => {
  const tiles = [
    { text: 'Tee', role: 'stem' },
    { text: 'Tasse', role: 'stem' },
  ];
  const { slots } = getBuildWordLayout(tiles, [0, 1], PHONE_FRAME);
  expect(slots[1].width).toBe(blockWidth({ text: 'tasse', role: 'stem' }, 28));
});

describe.each([
  ['a small phone', PHONE_FRAME],
  ['a tablet', TABLET_FRAME],
])('the layout of each solved buildWord task on %s', (_, frame) => {
  function findTaskIds(hasFault) {
    return tasks
      .filter(task => hasFault(getSolvedLayout(task, frame)))
      .map(task => task.id);
  }

  test('stays within the board', () => {
    const taskIds = findTaskIds(layout =>
      getRects(layout).some(
        ({ left, top, width, height }) =>
          left < 0 ||
          left + width > frame.width ||
          top + height > layout.boardHeight,
      ),
    );
    expect(taskIds).toEqual([]);
  });

  test('has no overlapping cells', () => {
    const taskIds = findTaskIds(layout =>
      getRects(layout).some((rect, index, rects) =>
        rects.slice(0, index).some(other => isOverlapping(rect, other)),
      ),
    );
    expect(taskIds).toEqual([]);
  });
});
