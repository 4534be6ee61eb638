import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, layout, radii, shadows } from '../theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

const looks = {
  plain: { fill: colors.card, glyph: colors.ink },
  strong: { fill: colors.title, glyph: colors.card },
  soft: { fill: colors.ground, glyph: colors.title },
};

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: keyof typeof looks;
  size?: number;
  disabled?: boolean;
};

function RoundButton({
  icon,
  label,
  onPress,
  look = 'plain',
  size = layout.target,
  disabled,
}: Props) {
  const { fill, glyph } = looks[look];
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.round,
        look === 'plain' && styles.raised,
        disabled && styles.disabled,
        { backgroundColor: fill, width: size, height: size },
      ]}
    >
      <Icon name={icon} color={glyph} size={size * 0.56} />
    </Tappable>
  );
}

export default memo(RoundButton);

const styles = StyleSheet.create({
  round: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { boxShadow: shadows.card },
  disabled: { opacity: 0.3 },
});
