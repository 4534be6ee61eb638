import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OutcomeCard, Solution, TipCard } from '../components';
import type { Piece, Task } from '../content/types';
import { rulesOf, type Answer } from '../rules/answers';
import { isTyped } from '../rules/mistakes';
import { isOver, type Turn } from '../rules/run';
import { layout } from '../theme';
import Board from './Board';
import TaskCard from './TaskCard';

type Props = {
  turn: Turn;
  position: string;
  /** Shows a dictation's word in its gap, for want of its clip. */
  peeking?: boolean;
  notice?: ReactNode;
  onChange: (change: (answer: Answer) => Answer) => void;
  onListen: (text: string) => void;
  onTake: (piece: Piece) => void;
};

/** One task with its tip or its outcome. The board never scrolls; with large text, the rest does. */
export default function TaskView({
  turn,
  position,
  peeking,
  notice,
  onChange,
  onListen,
  onTake,
}: Props) {
  const { task, answer, phase, firstMistake, isChecked } = turn;
  const state = isOver(phase) ? 'solved' : isChecked ? 'wrong' : 'open';
  return (
    <>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.cards}>
        {phase === 'second' && firstMistake && (
          <TipCard tip={firstMistake.tip} onListen={onListen} />
        )}
        <TaskCard
          task={task}
          position={position}
          filling={fillingOf(turn, peeking)}
          state={state}
          crowded={phase !== 'first'}
          onListen={onListen}
        />
        {notice}
      </ScrollView>
      <View testID="board" style={styles.board}>
        <Board
          task={task}
          answer={answer}
          state={state}
          onChange={onChange}
          onTake={onTake}
        />
      </View>
      {isOver(phase) && (
        <ScrollView
          style={styles.scroller}
          contentContainerStyle={styles.outcome}
        >
          <OutcomeCard outcome={phase} summary={task.summary}>
            {!boardSaysItAll(task) && (
              <Solution task={task} onListen={onListen} />
            )}
          </OutcomeCard>
        </ScrollView>
      )}
    </>
  );
}

function fillingOf({ task, answer, phase }: Turn, peeking = false): string {
  if (task.type === 'listenWrite') {
    return peeking || isOver(phase) ? task.solution : '';
  }
  if (task.type === 'buildWord') {
    return isOver(phase)
      ? rulesOf(task).describe(task, rulesOf(task).solved(task))
      : '';
  }
  const fillsGap = task.type === 'chooseSpelling' || task.type === 'fillGap';
  return fillsGap && (isOver(phase) || !isTyped(task))
    ? String(answer).trim()
    : '';
}

function boardSaysItAll({ type, example }: Task): boolean {
  return (
    !example &&
    ['markKings', 'swingSyllables', 'sort', 'matchPairs'].includes(type)
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutters, so that the cards' shadows are not cut off.
  scroller: { flexGrow: 0, flexShrink: 1, marginHorizontal: -layout.gutter },
  cards: { gap: 8, paddingHorizontal: layout.gutter, paddingBottom: 6 },
  outcome: { paddingHorizontal: layout.gutter, overflow: 'hidden' },
  board: { flexGrow: 1, zIndex: 1, marginTop: -4 },
});
