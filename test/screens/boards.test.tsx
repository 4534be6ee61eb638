import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Draggable from '../../src/exercises/parts/Draggable';
import { movesToSolve } from '../../tools/play/moves';
import { make, mia, openSet, openTask, startAsMia } from './play';
import { press } from './renderApp';

test('tiles rearranged before checking count as correct on the first try', async () => {
  const { store } = await startAsMia();
  const task = await openTask('syllableWords', 1, 'Banane');
  const wrongOrder = ['Ba', 'ne', 'na'];
  const removals = ['ne, auf Platz 2', 'na, auf Platz 3'];
  for (const name of [...wrongOrder, ...removals, 'na', 'ne', 'Prüfen']) {
    await press(name);
  }
  expect((await store.listAttempts(mia.id)).at(-1)).toMatchObject({
    taskId: task.id,
    firstTryCorrect: true,
  });
});

test('a tile keeps its view when it is laid', async () => {
  await startAsMia();
  await openSet('compounds', 2);
  const tile = screen.getByRole('button', { name: 'Sand' });
  await press('Sand');
  expect(tile).toHaveAccessibleName('Sand, auf Platz 1');
});

test('the controls of a solved board are disabled', async () => {
  await startAsMia();
  const [task] = await openSet('plurals', 1);
  make(movesToSolve(task));
  await press('Prüfen');
  expect(screen.queryAllByRole('checkbox', { disabled: false })).toEqual([]);
});

test('a solved pair shows its word without the gap', async () => {
  await startAsMia();
  const [task] = await openSet('kings', 4);
  make(movesToSolve(task));
  await press('Prüfen');
  expect(
    within(screen.getByTestId('board')).getByText('Schaf'),
  ).toBeOnTheScreen();
});

test.each([
  ['markKings', 'kings', 'Buchstabe 2: u'],
  ['swingSyllables', 'syllables', 'Lücke nach Ho'],
  ['sort', 'nouns', /^Oma, im Korb/],
  ['matchPairs', 'plurals', 'Hund, verbunden mit Hunde'],
])('a second tap undoes a move in %s', async (_, topicId, name) => {
  await startAsMia();
  const [task] = await openSet(topicId, 1);
  make(movesToSolve(task));
  expect(screen.getByRole('button', { name: 'Prüfen' })).toBeEnabled();
  await press(name, 'checkbox');
  expect(screen.getByRole('button', { name: 'Prüfen' })).toBeDisabled();
});

test('a second tap undoes a move in capitalise', async () => {
  await startAsMia();
  await openSet('sentenceStarts', 1);
  await press('die', 'checkbox');
  await press('Die', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'die' })).not.toBeChecked();
});

// On a phone, unflattening an ancestor of a dragged view cancels the gesture.
test.each([
  ['buildWord', 'syllableWords'],
  ['sort', 'nouns'],
  ['matchPairs', 'plurals'],
])(
  'every view that %s raises during a drag has collapsable false',
  async (_, topicId) => {
    await startAsMia();
    await openSet(topicId, 1);
    fireEvent(screen.UNSAFE_getAllByType(Draggable)[0], 'lift');
    const board = screen.getByTestId('board');
    const collapsableValues = board
      .findAll(view => view !== board && view.type === 'View')
      .filter(view => StyleSheet.flatten(view.props.style)?.zIndex)
      .map(view => view.props.collapsable);
    expect(new Set(collapsableValues)).toEqual(new Set([false]));
  },
);
