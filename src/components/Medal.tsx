import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../theme';
import Picture from './Picture';

type Props = { picture?: string; size?: number };

export default function Medal({ picture = 'beaver', size = 92 }: Props) {
  return (
    <View style={[styles.medal, { width: size, height: size }]}>
      <Picture name={picture} size={size * 0.62} />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.gold,
    borderColor: colors.card,
    borderWidth: 5,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
  },
});
