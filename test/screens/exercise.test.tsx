import { screen } from '@testing-library/react-native';
import { openSet, solveAll, startAsMia } from './play';
import { press } from './renderApp';

test('check 4: eight first tries give three stars, and the path node changes', async () => {
  await startAsMia();
  await solveAll(await openSet('kings', 1));
  expect(
    screen.getByRole('img', { name: '3 von 3 Sternen' }),
  ).toBeOnTheScreen();
  await press('Zum Lernpfad');
  expect(
    screen.getByRole('button', {
      name: /^Könige finden, .*1 von 5 Übungen geschafft/,
    }),
  ).toBeOnTheScreen();
});
