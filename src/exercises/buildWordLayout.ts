import { blockHeight, blockWidth, type Frame } from '../components';
import type { Piece } from '../content/types';
import { joinTiles } from '../rules/answers';
import { fontSizes, layout } from '../theme';
import { tileWidth } from './parts/WordTile';

type Rect = { left: number; top: number; width: number; height: number };

const ARTICLE_WIDTH = 38;
const EMPTY_SLOT_WIDTH = 60;
/** Syllables are short, so their tiles can be larger. */
const SYLLABLE_BOOST = 4;
const BOX_INSETS = 20;
const SLOT_GAP = 1;
const TRAY_COLUMN_GAP = 10;
const TRAY_ROW_GAP = 6;

function getPieceWidth(piece: Piece | null, fontSize: number, loose = false) {
  if (!piece) {
    return EMPTY_SLOT_WIDTH;
  }
  const { text, role } = piece;
  return role
    ? blockWidth({ text, role }, fontSize, loose)
    : Math.max(layout.target, tileWidth({ text }, fontSize)) + (loose ? 12 : 0);
}

function getRowWidth(widths: number[], gap: number): number {
  return widths.reduce((sum, width) => sum + width + gap, -gap);
}

/** Lays out items of the given `widths` in one row, centred in `bounds`. */
function centerRow(widths: number[], gap: number, bounds: Rect): Rect[] {
  let left = bounds.left + (bounds.width - getRowWidth(widths, gap)) / 2;
  return widths.map(width => {
    const rect = { ...bounds, left, width };
    left += width + gap;
    return rect;
  });
}

function wrapRows(widths: number[], gap: number, maxWidth: number): number[][] {
  const rows: number[][] = [];
  for (const width of widths) {
    const row = rows.at(-1);
    if (row && getRowWidth([...row, width], gap) <= maxWidth) {
      row.push(width);
    } else {
      rows.push([width]);
    }
  }
  return rows;
}

/** The largest font size up to `maxSize` at which `pieces` fit `maxWidth`. */
function fitFontSize(
  pieces: (Piece | null)[],
  maxWidth: number,
  maxSize: number,
): number {
  const widths = pieces.map(piece => getPieceWidth(piece, maxSize));
  return getRowWidth(widths, 0) <= maxWidth || maxSize <= fontSizes.small
    ? maxSize
    : fitFontSize(pieces, maxWidth, maxSize - 1);
}

/** The piece in each slot as it is drawn, or null for an empty slot. */
function getLaidPieces(tiles: Piece[], answer: (number | null)[]) {
  const pieces = answer.map(tile => (tile === null ? null : tiles[tile]));
  const joinedTexts = joinTiles(pieces.map(piece => piece?.text ?? ''));
  return pieces.map((piece, slot) =>
    piece?.role ? { ...piece, text: joinedTexts[slot] } : piece,
  );
}

/**
 * Positions of the answer box, its slots and the tray's cells, relative to the
 * board. `answer` has each slot's index into `tiles`, or null.
 */
export function getBuildWordLayout(
  tiles: Piece[],
  answer: (number | null)[],
  { width, wordSize, isShort }: Frame,
) {
  const trayFontSize = wordSize + (tiles[0].role ? 0 : SYLLABLE_BOOST);
  const height = blockHeight(trayFontSize);
  const boxHeight = height + (isShort ? 20 : 48);

  const laidPieces = getLaidPieces(tiles, answer);
  // The article comes from the last noun.
  const article = laidPieces.at(-1)?.article;
  const articleWidth = article ? ARTICLE_WIDTH + SLOT_GAP : 0;
  const slotFontSize = fitFontSize(
    laidPieces,
    width - BOX_INSETS - (article ? ARTICLE_WIDTH : 0),
    trayFontSize,
  );
  const slots = centerRow(
    laidPieces.map(piece => getPieceWidth(piece, slotFontSize)),
    SLOT_GAP,
    {
      left: articleWidth,
      top: (boxHeight - height) / 2,
      width: width - articleWidth,
      height,
    },
  );

  const trayTop = boxHeight + (isShort ? 10 : 20);
  const trayCells = wrapRows(
    tiles.map(piece => getPieceWidth(piece, trayFontSize, true)),
    TRAY_COLUMN_GAP,
    width,
  ).flatMap((widths, rowIndex) =>
    centerRow(widths, TRAY_COLUMN_GAP, {
      left: 0,
      top: trayTop + rowIndex * (height + TRAY_ROW_GAP),
      width,
      height,
    }),
  );

  return {
    boxHeight,
    boardHeight: trayCells.at(-1)!.top + height,
    article: article
      ? {
          text: article,
          rect: {
            ...slots[0],
            left: slots[0].left - articleWidth,
            width: ARTICLE_WIDTH,
          },
        }
      : null,
    laidPieces,
    slots,
    slotFontSize,
    trayCells,
    trayFontSize,
  };
}
