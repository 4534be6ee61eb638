import { screen } from '@testing-library/react-native';
import { WriteFailed } from '../../src/store/errors';
import { movesToSolve } from '../../tools/play/moves';
import { standInDevice } from '../standIns/device';
import { expectShown, expectText, storeWith } from './adult';
import { make, mia, openSet, openTopic, solveAll, startAsMia } from './play';
import { press, renderApp } from './renderApp';

const WRITE_ERROR = 'Speichern hat nicht geklappt.';

describe('a failed write of a set result', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await startAsMia());
    const tasks = await openSet('kings', 1);
    await solveAll(tasks.slice(0, -1));
    make(movesToSolve(tasks.at(-1)));
    await press('Prüfen');
    store.failNextWrite();
    await press('Weiter');
  });

  test('shows the retry banner and awards no stars', async () => {
    expectText(WRITE_ERROR);
    expect(screen.queryByRole('img', { name: /Sternen/ })).toBeNull();
    expect((await store.getProgress(mia.id)).results).toEqual([]);
  });

  test('awards the stars once after a retry', async () => {
    await press('Wiederholen');
    expectShown('img', '3 von 3 Sternen');
    expect((await store.getProgress(mia.id)).results).toMatchObject([
      { bestStars: 3, plays: 1 },
    ]);
  });
});

test('a failed write of an attempt is stored by a retry', async () => {
  const { store } = await startAsMia();
  const [task] = await openSet('kings', 1);
  store.failNextWrite();
  await solveAll([task]);
  await press('Wiederholen');
  expect(screen.queryByText(WRITE_ERROR)).toBeNull();
  expect(await store.listAttempts(mia.id)).toHaveLength(1);
});

test('attempts still unsaved at the end of a set are stored by the retry on Result', async () => {
  const { store } = await startAsMia();
  const saveAttempt = jest
    .spyOn(store, 'saveAttempt')
    .mockRejectedValue(new WriteFailed());
  await solveAll(await openSet('kings', 1));
  saveAttempt.mockRestore();
  await press('Wiederholen');
  expect(await store.listAttempts(mia.id)).toHaveLength(8);
});

test('a failed read of the profiles shows a retry, not the empty picker', async () => {
  const store = await storeWith({ profiles: [mia] });
  store.failReads = true;
  await renderApp({ store });
  expect(screen.queryByText(/^Bitte einen Erwachsenen/)).toBeNull();
  store.failReads = false;
  await press('Wiederholen');
  expectShown('button', 'Mia');
});

test('a render error offers a button back to the picker', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const device = standInDevice();
  device.media.video = () => {
    throw new Error('media.video failed during render');
  };
  await startAsMia({ device });
  await openTopic('kings');
  await press('Video ansehen');
  await press('Zurück zum Start');
  expectText('Wer übt heute?');
  consoleError.mockRestore();
});
