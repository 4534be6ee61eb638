import type { Task } from '../content/types';

/** The task with its pieces shuffled, never into an order that reads as solved. */
export function deal(task: Task, random = Math.random): Task {
  function shuffled<Item>(
    items: Item[],
    isSolved?: (order: Item[]) => boolean,
  ): Item[] {
    const order = items
      .map(item => ({ item, rank: random() }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);
    return isSolved?.(order) ? shuffled(items, isSolved) : order;
  }

  switch (task.type) {
    case 'buildWord': {
      const tiles = shuffled(task.payload.tiles, order => {
        const row = order.map(tile => tile.text).join();
        return task.solution.some(way =>
          `,${row},`.includes(`,${way.join()},`),
        );
      });
      return { ...task, payload: { ...task.payload, tiles } };
    }
    case 'sort':
      return {
        ...task,
        payload: { ...task.payload, words: shuffled(task.payload.words) },
      };
    case 'matchPairs': {
      const { left } = task.payload;
      const right = shuffled(task.payload.right, order =>
        order.every(
          (piece, row) => task.solution[left[row].text] === piece.text,
        ),
      );
      return { ...task, payload: { left, right } };
    }
    case 'chooseSpelling':
    case 'fillGap':
    case 'relatedWord':
      return {
        ...task,
        payload: { ...task.payload, options: shuffled(task.payload.options) },
      } as Task;
    default:
      return task;
  }
}
