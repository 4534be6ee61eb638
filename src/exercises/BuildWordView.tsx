import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  blockHeight,
  BlockTile,
  blockWidth,
  Label,
  useFrame,
} from '../components';
import type { Piece } from '../content/types';
import { joinTiles, withTile } from '../rules/answers';
import { colors, fontSizes, layout, radii } from '../theme';
import AnswerBox from './parts/AnswerBox';
import Draggable from './parts/Draggable';
import type { ViewProps } from './parts/types';
import useDragBoard, { type Point } from './parts/useDragBoard';
import WordTile, { tileWidth } from './parts/WordTile';

/** Syllables are short, so their tiles can be larger. */
const SYLLABLE_BOOST = 4;
const BOX = 'box';
const BOX_INSETS = 20;
const ARTICLE_WIDTH = 38;

export default function BuildWordView({
  task,
  answer,
  state,
  onChange,
  onTake,
}: ViewProps<'buildWord'>) {
  const { t } = useTranslation();
  const { width, wordSize, isShort } = useFrame();
  const tileSize = wordSize + (task.payload.tiles[0].role ? 0 : SYLLABLE_BOOST);
  const board = useDragBoard();
  const [lifted, setLifted] = useState(-1);
  const { tiles } = task.payload;
  const laid = answer.map(tile => (tile === null ? { text: '' } : tiles[tile]));
  const joined = joinTiles(laid.map(piece => piece.text));
  // The article comes from the last noun.
  const { article } = laid.at(-1)!;
  const laidSize = sizeToFit(
    laid,
    width - BOX_INSETS - (article ? ARTICLE_WIDTH : 0),
    tileSize,
  );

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

  function renderTile(tile: number, slot?: number) {
    const { text, role } = tiles[tile];
    const isLaid = slot !== undefined;
    const shown = isLaid && role ? joined[slot] : text;
    const size = isLaid ? laidSize : tileSize;
    return (
      <Draggable
        key={tile}
        board={board}
        id={String(tile)}
        label={isLaid ? t('board.laid', { text, number: slot + 1 }) : text}
        onTop={lifted === tile}
        disabled={state === 'solved'}
        onTap={() => tap(tile)}
        onLift={() => {
          setLifted(tile);
          onTake(tiles[tile]);
        }}
        onDrop={finger => drop(tile, finger)}
      >
        {role ? (
          <BlockTile
            text={shown}
            role={role}
            size={size}
            loose={!isLaid}
            lostCapital={shown !== text}
          />
        ) : (
          <WordTile
            piece={tiles[tile]}
            size={size}
            room={width}
            style={{
              height: height - 6,
              width: widthOf(tiles[tile], size, !isLaid),
            }}
          />
        )}
      </Draggable>
    );
  }

  const height = blockHeight(tileSize);
  return (
    <View style={[styles.board, !isShort && styles.spaced]}>
      <AnswerBox
        ref={board.target(BOX)}
        role="group"
        aria-label={t('board.word')}
        state={state}
        style={[
          styles.box,
          { height: height + (isShort ? 20 : 48) },
          answer.includes(lifted) && styles.onTop,
        ]}
      >
        {article && (
          <Label allowFontScaling={false} style={styles.article}>
            {article}
          </Label>
        )}
        {answer.map((tile, slot) => (
          <View
            key={slot}
            collapsable={false}
            ref={board.target(String(slot))}
            testID={`slot-${slot}`}
            style={tile === lifted && styles.onTop}
          >
            {tile === null ? (
              <View style={[styles.emptySlot, { height: height - 8 }]} />
            ) : (
              renderTile(tile, slot)
            )}
          </View>
        ))}
      </AnswerBox>
      {state !== 'solved' && (
        <View style={styles.tray}>
          {tiles.map((piece, tile) =>
            answer.includes(tile) ? (
              // A laid tile keeps its place, so that the others stay under the finger.
              <View
                key={tile}
                style={[
                  styles.hollow,
                  { width: widthOf(piece, tileSize, true), height },
                ]}
              />
            ) : (
              <View
                key={tile}
                collapsable={false}
                style={[
                  styles.place,
                  { width: widthOf(piece, tileSize, true), height },
                  tile === lifted && styles.onTop,
                ]}
              >
                {renderTile(tile)}
              </View>
            ),
          )}
        </View>
      )}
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

const EMPTY_SLOT_WIDTH = 60;

function widthOf({ text, role }: Piece, size: number, loose = false): number {
  if (!text) {
    return EMPTY_SLOT_WIDTH;
  }
  return role
    ? blockWidth({ text, role }, size, loose)
    : Math.max(layout.target, tileWidth({ text }, size)) + (loose ? 12 : 0);
}

function sizeToFit(pieces: Piece[], room: number, size: number): number {
  const total = pieces.reduce((sum, piece) => sum + widthOf(piece, size), 0);
  return total <= room || size <= fontSizes.small
    ? size
    : sizeToFit(pieces, room, size - 1);
}

const styles = StyleSheet.create({
  board: { gap: 10 },
  spaced: { gap: 20, marginTop: 4 },
  box: { gap: 1 },
  article: { width: ARTICLE_WIDTH, paddingTop: 6 },
  emptySlot: {
    width: EMPTY_SLOT_WIDTH - 4,
    marginHorizontal: 2,
    borderRadius: 12,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.answerBorder,
  },
  tray: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 10,
    rowGap: 6,
  },
  place: { justifyContent: 'center' },
  hollow: { borderRadius: radii.tile, backgroundColor: colors.softFill },
  onTop: { zIndex: 1 },
});
