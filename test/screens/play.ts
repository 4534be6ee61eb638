import { fireEvent, screen, within } from '@testing-library/react-native';
import { topicById } from '../../src/content/topics';
import { movesToSolve, movesToType } from '../../tools/play/moves';
import { getFirstRound } from '../../tools/play/sampleSets';
import { standInDevice } from '../standIns/device';
import { MemoryStore } from '../standIns/MemoryStore';
import { press, renderApp } from './renderApp';

export const mia = {
  id: 'mia',
  name: 'Mia',
  avatarId: 3,
  createdAt: '2027-01-04T08:00:00.000Z',
};

/** Starts the app and opens Mia's path. */
export async function startAsMia({
  store = new MemoryStore(),
  device = standInDevice(),
} = {}) {
  await store.addProfile(mia);
  await renderApp({ store, device });
  await press('Mia');
  return { store, device };
}

export function openTopic(topicId) {
  return press(
    new RegExp(`^${topicById[topicId].title.replace('?', '\\?')}, \\d`),
  );
}

/** From the path; returns the tasks of the set's first round. */
export async function openSet(topicId, setNo) {
  await openTopic(topicId);
  await press(new RegExp(`^Übung ${setNo}:`));
  return getFirstRound(topicId, setNo);
}

export function make(moves) {
  for (const { role, name } of moves) {
    // The `name` option also matches the text of an element that has another label.
    const control = within(screen.getByTestId('board'))
      .getAllByRole(role, { name })
      .find(({ props }) => (props.accessibilityLabel ?? name) === name);
    fireEvent.press(control);
  }
}

export async function solveAll(tasks) {
  for (const task of tasks) {
    make(movesToSolve(task));
    await press('Prüfen');
    await press('Weiter');
  }
}

/** From the path, opens a set and solves the tasks before the one about `word`. */
export async function openTask(topicId, setNo, word) {
  const tasks = await openSet(topicId, setNo);
  const taskIndex = tasks.findIndex(task => task.words[0].text === word);
  await solveAll(tasks.slice(0, taskIndex));
  return tasks[taskIndex];
}

export async function submitText(text) {
  make(movesToType(text));
  await press('Prüfen');
}
