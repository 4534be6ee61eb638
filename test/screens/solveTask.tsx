import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TaskView } from '../../src/exercises';
import { deal } from '../../src/rules/deal';
import { checked, startTurn, withAnswer } from '../../src/rules/run';
import { movesToSolve } from '../../tools/play/moves';
import { make } from './play';

const noop = () => {};

function SingleTask({ task }) {
  const [turn, setTurn] = useState(() => startTurn(deal(task)));
  return (
    <TaskView
      turn={turn}
      index={0}
      total={1}
      onChange={change => setTurn(current => withAnswer(current, change))}
      onSubmit={() => setTurn(checked)}
      onTake={noop}
    />
  );
}

/** Renders `task` alone, taps its solution and presses „Prüfen“. */
export function solveTask(task) {
  render(<SingleTask task={task} />, { wrapper: GestureHandlerRootView });
  make(movesToSolve(task));
  fireEvent.press(screen.getByText('Prüfen'));
}
