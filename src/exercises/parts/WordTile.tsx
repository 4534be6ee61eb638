import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Label, Picture } from '../../components';
import type { Piece } from '../../content/types';
import {
  colors,
  fittingSize,
  fontSizes,
  layout,
  longestWord,
  radii,
  shadows,
  textWidth,
} from '../../theme';

type Props = {
  piece: Piece;
  size: number;
  /** The widest the tile may be; a longer word shrinks to fit. */
  room: number;
  marked?: { line: string; fill: string } | false;
  style?: StyleProp<ViewStyle>;
};

const PICTURE = 34;
const SPEAKER = 18;
const GAP = 5;
const INSETS = 20;

function widthBesideText({ picture, article, mark }: Piece): number {
  return (
    INSETS +
    (picture ? PICTURE + GAP : 0) +
    (article ? textWidth(article, fontSizes.body) + GAP : 0) +
    (mark ? SPEAKER + GAP : 0)
  );
}

export function tileWidth(piece: Piece, size: number): number {
  return widthBesideText(piece) + textWidth(piece.text, size);
}

export default function WordTile({ piece, size, room, marked, style }: Props) {
  const { text, picture, article, mark } = piece;
  const textRoom = room - widthBesideText(piece);
  // A phrase wraps rather than shrink below reading size.
  const fitted = Math.max(
    fittingSize(text, textRoom, size),
    fittingSize(longestWord(text), textRoom, fontSizes.body),
  );
  return (
    <View
      style={[
        styles.tile,
        { maxWidth: room },
        marked && { borderColor: marked.line, backgroundColor: marked.fill },
        style,
      ]}
    >
      {picture && <Picture name={picture} size={PICTURE} />}
      {article && <Label allowFontScaling={false}>{article}</Label>}
      <Label
        bold
        centered
        size={fitted}
        allowFontScaling={false}
        style={styles.text}
      >
        {mark ? (
          <>
            {text.slice(0, mark[0])}
            <Label bold size={fitted} color={colors.help} style={styles.mark}>
              {text.slice(...mark)}
            </Label>
            {text.slice(mark[1])}
          </>
        ) : (
          text
        )}
      </Label>
      {mark && <Icon name="volume-high" size={SPEAKER} color={colors.title} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: layout.target,
    minWidth: layout.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: INSETS / 2 - 2,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  text: { flexShrink: 1 },
  mark: { textDecorationLine: 'underline' },
});
