import { screen } from '@testing-library/react-native';
import { playsOf } from '../standIns/records';
import { expectNowhere, expectShown, expectText, storeWith } from './adult';
import { mia, openSet, solveAll, startAsMia } from './play';
import { press, renderApp } from './renderApp';

test('a new shelf shows eight unearned trophies and how to earn each', async () => {
  await startAsMia();
  await press('Pokale', 'tab');
  expect(
    screen.getAllByRole('listitem', { name: /noch nicht gewonnen\. \S/ })
      .length,
  ).toBe(8);
  expectText('Schaffe 10 verschiedene Übungen.');
  await press('Hilfe');
  expectText(/Hier stehen deine Pokale/);
});

test("check 9: a strategy's trophy is presented once, and is coloured on the shelf", async () => {
  const plays = playsOf(mia.id, 'derive', 2).slice(1);
  await startAsMia({ store: await storeWith({ profiles: [mia], plays }) });
  await press('Pokale', 'tab');
  expectShown('listitem', /^Ableit-Meister: noch nicht gewonnen/);
  await press('Lernpfad', 'tab');

  const tasks = await openSet('deriveA', 1);
  await solveAll(tasks);
  expectText('Ableit-Meister');

  await press('Noch einmal');
  await solveAll(tasks);
  expectShown('img', '3 von 3 Sternen');
  expectNowhere('Neuer Pokal!');

  await press('Zum Lernpfad');
  await press('Pokale', 'tab');
  expectShown('listitem', 'Ableit-Meister: Gewonnen!');
  expectShown('listitem', /^Baustein-Meister: noch nicht gewonnen/);
});

test('a failed read shows a retry, not an empty shelf', async () => {
  const store = await storeWith({
    profiles: [mia],
    plays: playsOf(mia.id, 'derive', 2),
  });
  await renderApp({ store });
  store.failReads = true;
  await press('Mia');
  await press('Pokale', 'tab');
  expectNowhere(/von 8 Pokalen/);
  store.failReads = false;
  await press('Wiederholen');
  expectText('Du hast 2 von 8 Pokalen.');
});
