import { fireEvent, screen, within } from '@testing-library/react-native';
import { setsOf } from '../../src/content/catalogue';
import { topicById } from '../../src/content/topics';
import { movesToSolve } from '../../tools/play/moves';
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
  return setsOf(topicId)[setNo - 1].rounds[0];
}

export function make(moves) {
  for (const { role, name } of moves) {
    fireEvent.press(
      within(screen.getByTestId('board')).getAllByRole(role, { name })[0],
    );
  }
}

export async function solveAll(tasks) {
  for (const task of tasks) {
    make(movesToSolve(task));
    await press('Prüfen');
    await press('Weiter');
  }
}
