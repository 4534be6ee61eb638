import { GAP, type Task } from '../../content/types';
import { joinTiles } from '../../rules/answers';
import { isTyped } from '../../rules/mistakes';
import { isOver, type Turn } from '../../rules/run';
import { longestWord } from '../../theme';
import type { BoardState } from './types';

export type Gap = {
  state: BoardState;
  /** What stands in the gap now, and the widest text that ever can. */
  filling: string;
  widestFilling: string;
};

function rightFilling(task: Task): string {
  switch (task.type) {
    case 'listenWrite':
      return task.solution;
    case 'buildWord':
      return joinTiles(task.solution[0]).join('');
    case 'relatedWord': {
      const { line, word } = task.payload;
      const [start, end = ''] = line.split(GAP);
      return word.slice(start.length, word.length - end.length);
    }
    case 'chooseSpelling':
    case 'fillGap':
      return task.solution[0];
    default:
      return '';
  }
}

/** The gap in a task's `line`, or null if the task has no line. */
export default function getGap(
  { task, answer, phase }: Turn,
  state: BoardState,
  peeking = false,
): Gap | null {
  if (!('line' in task.payload && task.payload.line)) {
    return null;
  }
  const isChosen =
    (task.type === 'chooseSpelling' || task.type === 'fillGap') &&
    !isTyped(task);
  if (isChosen) {
    const options = task.payload.options.map(option => option.text);
    return {
      state,
      filling: String(answer),
      widestFilling: longestWord(options.join(' ')),
    };
  }
  const right = rightFilling(task);
  return {
    state,
    filling: peeking || isOver(phase) ? right : '',
    widestFilling: right,
  };
}
