import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear, Card, Label } from '../components';
import { splitAt } from '../content/blocks';
import { toggled } from '../rules/answers';
import { colors, fontSizes } from '../theme';
import Arc, { ARC_HEIGHT } from './parts/Arc';
import CutButton from './parts/CutButton';
import LetterRow from './parts/LetterRow';
import markColors from './parts/markColors';
import type { ViewProps } from './parts/types';
import useLetterCells from './parts/useLetterCells';

/** Syllables get arcs and building blocks get boxes, since they are different things. */
export default function SwingSyllablesView({
  task,
  answer,
  state,
  disabled,
  onChange,
}: ViewProps<'swingSyllables'>) {
  const {
    word: { text, article },
    into,
  } = task.payload;
  const { cell, size } = useLetterCells(text.length);
  const { line, fill } = markColors[state];
  const height = Math.max(56, size * 1.5);
  const parts = answer.length ? splitAt(text, answer) : [];
  const toggleCut = useCallback(
    (index: number) => onChange(cuts => toggled(cuts, index)),
    [onChange],
  );

  return (
    <Card style={styles.card}>
      {article && (
        <Label size={fontSizes.lead} color={colors.quiet}>
          {article}
        </Label>
      )}
      <View style={{ height: height + ARC_HEIGHT }}>
        {parts.map((part, index) => {
          const left = (answer[index - 1] ?? 0) * cell;
          const width = part.length * cell;
          return (
            <View
              key={`${left} ${part}`}
              style={[styles.part, { left, width }]}
            >
              {into === 'syllables' ? (
                <View style={{ marginTop: height - 4 }}>
                  <Arc width={width} color={line} />
                </View>
              ) : (
                <Appear motion="swing">
                  <View
                    style={[
                      styles.box,
                      { height, borderColor: line, backgroundColor: fill },
                    ]}
                  />
                </Appear>
              )}
            </View>
          );
        })}
        <LetterRow
          text={text}
          cellWidth={cell}
          fontSize={size}
          height={height}
        />
        {[...text].slice(1).map((_, index) => {
          const cutIndex = index + 1;
          const isCut = answer.includes(cutIndex);
          return (
            <CutButton
              key={cutIndex}
              word={text}
              index={cutIndex}
              isCut={isCut}
              showsMarker={!isCut && state !== 'solved'}
              cellWidth={cell}
              rowHeight={height}
              disabled={disabled}
              onToggle={toggleCut}
            />
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingTop: 20,
    paddingBottom: 8,
  },
  part: { position: 'absolute', top: 0 },
  box: { marginHorizontal: 1, borderRadius: 8, borderWidth: 2 },
});
