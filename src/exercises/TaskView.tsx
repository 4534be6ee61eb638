import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Button,
  OutcomeCard,
  Screen,
  Solution,
  SoundHint,
  TipCard,
} from '../components';
import type { Piece, Task } from '../content/types';
import type { Answer } from '../rules/answers';
import { canCheck, isOver, type Turn } from '../rules/run';
import { layout } from '../theme';
import Board from './Board';
import gapFillings from './parts/gapFillings';
import TaskCard from './TaskCard';
import TaskHeader from './TaskHeader';

type Props = {
  turn: Turn;
  index: number;
  total: number;
  /** Shows a dictation's word in its gap, for want of its clip. */
  peeking?: boolean;
  /** Why a dictation cannot be heard. */
  silence?: 'muted' | 'soundOff' | null;
  resting?: boolean;
  banner?: ReactNode;
  onChange: (change: (answer: Answer) => Answer) => void;
  onListen: (text: string) => void;
  onTake: (piece: Piece) => void;
  onCheck: () => void;
  onNext: () => void;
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
  resting,
  banner,
  onChange,
  onListen,
  onTake,
  onCheck,
  onNext,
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
        isOver(phase) ? (
          <Button
            label={t('next')}
            look={phase === 'right' ? 'right' : 'main'}
            resting={resting}
            onPress={onNext}
          />
        ) : (
          <Button
            label={t('exercise.check')}
            disabled={!canCheck(turn)}
            resting={resting}
            onPress={onCheck}
          />
        )
      }
    >
      {banner}
      <ScrollView
        key={`cards ${task.id}`}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {phase === 'second' && firstMistake && (
          <TipCard tip={firstMistake.tip} onListen={onListen} />
        )}
        <TaskCard
          task={task}
          position={position}
          state={state}
          crowded={
            phase === 'second' || (isOver(phase) && Boolean(task.example))
          }
          onListen={onListen}
          {...gapFillings(turn, peeking)}
        />
        {silence && !isOver(phase) && <SoundHint cause={silence} />}
      </ScrollView>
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
        <ScrollView
          style={styles.scroller}
          contentContainerStyle={styles.outcome}
        >
          <OutcomeCard outcome={phase} summary={task.summary}>
            {showsSolution && <Solution task={task} onListen={onListen} />}
          </OutcomeCard>
        </ScrollView>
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
  // Reaches into the gutters, so that the cards' shadows are not cut off.
  scroller: { flexGrow: 0, flexShrink: 1, marginHorizontal: -layout.gutter },
  cards: { gap: 8, paddingHorizontal: layout.gutter, paddingBottom: 8 },
  outcome: { paddingHorizontal: layout.gutter, overflow: 'hidden' },
  board: { flexGrow: 1, zIndex: 1, marginTop: -4 },
});
