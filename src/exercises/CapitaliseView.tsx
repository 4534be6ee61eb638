import { StyleSheet, View } from 'react-native';
import { Tappable, useFrame } from '../components';
import { capitalised, toggled } from '../rules/answers';
import { layout } from '../theme';
import markColors from './parts/markColors';
import type { ViewProps } from './parts/types';
import WordTile, { tileWidth } from './parts/WordTile';

export default function CapitaliseView({
  task,
  answer,
  state,
  disabled,
  onChange,
}: ViewProps<'capitalise'>) {
  const { width, wordSize, isShort } = useFrame();
  return (
    <View style={[styles.sentence, !isShort && styles.spaced]}>
      {task.payload.words.map((word, index) => {
        const isMarked = answer.includes(index);
        const forms = [{ text: word }, { text: capitalised(word) }];
        // Wide enough for both forms, so that a tap never rewraps the sentence.
        const minWidth = Math.max(
          layout.target,
          ...forms.map(form => tileWidth(form, wordSize)),
        );
        return (
          <Tappable
            key={index}
            role="checkbox"
            aria-checked={isMarked}
            disabled={disabled}
            onPress={() => onChange(marks => toggled(marks, index))}
          >
            <WordTile
              piece={forms[Number(isMarked)]}
              size={wordSize}
              room={width}
              marked={isMarked && markColors[state]}
              style={{ minWidth }}
            />
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 8 },
  spaced: { marginTop: 12 },
});
