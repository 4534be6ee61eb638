import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, layout, radii } from '../theme';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Tappable from './Tappable';

const looks = {
  main: { fill: colors.button, text: colors.card },
  soft: { fill: colors.softFill, text: colors.ink },
  right: { fill: colors.right, text: colors.card },
  danger: { fill: colors.danger, text: colors.card },
  help: { fill: colors.helpFill, text: colors.help },
};

type Props = {
  label: string;
  onPress: () => void;
  look?: keyof typeof looks;
  icon?: IconName;
  small?: boolean;
  disabled?: boolean;
  /** Ignores presses. Unlike `disabled`, it keeps the button's look and focus. */
  resting?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  look = 'main',
  icon,
  small,
  disabled,
  resting,
  style,
}: Props) {
  const { fill, text } = looks[look];

  function handlePress() {
    if (!resting) {
      onPress();
    }
  }

  return (
    <Tappable
      onPress={handlePress}
      disabled={disabled}
      style={[
        styles.pill,
        small && styles.small,
        resting && styles.noPointerEvents,
        { backgroundColor: disabled ? colors.disabled : fill },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={text} size={22} />}
      <Label
        bold
        centered
        color={text}
        size={small ? 18 : 20}
        style={styles.label}
      >
        {label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 56,
    paddingHorizontal: 24,
    paddingVertical: 6,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  small: { minHeight: layout.target, paddingHorizontal: 16, gap: 4 },
  noPointerEvents: { pointerEvents: 'none' },
  label: { flexShrink: 1 },
});
