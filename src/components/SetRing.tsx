import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

type Props = { size: number; finished: boolean[] };

const STROKE = 6;
const GAP_ANGLE = 0.13;

/** One segment a set, coloured once the set is finished. */
export default function SetRing({ size, finished }: Props) {
  const radius = (size - STROKE) / 2;
  const step = (2 * Math.PI) / finished.length;
  const pointAt = (angle: number) =>
    `${size / 2 + radius * Math.sin(angle)} ${
      size / 2 - radius * Math.cos(angle)
    }`;
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      {finished.map((done, index) => (
        <Path
          key={index}
          d={`M${pointAt(
            index * step + GAP_ANGLE,
          )}A${radius} ${radius} 0 0 1 ${pointAt(
            (index + 1) * step - GAP_ANGLE,
          )}`}
          fill="none"
          stroke={done ? colors.progress : colors.track}
          strokeWidth={done ? STROKE : STROKE / 2}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
