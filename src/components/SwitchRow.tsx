import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, fontSizes, layout } from '../theme';
import Label from './Label';

type Props = {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export default function SwitchRow({ label, hint, value, onChange }: Props) {
  return (
    // The whole row takes a thumb; keyboards and screen readers use the switch.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Label aria-hidden bold>
          {label}
        </Label>
        <Label size={fontSizes.small} color={colors.quiet}>
          {hint}
        </Label>
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.card}
        trackColor={{ false: colors.disabled, true: colors.progress }}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
});
