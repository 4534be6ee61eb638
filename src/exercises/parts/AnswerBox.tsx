import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import markColors from './markColors';
import type { BoardState } from './types';

type Props = ComponentProps<typeof View> & {
  state: BoardState;
  ref?: React.Ref<View>;
};

export default function AnswerBox({ state, style, ...rest }: Props) {
  const { line, fill } = markColors[state];
  return (
    <View
      collapsable={false}
      {...rest}
      style={[
        styles.box,
        state !== 'open' && { borderColor: line, backgroundColor: fill },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.answerBorder,
    backgroundColor: colors.answerBox,
  },
});
