import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlockTile, Label, useFrame } from '../components';
import type { Piece } from '../content/types';
import { withTile } from '../rules/answers';
import { colors, radii } from '../theme';
import { getBuildWordLayout } from './buildWordLayout';
import AnswerBox from './parts/AnswerBox';
import Draggable from './parts/Draggable';
import type { ViewProps } from './parts/types';
import useDragBoard, { type Point } from './parts/useDragBoard';
import WordTile from './parts/WordTile';

const BOX = 'box';

/** All tiles are positioned in one parent, so that moving one does not remount it. */
export default function BuildWordView({
  task,
  answer,
  state,
  disabled,
  onChange,
  onTake,
}: ViewProps<'buildWord'>) {
  const { t } = useTranslation();
  const frame = useFrame();
  const board = useDragBoard();
  const [liftedTile, setLiftedTile] = useState(-1);
  const { tiles } = task.payload;
  const isSolved = state === 'solved';
  const layout = getBuildWordLayout(tiles, answer, frame);

  function drop(tile: number, finger: Point) {
    const slot =
      board.targetAt(finger, [BOX]) &&
      board.targetAt(finger, Object.keys(answer), Infinity);
    if (slot || answer.includes(tile)) {
      onChange(slots => withTile(slots, tile, slot ? Number(slot) : null));
    }
  }

  function tap(tile: number) {
    onTake(tiles[tile]);
    onChange(slots =>
      withTile(
        slots,
        tile,
        slots.includes(tile) ? null : slotFor(tile, slots, tiles),
      ),
    );
  }

  function renderTile(piece: Piece, tile: number) {
    const { text, role } = piece;
    const slot = answer.indexOf(tile);
    const isLaid = slot >= 0;
    if (isSolved && !isLaid) {
      return null;
    }
    const rect = isLaid ? layout.slots[slot] : layout.trayCells[tile];
    const fontSize = isLaid ? layout.slotFontSize : layout.trayFontSize;
    const shownText = isLaid ? layout.laidPieces[slot]!.text : text;
    return (
      <Draggable
        key={tile}
        board={board}
        id={String(tile)}
        location={slot}
        label={isLaid ? t('board.laid', { text, number: slot + 1 }) : text}
        onTop={liftedTile === tile}
        disabled={disabled}
        style={[styles.cell, rect]}
        onTap={() => tap(tile)}
        onLift={() => {
          setLiftedTile(tile);
          onTake(piece);
        }}
        onDrop={finger => drop(tile, finger)}
      >
        {role ? (
          <BlockTile
            text={shownText}
            role={role}
            size={fontSize}
            loose={!isLaid}
            lostCapital={shownText !== text}
          />
        ) : (
          <WordTile
            piece={piece}
            size={fontSize}
            room={frame.width}
            style={{ width: rect.width, height: rect.height - 6 }}
          />
        )}
      </Draggable>
    );
  }

  return (
    <View
      style={[
        !frame.isShort && styles.spaced,
        { height: isSolved ? layout.boxHeight : layout.boardHeight },
      ]}
    >
      <AnswerBox
        ref={board.target(BOX)}
        state={state}
        style={{ height: layout.boxHeight }}
      />
      {layout.article && (
        <View style={[styles.cell, layout.article.rect]}>
          <Label allowFontScaling={false} style={styles.article}>
            {layout.article.text}
          </Label>
        </View>
      )}
      {layout.slots.map((rect, slot) => (
        <View
          key={slot}
          collapsable={false}
          ref={board.target(String(slot))}
          testID={`slot-${slot}`}
          style={[styles.cell, rect]}
        >
          {answer[slot] === null && <View style={styles.emptySlot} />}
        </View>
      ))}
      {/* A laid tile keeps its tray cell, so that the others stay under the finger. */}
      {layout.trayCells.map(
        (rect, tile) =>
          !isSolved &&
          answer.includes(tile) && (
            <View key={tile} style={[styles.cell, styles.emptyCell, rect]} />
          ),
      )}
      {tiles.map(renderTile)}
    </View>
  );
}

/** A tapped tile takes the first free slot; in a full row, that of the last tile like it. */
function slotFor(
  tile: number,
  slots: (number | null)[],
  tiles: Piece[],
): number {
  const roles = slots.map(other => other !== null && tiles[other].role);
  const candidates = [
    slots.indexOf(null),
    roles.lastIndexOf(tiles[tile].role),
    slots.length - 1,
  ];
  return candidates.find(slot => slot >= 0)!;
}

const styles = StyleSheet.create({
  spaced: { marginTop: 4 },
  cell: { position: 'absolute', justifyContent: 'center' },
  article: { paddingTop: 6 },
  emptySlot: {
    flex: 1,
    marginHorizontal: 2,
    marginVertical: 4,
    borderRadius: 12,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.answerBorder,
  },
  emptyCell: { borderRadius: radii.tile, backgroundColor: colors.softFill },
});
