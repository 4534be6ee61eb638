import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows } from '../theme';

export default function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    padding: 16,
  },
});
