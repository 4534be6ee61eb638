import type { Reason, Task } from '../content/types';
import { rulesOf, type Answer } from './answers';
import { diagnoseSpelling } from './spelling';

export type Mistake = Reason & { given: string; expected: string };

export function isTyped(task: Task): boolean {
  return (
    task.type === 'listenWrite' ||
    (task.type === 'fillGap' && task.payload.options.length === 0)
  );
}

/** What went wrong in an answer, and the tip that mends it. */
export function mistakeIn(task: Task, answer: Answer): Mistake {
  const rules = rulesOf(task);
  const faults = rules.faults(task, answer);
  const fault = faults.find(key => Object.hasOwn(task.reasons, key));
  const [given, expected] = [answer, rules.solved(task)].map(shown =>
    rules.describe(task, narrowed(shown, fault ?? faults[0])),
  );
  const reason =
    fault !== undefined
      ? task.reasons[fault]
      : isTyped(task) && diagnoseSpelling(task.words[0].blocks, given);
  return { ...(reason || { kind: 'other', tip: task.hint }), given, expected };
}

// Of a sort or of pairs, one misplaced word is the mistake.
function narrowed(answer: Answer, word: string): Answer {
  return typeof answer === 'string' || Array.isArray(answer)
    ? answer
    : { [word]: answer[word] };
}
