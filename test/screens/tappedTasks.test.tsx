import { screen } from '@testing-library/react-native';
import { allTasks } from '../../src/content/catalogue';
import { isTyped } from '../../src/rules/mistakes';
import { solveTask } from './solveTask';

const tasks = allTasks().filter(task => !isTyped(task));

test.each(tasks)('task $id is solved through its view', task => {
  solveTask(task);
  expect(screen.getByText('Richtig!')).toBeOnTheScreen();
});
