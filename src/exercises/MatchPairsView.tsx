import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFrame } from '../components';
import type { Piece } from '../content/types';
import { without } from '../rules/answers';
import Draggable from './parts/Draggable';
import markColors from './parts/markColors';
import PairTile, { BoardStateContext } from './parts/PairTile';
import type { ViewProps } from './parts/types';
import useDragBoard from './parts/useDragBoard';
import { tileWidth } from './parts/WordTile';

const ROW_GAP = 6;
const MIN_LANE = 36;

export default function MatchPairsView({
  task,
  answer,
  state,
  disabled,
  onChange,
  onTake,
}: ViewProps<'matchPairs'>) {
  const { t } = useTranslation();
  const { width, wordSize, isShort } = useFrame();
  const board = useDragBoard();
  const [held, setHeld] = useState<string>();
  const { left, right } = task.payload;
  const [leftTexts, rightTexts] = [left, right].map(column =>
    column.map(piece => piece.text),
  );
  const isSolved = state === 'solved';

  const rowHeight = isShort ? 54 : 68;
  const middleOf = (row: number) => row * (rowHeight + ROW_GAP) + rowHeight / 2;
  const [leftNeed, rightNeed] = [left, right].map(column =>
    Math.max(...column.map(piece => tileWidth(piece, wordSize))),
  );
  const lane = Math.max(
    MIN_LANE,
    Math.min(width / 4, width - leftNeed - rightNeed - 16),
  );
  const leftWidth = Math.round(
    ((width - lane) * leftNeed) / (leftNeed + rightNeed),
  );

  const partnerOf = (text: string) =>
    answer[text] ?? leftTexts.find(other => answer[other] === text);
  const oppositeOf = (text: string) =>
    leftTexts.includes(text) ? rightTexts : leftTexts;

  function take(piece: Piece) {
    setHeld(piece.text);
    onTake(piece);
  }

  function join(one: string, other: string | undefined) {
    if (other) {
      const [from, to] = leftTexts.includes(one) ? [one, other] : [other, one];
      onChange(pairs => ({ ...without(pairs, partnerOf(to)), [from]: to }));
      setHeld(undefined);
    }
  }

  function tap(piece: Piece) {
    const { text } = piece;
    take(piece);
    if (held && oppositeOf(text).includes(held)) {
      join(text, held);
    } else if (partnerOf(text)) {
      onChange(pairs => without(without(pairs, text), partnerOf(text)));
    } else if (held === text) {
      setHeld(undefined);
    }
  }

  const renderColumn = (pieces: Piece[], room: number) => (
    <View
      collapsable={false}
      style={[
        styles.column,
        pieces.some(piece => piece.text === held) && styles.onTop,
      ]}
    >
      {pieces.map(piece => {
        const { text } = piece;
        const partner = partnerOf(text);
        const isHeld = held === text && !isSolved;
        return (
          <Draggable
            key={text}
            board={board}
            id={text}
            label={partner ? t('board.joined', { text, partner }) : text}
            selected={isHeld}
            onTop={isHeld}
            disabled={disabled}
            onTap={() => tap(piece)}
            onLift={() => take(piece)}
            onDrop={finger =>
              join(text, board.targetAt(finger, oppositeOf(text)))
            }
          >
            <PairTile
              ref={board.target(text)}
              piece={piece}
              fontSize={wordSize}
              width={room}
              height={rowHeight}
              isHeld={isHeld}
              isJoined={Boolean(partner)}
            />
          </Draggable>
        );
      })}
    </View>
  );

  const { line } = markColors[state];
  return (
    <View style={[styles.board, !isShort && styles.spaced]}>
      <BoardStateContext value={state}>
        {renderColumn(left, leftWidth)}
        <Svg
          width={lane}
          height={left.length * (rowHeight + ROW_GAP) - ROW_GAP}
        >
          {left.flatMap((_, row) =>
            [0, lane].map(x => (
              <Circle
                key={`${x} ${row}`}
                cx={x}
                cy={middleOf(row)}
                r={6}
                fill={line}
              />
            )),
          )}
          {Object.entries(answer).map(([from, to]) => {
            const [start, end] = [
              leftTexts.indexOf(from),
              rightTexts.indexOf(to),
            ].map(middleOf);
            return (
              <Path
                key={from}
                d={`M2 ${start}L${lane - 2} ${end}`}
                stroke={line}
                strokeWidth={4}
                strokeLinecap="round"
              />
            );
          })}
        </Svg>
        {renderColumn(right, width - lane - leftWidth)}
      </BoardStateContext>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexDirection: 'row' },
  spaced: { marginTop: 12 },
  column: { gap: ROW_GAP },
  onTop: { zIndex: 1 },
});
