import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Appear } from '../../components';

type Props = { width: number; color: string };

export const ARC_HEIGHT = 26;

/** The swing under one syllable. */
function Arc({ width, color }: Props) {
  return (
    <Appear motion="swing" style={styles.arc}>
      <Svg width={width} height={ARC_HEIGHT}>
        <Path
          d={`M3 3C${width * 0.15} 29 ${width * 0.85} 29 ${width - 3} 3`}
          fill="none"
          stroke={color}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </Appear>
  );
}

export default memo(Arc);

const styles = StyleSheet.create({ arc: { transformOrigin: 'left' } });
