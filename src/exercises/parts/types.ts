import type { Piece, Task, TaskType } from '../../content/types';
import type { Answer } from '../../rules/answers';

/** What the board shows: work in progress, a wrong try, or the right answer. */
export type BoardState = 'open' | 'wrong' | 'solved';

export type ViewProps<Type extends TaskType> = {
  task: Task<Type>;
  answer: Answer<Type>;
  state: BoardState;
  /** Whether the controls ignore input. It follows a solved `state` by one render. */
  disabled: boolean;
  onChange: (change: (answer: Answer<Type>) => Answer<Type>) => void;
  /** The child has taken up a piece, which may then say its word. */
  onTake: (piece: Piece) => void;
};
