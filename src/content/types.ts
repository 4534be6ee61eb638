import type { TopicId } from './topics';

export type BlockRole = 'prefix' | 'stem' | 'link' | 'suffix' | 'ending';

export type Block = { text: string; role: BlockRole };

export type Article = 'der' | 'die' | 'das';

export type Word = {
  text: string;
  syllables: string[];
  blocks: Block[];
  article?: Article;
  plural?: string;
  /** A Fluent Emoji Flat name. */
  picture?: string;
};

/** What the rules can tell from a typed word. */
export const spellingKinds = [
  'capital',
  'joint',
  'prefix',
  'ending',
  'extend',
  'derive',
  'double',
  'king',
  'other',
] as const;

export const mistakeKinds = [
  ...spellingKinds,
  // The rest occur only in choices, tiles and cuts.
  'order',
  'article',
  'boundary',
  'family',
  'meaning',
  'suffix',
] as const;

export type SpellingKind = (typeof spellingKinds)[number];

export type MistakeKind = (typeof mistakeKinds)[number];

/** Why an answer is wrong. The tip names the next step, never the answer. */
export type Reason = { kind: MistakeKind; tip: string };

/** One step of a worked example: a sentence, and the words it talks about. */
export type ExampleStep = { text: string; words: Block[][] };

/** Something the child picks or moves. */
export type Piece = {
  text: string;
  /** As it is really written, where `text` has a gap or hides the capital. */
  whole?: string;
  article?: Article;
  picture?: string;
  /** Spoken when tapped. */
  speech?: string;
  /** Drawn as a block of this role. */
  role?: BlockRole;
  /** The letters to point out, as [from, to). */
  mark?: [number, number];
};

/** Stands for the missing part in a task's `line`. */
export const GAP = '_';

/** In `reasons`: the right tiles, laid in a wrong order. */
export const WRONG_ORDER = '(order)';

type Shapes = {
  markKings: {
    /** Per syllable, its letters; a king of two letters is one entry. */
    payload: { syllables: string[][] };
    /** Positions of the kings, counted over all entries. */
    solution: number[];
  };
  swingSyllables: {
    payload: { word: Piece; into: 'syllables' | 'blocks' };
    /** Every accepted way to cut, as letters before each cut. */
    solution: number[][];
  };
  listenWrite: { payload: { line: string }; solution: string };
  buildWord: {
    payload: { tiles: Piece[]; slots: number; line: string | null };
    /** Every accepted row of tile texts. */
    solution: string[][];
  };
  chooseSpelling: {
    payload: { line: string | null; options: Piece[] };
    solution: string[];
  };
  fillGap: {
    /** Without options, the child types the letters. */
    payload: { line: string; options: Piece[] };
    solution: string[];
  };
  sort: {
    payload: { words: Piece[]; baskets: string[] };
    solution: Record<string, string>;
  };
  capitalise: { payload: { words: string[] }; solution: number[] };
  matchPairs: {
    payload: { left: Piece[]; right: Piece[] };
    solution: Record<string, string>;
  };
  relatedWord: {
    /** `line` is the word as asked, perhaps with a gap; `word` is all of it. */
    payload: { line: string; word: string; options: Piece[] };
    solution: string[];
  };
};

export type TaskType = keyof Shapes;

/** A task as a topic file writes it, before it has a place in a set. */
export type Draft<Type extends TaskType = TaskType> = {
  [T in Type]: {
    type: T;
    payload: Shapes[T]['payload'];
    solution: Shapes[T]['solution'];
    prompt: string;
    hint: string;
    /** A meaning, a situation or a model word, shown under the prompt. */
    clue: string | null;
    picture: string | null;
    /** Spoken after the prompt: the dictation, the word or the sentence. */
    speech: string | null;
    /** By wrong answer; in sorts, pairs and capitals, by the wrong word. */
    reasons: Record<string, Reason>;
    /** The words that the task is about. */
    words: Word[];
    /** The right answer as one line of text. */
    summary: string;
    /** Help's worked example. A task with one ends on its words in blocks. */
    example: ExampleStep[] | null;
  };
}[Type];

export type Task<Type extends TaskType = TaskType> = {
  [T in Type]: Draft<T> & {
    id: string;
    topicId: TopicId;
    setNo: number;
    round: number;
  };
}[Type];

export type SetDraft = { title: string; rounds: Draft[][] };

export type TaskSet = { setNo: number; title: string; rounds: Task[][] };
