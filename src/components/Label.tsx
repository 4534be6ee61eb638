import { memo } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { colors, fonts, fontSizes } from '../theme';

type Props = TextProps & {
  size?: number;
  bold?: boolean;
  color?: string;
  centered?: boolean;
};

/** Large system text grows no text beyond this size. */
const LARGEST_SCALED = 28;
const LINE_HEIGHT_EM = 1.35;
/** Andika's ascent plus descent. */
const FONT_HEIGHT_EM = 1.61;

/**
 * When lineHeight is below the font's height, iOS takes the whole difference
 * off the top, which clips the dots of Ä, Ö and Ü. This centres the glyphs as
 * Android does, without changing the layout.
 */
function getIosBaselineStyle(fontSize: number) {
  const offset = (fontSize * (FONT_HEIGHT_EM - LINE_HEIGHT_EM)) / 2;
  return { paddingTop: offset, marginBottom: -offset };
}

function Label({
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
    lineHeight: Math.round(size * LINE_HEIGHT_EM),
    textAlign: centered ? ('center' as const) : undefined,
  };
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, LARGEST_SCALED / size)}
      {...rest}
      style={[look, Platform.OS === 'ios' && getIosBaselineStyle(size), style]}
    />
  );
}

export default memo(Label);
