import { Text, type TextProps } from 'react-native';
import { colors, fonts, fontSizes } from '../theme';

type Props = TextProps & {
  size?: number;
  bold?: boolean;
  color?: string;
  centered?: boolean;
};

/** Large system text grows no text beyond this size. */
const LARGEST_SCALED = 28;

export default function Label({
  size = fontSizes.body,
  bold,
  color = colors.ink,
  centered,
  style,
  ...rest
}: Props) {
  const look = {
    color,
    fontFamily: bold ? fonts.bold : fonts.regular,
    fontSize: size,
    lineHeight: Math.round(size * 1.35),
    textAlign: centered ? ('center' as const) : undefined,
  };
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, LARGEST_SCALED / size)}
      {...rest}
      style={[look, style]}
    />
  );
}
