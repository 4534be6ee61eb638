import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fontSizes, layout } from '../theme';

export type Frame = ReturnType<typeof useFrame>;

/** The room that a screen's content has. */
export default function useFrame() {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isShort = height - top - bottom < layout.shortHeight;
  const isRoomy = !isShort && width >= layout.maxWidth;
  return {
    width: Math.min(width - left - right, layout.maxWidth) - 2 * layout.gutter,
    isShort,
    isRoomy,
    wordSize: isRoomy ? 36 : fontSizes.word,
  };
}
