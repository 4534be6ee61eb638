import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';
import { NODE_SIZE } from './TopicNode';

type Props = { width: number; towards: 'left' | 'right' };

const HEIGHT = 48;

/** The dotted way from one topic to the next. */
function PathBend({ width, towards }: Props) {
  const ends = [NODE_SIZE * 0.8, width - NODE_SIZE * 0.8];
  const [from, to] = towards === 'right' ? ends : ends.reverse();
  const pull = (to - from) * 0.15;
  return (
    <View aria-hidden style={styles.bend}>
      <Svg width={width} height={HEIGHT}>
        <Path
          d={`M${from} 4C${from + pull} ${HEIGHT - 8} ${to - pull} 8 ${to} ${
            HEIGHT - 4
          }`}
          fill="none"
          stroke={colors.track}
          strokeWidth={7}
          strokeLinecap="round"
          strokeDasharray="0.1 15"
        />
      </Svg>
    </View>
  );
}

export default memo(PathBend);

const styles = StyleSheet.create({
  bend: { marginTop: -16, marginBottom: -4, pointerEvents: 'none' },
});
