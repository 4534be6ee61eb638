import type { Task } from '../../src/content/types';
import i18n from '../../src/i18n';
import { isTyped } from '../../src/rules/mistakes';

/** One tap, on the first control of this role and accessible name. */
export type Move = {
  role: 'button' | 'checkbox' | 'radio' | 'switch';
  name: string;
};

const { t } = i18n;
const button = (name: string): Move => ({ role: 'button', name });
const checkbox = (name: string): Move => ({ role: 'checkbox', name });

export function movesToType(text: string): Move[] {
  return [...text].flatMap(letter =>
    letter === letter.toLowerCase()
      ? [button(letter)]
      : [{ role: 'switch', name: t('keyboard.shift') }, button(letter)],
  );
}

/** The taps that solve an untouched task. */
export function movesToSolve(task: Task): Move[] {
  switch (task.type) {
    case 'markKings': {
      const entries = task.payload.syllables.flat();
      return task.solution.map(place =>
        checkbox(
          t('board.letter', {
            letter: entries[place][0],
            number: entries.slice(0, place).join('').length + 1,
          }),
        ),
      );
    }
    case 'swingSyllables':
      return task.solution[0].map(cut =>
        checkbox(
          t('board.gap', { letters: task.payload.word.text.slice(0, cut) }),
        ),
      );
    case 'listenWrite':
      return movesToType(task.solution);
    case 'buildWord':
      return task.solution[0].map(button);
    case 'sort':
      return Object.entries(task.solution).flatMap(([word, basket]) => [
        checkbox(word),
        button(t('board.basket', { basket })),
      ]);
    case 'capitalise':
      return task.solution.map(index => checkbox(task.payload.words[index]));
    case 'matchPairs':
      return Object.entries(task.solution).flat().map(checkbox);
    default:
      return isTyped(task)
        ? movesToType(task.solution[0])
        : [{ role: 'radio', name: task.solution[0] }];
  }
}
