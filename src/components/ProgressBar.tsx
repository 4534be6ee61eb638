import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';

type Props = { share: number; label: string };

export default function ProgressBar({ share, label }: Props) {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.softFill,
  },
  done: {
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.progress,
  },
});
