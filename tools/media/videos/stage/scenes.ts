import { colors } from '../../../../src/theme';
import { paragraph } from './paragraph';
import { rowSprites, stack, withRoleNames } from './rows';
import {
  SIDE,
  between,
  label,
  panel,
  picture,
  pill,
  place,
  square,
  type Scene,
  type Sprite,
} from './sprite';

const MIDDLE = SIDE / 2;
const THINKING_SECONDS = 5;

const card = panel('card', colors.card, between(16, 84, 704, 544));
const cardInside = between(48, 112, 672, 516);

/** Rows of words, blocks and pictures. */
export function words(...rows: string[]): Scene {
  return [card, ...stack(rows.map(rowSprites), cardInside)];
}

/** Rows whose last one has its blocks named. */
export function named(...rows: string[]): Scene {
  const drawn = rows
    .map(rowSprites)
    .map((row, index) =>
      index === rows.length - 1 ? withRoleNames(row) : row,
    );
  return [card, ...stack(drawn, cardInside)];
}

/** Rows whose first common letters stand in one column. */
export function family(...rows: string[]): Scene {
  const drawn = rows.map(rowSprites);
  const isShared = ({ key }: Sprite) =>
    drawn.every(row => row.some(sprite => sprite.key === key));
  const aligned = drawn.map(row => {
    const anchor = row.find(isShared);
    if (!anchor) {
      throw new Error(`Nothing in common: ${rows.join(', ')}`);
    }
    return place(row, -anchor.x, 0);
  });
  return [card, ...stack(aligned, cardInside)];
}

/** The beaver, thinking of the rows. */
export function story(...rows: string[]): Scene {
  return [
    card,
    panel('thought', colors.ground, between(204, 104, 684, 404)),
    pill('thought trail', colors.ground, square(310, 434, 40)),
    pill('thought trail', colors.ground, square(268, 452, 22)),
    {
      ...picture('beaver', square(134, 428, 210)),
      look: { shape: 'picture', name: 'beaver', mirrored: true },
      hop: 22,
    },
    ...stack(rows.map(rowSprites), between(244, 124, 660, 384)),
  ];
}

/** Baskets by their names with the words inside, and a word still to sort. */
export function baskets(
  contents: Record<string, string[]>,
  ...waiting: string[]
): Scene {
  const all = Object.entries(contents);
  const width = 660 / all.length;
  const drawn = all.flatMap(([name, rows], index): Sprite[] => {
    const [left, right] = [36 + index * width, 24 + (index + 1) * width];
    const box = between(left, 290, right, 526);
    return [
      { key: `basket ${name}`, look: { shape: 'basket' }, ...box },
      label(name, box.x, 318, 42),
      ...stack(
        rows.map(rowSprites),
        between(left + 24, 362, right - 24, 512),
        52,
      ),
    ];
  });
  return [
    card,
    ...drawn,
    ...stack(waiting.map(rowSprites), between(48, 112, 672, 262)),
  ];
}

/** A question to the child; once `counting`, a dot fills each second. */
export function question(rows: string[], counting: boolean): Scene {
  const dots = Array.from({ length: THINKING_SECONDS }, (_, index) =>
    square(476 + index * 44, 134, 28),
  );
  return [
    card,
    pill('chip', colors.help, between(44, 104, 264, 164)),
    label('Jetzt du!', 154, 134, 38, { color: colors.card }),
    ...dots.map(dot => pill('second left', colors.softFill, dot)),
    ...(counting ? dots : []).map(
      (dot): Sprite => ({
        ...pill('second gone', colors.help, dot),
        entry: 'pop',
        pace: 1,
      }),
    ),
    ...stack(rows.map(rowSprites), between(48, 192, 672, 516)),
  ];
}

/** The sentence to remember, under a last example. */
export function motto(sentence: string, row: string): Scene {
  return [
    { ...card, ...between(16, 84, 704, 356) },
    panel('motto', colors.title, between(16, 372, 704, 704)),
    picture('light-bulb', square(256, 426, 56)),
    label('Merke dir', MIDDLE + 30, 428, 40, {
      color: colors.card,
      bold: false,
    }),
    ...paragraph(sentence, between(40, 468, 680, 684), { color: colors.card }),
    ...stack([rowSprites(row)], between(48, 110, 672, 332)),
  ];
}

/** What stands around every scene. */
export function surround(title: string, caption: string): Scene {
  const heading = label(title, 0, 44, 38, { color: colors.title });
  return [
    pill('badge', colors.gold, square(50, 43, 62)),
    picture('beaver', square(50, 43, 44)),
    ...place([heading], 92 + heading.width / 2, 0),
    ...(caption
      ? paragraph(caption, between(16, 554, 704, 708), { bold: false })
      : []),
  ];
}
