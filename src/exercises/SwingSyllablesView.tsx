import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Appear, Card, Icon, Label, Tappable } from '../components';
import { splitAt } from '../content/blocks';
import { toggled } from '../rules/answers';
import { colors, fontSizes } from '../theme';
import Arc, { ARC_HEIGHT } from './parts/Arc';
import markColors from './parts/markColors';
import type { ViewProps } from './parts/types';
import useLetterCells from './parts/useLetterCells';

/** Syllables get arcs and building blocks get boxes, since they are different things. */
export default function SwingSyllablesView({
  task,
  answer,
  state,
  onChange,
}: ViewProps<'swingSyllables'>) {
  const { t } = useTranslation();
  const {
    word: { text, article },
    into,
  } = task.payload;
  const { cell, size } = useLetterCells(text.length);
  const { line, fill } = markColors[state];
  const height = Math.max(56, size * 1.5);
  const parts = answer.length ? splitAt(text, answer) : [];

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
        <View
          accessible
          role="img"
          aria-label={text}
          style={[styles.letters, { height }]}
        >
          {[...text].map((letter, index) => (
            <View key={index} style={[styles.cell, { width: cell }]}>
              <Label bold centered size={size} style={{ width: size * 1.2 }}>
                {letter}
              </Label>
            </View>
          ))}
        </View>
        {[...text].slice(1).map((_, index) => {
          const border = index + 1;
          const isCut = answer.includes(border);
          return (
            <Tappable
              key={border}
              role="checkbox"
              aria-checked={isCut}
              aria-label={t('board.gap', { letters: text.slice(0, border) })}
              disabled={state === 'solved'}
              onPress={() => onChange(cuts => toggled(cuts, border))}
              style={[styles.gap, { left: (border - 0.5) * cell, width: cell }]}
            >
              {!isCut && state !== 'solved' && (
                <View style={{ marginTop: height - 20 }}>
                  <Icon name="menu-up" color={colors.progress} />
                </View>
              )}
            </Tappable>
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
  letters: { flexDirection: 'row', alignItems: 'center' },
  cell: { alignItems: 'center' },
  part: { position: 'absolute', top: 0 },
  box: { marginHorizontal: 1, borderRadius: 8, borderWidth: 2 },
  gap: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' },
});
