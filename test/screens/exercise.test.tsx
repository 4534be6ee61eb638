import { fireEvent, screen } from '@testing-library/react-native';
import { setsOf } from '../../src/content/catalogue';
import { movesToSolve, movesToType } from '../../tools/play/moves';
import { expectShown, expectText } from './adult';
import {
  make,
  mia,
  openSet,
  openTask,
  solveAll,
  startAsMia,
  submitText,
} from './play';
import { press, wait } from './renderApp';

async function solveWithHelp(tasks) {
  for (const task of tasks) {
    await press('Hilfe');
    await press('Alles klar');
    await solveAll([task]);
  }
}

describe('the result of a set', () => {
  test('check 4: eight first tries give three stars, and the path node changes', async () => {
    await startAsMia();
    await solveAll(await openSet('kings', 1));
    expectShown('img', '3 von 3 Sternen');
    await press('Zum Lernpfad');
    expectShown('button', /^Könige finden, .*1 von 5 Übungen geschafft/);
  });

  test('check 5: help on two of eight tasks gives two stars', async () => {
    await startAsMia();
    const tasks = await openSet('kings', 1);
    await solveWithHelp(tasks.slice(0, 2));
    await solveAll(tasks.slice(2));
    expectText('6 von 8 gleich richtig');
    expectShown('img', '2 von 3 Sternen');
  });

  test('credits all tasks solved with help, despite zero stars', async () => {
    await startAsMia();
    await solveWithHelp(await openSet('kings', 1));
    expectText('8 von 8 geschafft');
    expectShown('img', '0 von 3 Sternen');
  });

  test('lists a missed word in blocks with its tip', async () => {
    await startAsMia();
    const tasks = await openSet('compounds', 2);
    await press('Burg');
    await press('Sand');
    await press('Prüfen');
    await press('Prüfen');
    await press('Weiter');
    await solveAll(tasks.slice(1));
    expectShown('button', 'Sandburg: Stamm Sand, Stamm burg');
    expectText('Welches Nomen sagt, was es ist? Das kommt nach hinten.');
  });

  test('„Noch einmal“ starts the second round of a Wortbausteine set', async () => {
    await startAsMia();
    await solveAll(await openSet('compounds', 2));
    await press('Noch einmal');
    const [, secondRound] = setsOf('compounds')[1].rounds;
    expectText(secondRound[0].clue);
  });
});

describe('a wrong answer', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await startAsMia());
    await openTask('listening', 1, 'Hund');
    await submitText('hund');
  });

  test('check 6: „hund“ is marked wrong for „Hund“', () => {
    expectText('Fast!');
    expect(screen.queryByText('Richtig!')).toBeNull();
  });

  test('is kept for the second try', () => {
    expect(screen.getByLabelText('Dein Wort: hund')).toBeOnTheScreen();
  });

  test('check 7: a second one shows the solution and stores finalCorrect false', async () => {
    await press('Prüfen');
    expectText('So ist es richtig.');
    expect(screen.getByLabelText('Dein Wort: Hund')).toBeOnTheScreen();
    expect(await store.listAttempts(mia.id)).toMatchObject([
      { firstTryCorrect: false, finalCorrect: false },
    ]);
  });

  test('is stored with its kind after a correct second try', async () => {
    make(Array(4).fill({ role: 'button', name: 'Löschen' }));
    await submitText('Hund');
    expect(await store.listAttempts(mia.id)).toMatchObject([
      {
        firstTryCorrect: false,
        finalCorrect: true,
        mistake: { given: 'hund', expected: 'Hund', kind: 'capital' },
      },
    ]);
  });
});

describe('an accidental tap', () => {
  let store;

  /** Presses the footer button twice, 150 ms apart. */
  async function doubleTapFooter() {
    const name = /^(Prüfen|Weiter)$/;
    fireEvent.press(screen.getByRole('button', { name }));
    await wait(150);
    await press(name);
  }

  beforeEach(async () => {
    ({ store } = await startAsMia());
    await openTask('listening', 1, 'Hund');
  });

  test('on „Prüfen“ with an empty answer costs no try', async () => {
    await press('Prüfen');
    await submitText('Hund');
    expect(await store.listAttempts(mia.id)).toMatchObject([
      { firstTryCorrect: true },
    ]);
  });

  test('after checking a wrong answer keeps the second try', async () => {
    make(movesToType('Hunt'));
    await doubleTapFooter();
    expectText('Fast!');
    expect(await store.listAttempts(mia.id)).toEqual([]);
  });

  test('after checking a correct answer keeps the feedback and stores one attempt', async () => {
    make(movesToType('Hund'));
    await doubleTapFooter();
    expectText('Richtig!');
    expect(await store.listAttempts(mia.id)).toHaveLength(1);
  });

  test('after „Weiter“ skips no task', async () => {
    await submitText('Hund');
    await doubleTapFooter();
    expect(screen.getByLabelText('Aufgabe 2 von 8')).toBeOnTheScreen();
  });
});

test('a double tap on the last „Weiter“ stays on the result', async () => {
  await startAsMia();
  const tasks = await openSet('kings', 1);
  await solveAll(tasks.slice(0, -1));
  make(movesToSolve(tasks.at(-1)));
  await press('Prüfen');
  fireEvent.press(screen.getByRole('button', { name: 'Weiter' }));
  await wait(150);
  await press('Noch einmal');
  expectShown('img', '3 von 3 Sternen');
});

describe('leaving a set', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await startAsMia());
    const tasks = await openSet('kings', 1);
    await solveAll(tasks.slice(0, 2));
    make(movesToSolve(tasks[2]));
    await press('Übung beenden');
  });

  test('asks for confirmation', () => {
    expectText('Aufhören?');
  });

  test('when cancelled, keeps the current answer', async () => {
    await press('Nein, weiterüben');
    await press('Prüfen');
    expectText('Richtig!');
  });

  test('when confirmed, discards the score and keeps the attempts', async () => {
    await press('Ja, aufhören');
    expectShown('button', /^Übung 1: .*Neu$/);
    expect(await store.listAttempts(mia.id)).toHaveLength(2);
  });
});

describe('help in a task', () => {
  test('steps through the worked example', async () => {
    await startAsMia();
    const [task] = await openSet('compounds', 2);
    await press('Hilfe');
    await press('Nächster Schritt');
    expectText(task.example[1].text);
  });

  test('opens the video and keeps the answer', async () => {
    await startAsMia();
    await openTask('listening', 1, 'Hund');
    make(movesToType('Hu'));
    await press('Hilfe');
    await press('Video ansehen');
    await press('Video schließen');
    expect(screen.getByLabelText('Dein Wort: Hu')).toBeOnTheScreen();
  });

  test('is not counted for replaying audio', async () => {
    const { store } = await startAsMia();
    await openTask('listening', 1, 'Hund');
    await press('Anhören');
    await submitText('Hund');
    expect(await store.listAttempts(mia.id)).toMatchObject([
      { helpUsed: false },
    ]);
  });
});
