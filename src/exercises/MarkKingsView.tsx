import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggled } from '../rules/answers';
import { colors } from '../theme';
import Arc from './parts/Arc';
import KingCandidate from './parts/KingCandidate';
import markColors from './parts/markColors';
import type { ViewProps } from './parts/types';
import useLetterCells from './parts/useLetterCells';

export default function MarkKingsView({
  task,
  answer,
  state,
  disabled,
  onChange,
}: ViewProps<'markKings'>) {
  const { syllables } = task.payload;
  const entries = syllables.flat();
  const { cell, size } = useLetterCells(entries.join('').length);
  const crownedFill = state === 'open' ? colors.gold : markColors[state].fill;
  const toggleCrown = useCallback(
    (index: number) => onChange(marks => toggled(marks, index)),
    [onChange],
  );

  const renderEntry = (index: number) => (
    <KingCandidate
      key={index}
      letters={entries[index]}
      index={index}
      letterNumber={entries.slice(0, index).join('').length + 1}
      crownedFill={answer.includes(index) ? crownedFill : null}
      cellWidth={cell}
      fontSize={size}
      disabled={disabled}
      onToggle={toggleCrown}
    />
  );

  return (
    <View style={[styles.row, styles.board]}>
      {syllables.map((syllable, index) => {
        const first = syllables.slice(0, index).flat().length;
        return (
          <View key={index}>
            <View style={styles.row}>
              {syllable.map((_, entry) => renderEntry(first + entry))}
            </View>
            <Arc
              width={syllable.join('').length * cell}
              color={markColors[state].line}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    flexGrow: 1,
    maxHeight: 300,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row' },
});
