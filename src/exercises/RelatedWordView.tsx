import { StyleSheet, View } from 'react-native';
import { Icon, Label, useFrame } from '../components';
import { colors } from '../theme';
import AnswerBox from './parts/AnswerBox';
import markColors from './parts/markColors';
import Options from './parts/Options';
import type { ViewProps } from './parts/types';

export default function RelatedWordView(props: ViewProps<'relatedWord'>) {
  const { answer, state } = props;
  const { wordSize } = useFrame();
  return (
    <View style={styles.board}>
      <AnswerBox state={state} style={styles.relative}>
        <Icon
          name="arrow-right-bottom-bold"
          size={28}
          color={markColors[state].line}
        />
        <Label bold size={wordSize} color={answer ? colors.ink : colors.title}>
          {answer || '?'}
        </Label>
      </AnswerBox>
      {state !== 'solved' && <Options {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { gap: 8 },
  relative: { gap: 8 },
});
