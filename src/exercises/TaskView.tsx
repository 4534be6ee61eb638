import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OutcomeCard, Screen, Solution } from '../components';
import type { Piece, Task } from '../content/types';
import type { Answer } from '../rules/answers';
import { canCheck, isOver, type Turn } from '../rules/run';
import Board from './Board';
import CardScrollView from './parts/CardScrollView';
import getGap from './parts/getGap';
import TaskButton from './TaskButton';
import TaskCards from './TaskCards';
import TaskHeader from './TaskHeader';

type Props = {
  turn: Turn;
  index: number;
  total: number;
  /** Shows a dictation's word in its gap, for want of its clip. */
  peeking?: boolean;
  /** Why a dictation cannot be heard. */
  silence?: 'muted' | 'soundOff' | null;
  banner?: ReactNode;
  onChange: (change: (answer: Answer) => Answer) => void;
  onListen: (text: string) => void;
  onTake: (piece: Piece) => void;
  /** Checks the answer, or goes on once the task is over. */
  onSubmit: () => void;
  onHelp: () => void;
  onLeave: () => void;
};

/** One task with its tip or its outcome. The board never scrolls; with large text, the rest does. */
export default function TaskView({
  turn,
  index,
  total,
  peeking,
  silence,
  banner,
  onChange,
  onListen,
  onTake,
  onSubmit,
  onHelp,
  onLeave,
}: Props) {
  const { t } = useTranslation();
  const { task, answer, phase, firstMistake, isChecked } = turn;
  const state = isOver(phase) ? 'solved' : isChecked ? 'wrong' : 'open';
  const position = t('exercise.position', { number: index + 1, total });
  // Solution is the slowest part to mount, so it renders after the feedback.
  const showsSolution = useDeferredValue(
    isOver(phase) && !boardSaysItAll(task),
  );
  return (
    <Screen
      fixed
      header={
        <TaskHeader
          progress={(index + Number(isOver(phase))) / total}
          position={position}
          onLeave={onLeave}
          onHelp={onHelp}
        />
      }
      footer={
        <TaskButton
          phase={phase}
          canCheck={canCheck(turn)}
          onPress={onSubmit}
        />
      }
    >
      {banner}
      <TaskCards
        key={`cards ${task.id}`}
        task={task}
        position={position}
        tip={phase === 'second' ? firstMistake?.tip : undefined}
        silence={isOver(phase) ? null : silence}
        crowded={phase === 'second' || (isOver(phase) && Boolean(task.example))}
        onListen={onListen}
        gap={getGap(turn, state, peeking)}
      />
      <View key={task.id} testID="board" style={styles.board}>
        <Board
          task={task}
          answer={answer}
          state={state}
          onChange={onChange}
          onTake={onTake}
        />
      </View>
      {isOver(phase) && (
        <CardScrollView contentStyle={styles.outcome}>
          <OutcomeCard outcome={phase} summary={task.summary}>
            {showsSolution && <Solution task={task} onListen={onListen} />}
          </OutcomeCard>
        </CardScrollView>
      )}
    </Screen>
  );
}

function boardSaysItAll({ type, example }: Task): boolean {
  return (
    !example &&
    [
      'markKings',
      'swingSyllables',
      'sort',
      'capitalise',
      'matchPairs',
    ].includes(type)
  );
}

const styles = StyleSheet.create({
  outcome: { overflow: 'hidden' },
  board: { flexGrow: 1, zIndex: 1, marginTop: -4 },
});
