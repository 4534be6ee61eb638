import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Appear, Label, Picture, Tappable } from '../components';
import { toggled } from '../rules/answers';
import { colors, shadows } from '../theme';
import Arc from './parts/Arc';
import markColors from './parts/markColors';
import type { ViewProps } from './parts/types';
import useLetterCells from './parts/useLetterCells';

export default function MarkKingsView({
  task,
  answer,
  state,
  onChange,
}: ViewProps<'markKings'>) {
  const { t } = useTranslation();
  const { syllables } = task.payload;
  const entries = syllables.flat();
  const { cell, size } = useLetterCells(entries.join('').length);
  const crownedLook = {
    backgroundColor: state === 'open' ? colors.gold : markColors[state].fill,
  };

  // Both letters of a double king look like any other, and one tap crowns both.
  const renderEntry = (place: number) => {
    const isCrowned = answer.includes(place);
    const lettersBefore = entries.slice(0, place).join('').length;
    return (
      <View key={place} style={styles.entry}>
        <View style={[styles.crown, { height: size }]}>
          {isCrowned && (
            <Appear motion="drop">
              <Picture name="crown" size={size} />
            </Appear>
          )}
        </View>
        <View style={styles.row}>
          {[...entries[place]].map((letter, index) => (
            <Tappable
              key={index}
              role="checkbox"
              aria-checked={isCrowned}
              aria-label={t('board.letter', {
                letter,
                number: lettersBefore + index + 1,
              })}
              disabled={state === 'solved'}
              onPress={() => onChange(marks => toggled(marks, place))}
              style={[
                styles.letter,
                { width: cell - 2 },
                isCrowned && crownedLook,
              ]}
            >
              <Label bold centered size={size}>
                {letter}
              </Label>
            </Tappable>
          ))}
        </View>
      </View>
    );
  };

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
  entry: { alignItems: 'center', marginBottom: 4 },
  crown: { justifyContent: 'flex-end' },
  letter: {
    minHeight: 64,
    marginHorizontal: 1,
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
