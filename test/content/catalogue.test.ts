import { allTasks } from '../../src/content/catalogue';
import { piecesOf } from '../../src/content/speech';
import { strategies, topicById, topicsOf } from '../../src/content/topics';

const repeated = list =>
  list.filter((item, index) => list.indexOf(item) !== index);

test('five strategies hold 25 topics and 1,200 tasks', () => {
  expect(strategies.map(({ id }) => topicsOf(id).length)).toEqual([
    7, 6, 5, 5, 2,
  ]);
  expect(allTasks()).toHaveLength(1200);
});

test('ids are unique', () => {
  expect(repeated(allTasks().map(task => task.id))).toEqual([]);
});

test('no task occurs twice, in any topic or order', () => {
  const questions = allTasks().map(task =>
    [
      task.type,
      task.payload.into,
      task.payload.line,
      task.clue,
      piecesOf(task).length
        ? piecesOf(task)
            .map(piece => piece.text)
            .sort()
        : task.summary,
    ].join(' '),
  );
  expect(repeated(questions)).toEqual([]);
});

test('all ten types occur, and all but the kings in Wortbausteine', () => {
  const typesOf = tasks => new Set(tasks.map(task => task.type));
  const inBlocks = typesOf(
    allTasks().filter(task => topicById[task.topicId].strategyId === 'blocks'),
  );
  expect(typesOf(allTasks()).size).toBe(10);
  expect(inBlocks.size).toBe(9);
  expect(inBlocks).not.toContain('markKings');
});
