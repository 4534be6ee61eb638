import { splitAt } from '../content/blocks';
import { WRONG_ORDER, type Task, type TaskType } from '../content/types';
import { wordAroundGap } from './typing';

type Answers = {
  markKings: number[];
  swingSyllables: number[];
  listenWrite: string;
  /** Per slot, the index of the tile that lies there. */
  buildWord: (number | null)[];
  chooseSpelling: string;
  fillGap: string;
  sort: Record<string, string>;
  capitalise: number[];
  matchPairs: Record<string, string>;
  relatedWord: string;
};

export type Answer<Type extends TaskType = TaskType> = Answers[Type];

type Rules<Of, Given> = {
  empty(task: Of): Given;
  solved(task: Of): Given;
  isComplete(task: Of, answer: Given): boolean;
  isRight(task: Of, answer: Given): boolean;
  /** The answer as an adult would write it down. */
  describe(task: Of, answer: Given): string;
  /** Where to look in the task's reasons, best first. */
  faults(task: Of, answer: Given): string[];
};

function cleanText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Tiles read as one word, so only the first keeps its capital. */
export function joinTiles(texts: string[]): string[] {
  return texts.map((text, index) => (index ? text.toLowerCase() : text));
}

export function capitalised(word: string): string {
  return word[0].toUpperCase() + word.slice(1);
}

export function toggled(marks: number[], mark: number): number[] {
  return marks.includes(mark)
    ? marks.filter(other => other !== mark)
    : [...marks, mark].sort((a, b) => a - b);
}

/** The slots with a tile moved to one of them, or taken out. Laid tiles swap. */
export function withTile(
  slots: Answers['buildWord'],
  tile: number,
  slot: number | null,
): Answers['buildWord'] {
  const displaced = slot === null ? null : slots[slot];
  return slots.map((other, index) =>
    index === slot ? tile : other === tile ? displaced : other,
  );
}

/** The places without one word's. */
export function without(
  places: Record<string, string>,
  word: string | undefined,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(places).filter(([other]) => other !== word),
  );
}

const same = (a: unknown[], b: unknown[]) => a.join() === b.join();

const marking = {
  empty: () => [],
  solved: (task: Task<'markKings' | 'capitalise'>) => task.solution,
  isComplete: (_: Task, marks: number[]) => marks.length > 0,
  isRight: (task: Task<'markKings' | 'capitalise'>, marks: number[]) =>
    same(marks, task.solution),
};

const choosing: Rules<
  Task<'chooseSpelling' | 'fillGap' | 'relatedWord'>,
  string
> = {
  empty: () => '',
  solved: task => task.solution[0],
  isComplete: (_, text) => cleanText(text) !== '',
  isRight: (task, text) => task.solution.includes(cleanText(text)),
  describe: (_, text) => text,
  faults: (_, text) => [cleanText(text)],
};

const assigning: Rules<Task<'sort' | 'matchPairs'>, Record<string, string>> = {
  empty: () => ({}),
  solved: task => task.solution,
  isComplete: (task, places) =>
    Object.keys(task.solution).every(word => word in places),
  isRight: (task, places) => assigning.faults(task, places).length === 0,
  describe: (_, places) =>
    Object.entries(places)
      .map(pair => pair.join(' → '))
      .join(', '),
  faults: (task, places) =>
    Object.keys(task.solution).filter(
      word => places[word] !== task.solution[word],
    ),
};

const laidTexts = (task: Task<'buildWord'>, slots: Answers['buildWord']) =>
  slots.map(tile => (tile === null ? '' : task.payload.tiles[tile].text));

const rulesByType: { [Type in TaskType]: Rules<Task<Type>, Answers[Type]> } = {
  markKings: {
    ...marking,
    describe: (task, marks) =>
      task.payload.syllables
        .flat()
        .map((letters, index) =>
          marks.includes(index) ? `(${letters})` : letters,
        )
        .join(''),
    faults: () => [],
  },
  swingSyllables: {
    ...marking,
    solved: task => task.solution[0],
    isRight: (task, cuts) => task.solution.some(way => same(way, cuts)),
    describe: ({ payload }, cuts) =>
      splitAt(payload.word.text, cuts).join(
        payload.into === 'blocks' ? '|' : '-',
      ),
    faults: (task, cuts) => [rulesByType.swingSyllables.describe(task, cuts)],
  },
  listenWrite: {
    empty: () => '',
    solved: task => task.solution,
    isComplete: (_, text) => cleanText(text) !== '',
    isRight: (task, text) => cleanText(text) === task.solution,
    describe: (_, text) => cleanText(text),
    faults: (_, text) => [cleanText(text)],
  },
  buildWord: {
    empty: task => Array(task.payload.slots).fill(null),
    solved: ({ payload, solution }) =>
      solution[0].reduce<number[]>(
        (used, text) => [
          ...used,
          payload.tiles.findIndex(
            (tile, index) => tile.text === text && !used.includes(index),
          ),
        ],
        [],
      ),
    isComplete: (_, slots) => !slots.includes(null),
    isRight: (task, slots) =>
      task.solution.some(way => same(way, laidTexts(task, slots))),
    describe: (task, slots) => joinTiles(laidTexts(task, slots)).join(''),
    faults: (task, slots) => [
      rulesByType.buildWord.describe(task, slots),
      laidTexts(task, slots).find(text => !task.solution[0].includes(text)) ??
        WRONG_ORDER,
    ],
  },
  chooseSpelling: choosing,
  fillGap: {
    ...choosing,
    describe: (task, letters) =>
      wordAroundGap(task.payload.line).join(cleanText(letters)),
  },
  sort: assigning,
  capitalise: {
    ...marking,
    describe: (task, marks) =>
      marks.map(index => capitalised(task.payload.words[index])).join(' '),
    faults: ({ payload, solution }, marks) =>
      payload.words
        .filter(
          (_, index) => marks.includes(index) !== solution.includes(index),
        )
        .map(word => word.replace(/[.,?!]/, '')),
  },
  matchPairs: assigning,
  relatedWord: choosing,
};

export function rulesOf<Type extends TaskType>(
  task: Task<Type>,
): Rules<Task<Type>, Answer<Type>> {
  return rulesByType[task.type as Type];
}
