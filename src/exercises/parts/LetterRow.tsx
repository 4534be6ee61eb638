import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../components';

type Props = {
  text: string;
  cellWidth: number;
  fontSize: number;
  height: number;
};

/** A word with one letter in each cell, which a screen reader reads as a whole. */
function LetterRow({ text, cellWidth, fontSize, height }: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={text}
      style={[styles.row, { height }]}
    >
      {[...text].map((letter, index) => (
        <View key={index} style={[styles.cell, { width: cellWidth }]}>
          <Label
            bold
            centered
            size={fontSize}
            style={{ width: fontSize * 1.2 }}
          >
            {letter}
          </Label>
        </View>
      ))}
    </View>
  );
}

export default memo(LetterRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { alignItems: 'center' },
});
