import child from '../../../../src/i18n/child';
import { colors } from '../../../../src/theme';
import { parseWord } from './notation';
import {
  between,
  edgesOf,
  label,
  picture,
  place,
  square,
  type Box,
  type Sprite,
} from './sprite';
import { wordSprites } from './word';

const LARGEST_SIZE = 112;

// In em.
const SPACE = 0.36;
const ROW_GAP = 0.44;
const LABEL_SIZE = 0.44;

/** A row at size 1, centred on 0,0. */
export function rowSprites(row: string): Sprite[] {
  const tokens = row.split(' ');
  const pictureSide = tokens.every(token => token.startsWith('@')) ? 1.9 : 1.4;
  let x = 0;
  const sprites = tokens.flatMap(token => {
    const own = tokenSprites(token, pictureSide);
    const { left, right } = edgesOf(own);
    const placed = place(own, x - left, 0);
    x += right - left + SPACE;
    return placed;
  });
  return place(sprites, -(x - SPACE) / 2, 0);
}

function tokenSprites(token: string, pictureSide: number): Sprite[] {
  if (token.startsWith('@')) {
    return [picture(token.slice(1), square(0, 0, pictureSide))];
  }
  if (token === '→') {
    const box = between(0, -0.12, 0.62, 0.26);
    return [{ key: 'arrow', look: { shape: 'arrow' }, ...box }];
  }
  return wordSprites(parseWord(token));
}

/** Names each block of a row, moving the names apart where blocks are narrow. */
export function withRoleNames(row: Sprite[]): Sprite[] {
  let free = -Infinity;
  let pushed = 0;
  const names = row.flatMap(({ look, x }) => {
    if (look.shape !== 'block') {
      return [];
    }
    const name = label(child.blocks[look.role], x, 1.16, LABEL_SIZE, {
      color: colors.quiet,
    });
    name.x = Math.max(x, free + name.width / 2);
    pushed = Math.max(pushed, name.x - x);
    free = name.x + name.width / 2 + LABEL_SIZE / 2;
    return name;
  });
  return [...row, ...place(names, -pushed / 2, 0)];
}

/** Puts rows under each other, as large as the area allows. */
export function stack(
  rows: Sprite[][],
  area: Box,
  largestSize = LARGEST_SIZE,
): Sprite[] {
  let y = 0;
  const sprites = rows.flatMap(row => {
    const { top, bottom } = edgesOf([...row, square(0, 0, 1.2)]);
    const placed = place(row, 0, y - top);
    y += bottom - top + ROW_GAP;
    return placed;
  });
  const height = y - ROW_GAP;
  const { left, right } = edgesOf(sprites);
  const size = Math.min(
    largestSize,
    area.width / (right - left),
    area.height / height,
  );
  return place(
    sprites,
    area.x - ((left + right) / 2) * size,
    area.y - (height / 2) * size,
    size,
  );
}
