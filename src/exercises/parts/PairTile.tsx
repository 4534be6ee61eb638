import { createContext, use, type Ref } from 'react';
import { View } from 'react-native';
import type { Piece } from '../../content/types';
import { colors } from '../../theme';
import markColors from './markColors';
import type { BoardState } from './types';
import WordTile from './WordTile';

type Props = {
  ref: Ref<View> | undefined;
  piece: Piece;
  fontSize: number;
  width: number;
  height: number;
  isHeld: boolean;
  isJoined: boolean;
};

const HELD_COLORS = { line: colors.title, fill: colors.gold };

/** A context, so that a check recolours the tiles without rendering their Draggables. */
export const BoardStateContext = createContext<BoardState>('open');

export default function PairTile({
  ref,
  piece,
  fontSize,
  width,
  height,
  isHeld,
  isJoined,
}: Props) {
  const state = use(BoardStateContext);
  const text = state === 'solved' ? piece.whole ?? piece.text : piece.text;
  return (
    <View ref={ref}>
      <WordTile
        piece={{ ...piece, text }}
        size={fontSize}
        room={width}
        marked={isHeld ? HELD_COLORS : isJoined && markColors[state]}
        style={{ width, height }}
      />
    </View>
  );
}
