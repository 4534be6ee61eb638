import { GAP, type Task } from '../../content/types';
import { joinTiles } from '../../rules/answers';
import { isTyped } from '../../rules/mistakes';
import { isOver, type Turn } from '../../rules/run';
import { longestWord } from '../../theme';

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

/** What stands in a line's gap now, and the widest thing that ever can. */
export default function gapFillings(
  { task, answer, phase }: Turn,
  peeking = false,
) {
  const isChosen =
    (task.type === 'chooseSpelling' || task.type === 'fillGap') &&
    !isTyped(task);
  if (isChosen) {
    const options = task.payload.options.map(option => option.text);
    return {
      filling: String(answer),
      widestFilling: longestWord(options.join(' ')),
    };
  }
  const right = rightFilling(task);
  return {
    filling: peeking || isOver(phase) ? right : '',
    widestFilling: right,
  };
}
