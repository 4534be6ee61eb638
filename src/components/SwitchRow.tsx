import { StyleSheet, Switch, View } from 'react-native';
import { colors, fontSizes, layout } from '../theme';
import Label from './Label';
import Tappable from './Tappable';

type Props = {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

// Only the browser's switch reads these.
const inBrowser = { inert: true, activeThumbColor: colors.card };

/** The whole row is the control, since a bare switch is too small for a thumb. */
export default function SwitchRow({ label, hint, value, onChange }: Props) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Label bold>{label}</Label>
        <Label size={fontSizes.small} color={colors.quiet}>
          {hint}
        </Label>
      </View>
      <View aria-hidden style={styles.untouchable}>
        <Switch
          value={value}
          thumbColor={colors.card}
          trackColor={{ false: colors.disabled, true: colors.progress }}
          {...inBrowser}
        />
      </View>
    </Tappable>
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
  untouchable: { pointerEvents: 'none' },
});
