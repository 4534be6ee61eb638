import type { Task } from '../../src/content/types';
import { rulesOf, toggled, type Answer } from '../../src/rules/answers';

/** A complete but wrong answer that takes as much room as one can. */
export function wrongAnswer(task: Task): Answer {
  switch (task.type) {
    case 'markKings':
      return task.payload.syllables.flat().map((_, index) => index);
    case 'capitalise':
      return toggled(task.solution, task.payload.words.length - 1);
    case 'swingSyllables':
      return [...task.payload.word.text].map((_, index) => index).slice(1);
    case 'listenWrite':
      return `${task.solution}mmm`;
    case 'buildWord': {
      const { tiles, slots } = task.payload;
      const longest = [...tiles.keys()]
        .sort((a, b) => tiles[b].text.length - tiles[a].text.length)
        .slice(0, slots);
      return rulesOf(task).isRight(task, longest) ? longest.reverse() : longest;
    }
    case 'sort':
      return Object.fromEntries(
        task.payload.words.map(word => [word.text, task.payload.baskets[0]]),
      );
    case 'matchPairs': {
      const partners = Object.values(task.solution);
      return Object.fromEntries(
        Object.keys(task.solution).map((word, row) => [
          word,
          partners.at(row - 1)!,
        ]),
      );
    }
    default:
      return (
        task.payload.options
          .map(option => option.text)
          .filter(text => !task.solution.includes(text))
          .sort((a, b) => b.length - a.length)[0] ?? 'mmm'
      );
  }
}
