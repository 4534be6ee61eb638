import { useCallback, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { setsOf } from '../../content/catalogue';
import type { TopicId } from '../../content/topics';
import type { Answer } from '../../rules/answers';
import { deal } from '../../rules/deal';
import {
  checked,
  isOver,
  outcomeOf,
  roundToPlay,
  startTurn,
  withAnswer,
  withHelp,
  type Turn,
} from '../../rules/run';
import { useChild } from './ChildContext';
import useAttemptSaver from './useAttemptSaver';

export type SetChoice = {
  topicId: TopicId;
  setNo: number;
  /** How often the child has finished the set. */
  plays: number;
};

/** One run through a set. Each attempt is stored as its task ends. */
export default function useSetRun({ topicId, setNo, plays }: SetChoice) {
  const child = useChild();
  const saver = useAttemptSaver();
  const [tasks] = useState(() =>
    roundToPlay(setsOf(topicId)[setNo - 1].rounds, plays).map(task =>
      deal(task),
    ),
  );
  const [turn, setTurn] = useState(() => startTurn(tasks[0]));
  const [finished, setFinished] = useState<Turn[]>([]);
  const index = tasks.indexOf(turn.task);

  return {
    tasks,
    index,
    turn,
    finished,
    saver,
    changeAnswer: useCallback(
      (change: (answer: Answer) => Answer) =>
        setTurn(current => withAnswer(current, change)),
      [],
    ),
    noteHelp: useCallback(() => setTurn(withHelp), []),
    check(): Turn {
      const next = checked(turn);
      setTurn(next);
      if (isOver(next.phase)) {
        const attempt = {
          id: uuid(),
          profileId: child.id,
          answeredAt: new Date().toISOString(),
          ...outcomeOf(next),
        };
        // Deferred, so that the write does not delay the feedback frame.
        setTimeout(() => saver.save(attempt), 0);
      }
      return next;
    },
    goOn() {
      setFinished([...finished, turn]);
      if (index + 1 < tasks.length) {
        setTurn(startTurn(tasks[index + 1]));
      }
    },
  };
}
