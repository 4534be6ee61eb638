import type { Task } from '../content/types';
import { rulesOf, type Answer } from './answers';
import { mistakeIn, type Mistake } from './mistakes';

/** On the first or the second try, or over: solved, or with the solution shown. */
export type Phase = 'first' | 'second' | 'right' | 'shown';

/** One task, as far as the child has got with it. */
export type Turn = {
  task: Task;
  answer: Answer;
  phase: Phase;
  helpUsed: boolean;
  firstMistake: Mistake | null;
  /** The answer has been checked and not touched since. */
  isChecked: boolean;
};

export function startTurn(task: Task): Turn {
  return {
    task,
    answer: rulesOf(task).empty(task),
    phase: 'first',
    helpUsed: false,
    firstMistake: null,
    isChecked: false,
  };
}

export function isOver(phase: Phase): phase is 'right' | 'shown' {
  return phase === 'right' || phase === 'shown';
}

export function canCheck({ task, answer, phase }: Turn): boolean {
  return !isOver(phase) && rulesOf(task).isComplete(task, answer);
}

export function withAnswer(
  turn: Turn,
  change: (answer: Answer) => Answer,
): Turn {
  return isOver(turn.phase)
    ? turn
    : { ...turn, answer: change(turn.answer), isChecked: false };
}

export function withHelp(turn: Turn): Turn {
  return isOver(turn.phase) ? turn : { ...turn, helpUsed: true };
}

export function checked(turn: Turn): Turn {
  if (!canCheck(turn)) {
    return turn;
  }
  const { task, answer, phase } = turn;
  const next = { ...turn, isChecked: true };
  if (rulesOf(task).isRight(task, answer)) {
    return { ...next, phase: 'right' };
  }
  return phase === 'first'
    ? { ...next, phase: 'second', firstMistake: mistakeIn(task, answer) }
    : { ...next, phase: 'shown', answer: rulesOf(task).solved(task) };
}

/** What an Attempt records of a turn that is over. */
export function outcomeOf({ task, phase, helpUsed, firstMistake }: Turn) {
  return {
    taskId: task.id,
    topicId: task.topicId,
    firstTryCorrect: !firstMistake && !helpUsed,
    finalCorrect: phase === 'right',
    helpUsed,
    ...(firstMistake && {
      mistake: {
        given: firstMistake.given,
        expected: firstMistake.expected,
        kind: firstMistake.kind,
      },
    }),
  };
}

export type Score = {
  total: number;
  solved: number;
  firstTry: number;
  /** The tasks to look at again. */
  missed: { taskId: string; tip: string }[];
};

export function scoreOf(turns: Turn[]): Score {
  const outcomes = turns.map(outcomeOf);
  return {
    total: turns.length,
    solved: outcomes.filter(outcome => outcome.finalCorrect).length,
    firstTry: outcomes.filter(outcome => outcome.firstTryCorrect).length,
    missed: turns.flatMap(({ task, firstMistake }) =>
      firstMistake ? { taskId: task.id, tip: firstMistake.tip } : [],
    ),
  };
}

/** Playing a set again gives its next round. */
export function roundToPlay(rounds: Task[][], plays: number): Task[] {
  return rounds[plays % rounds.length];
}
