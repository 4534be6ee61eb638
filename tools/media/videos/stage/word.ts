import type { BlockRole } from '../../../../src/content/types';
import { colors, textWidth } from '../../../../src/theme';
import type { Accent, Part, StageWord } from './notation';
import { between, label, picture, pill, square, type Sprite } from './sprite';

// Lengths in this file are in em, but the offsets of entries are in pixels.
const BODY_HEIGHT = 1.42;
const OPEN_PADDING = 0.28;
const SHAPED_PADDING = 0.46;
const JOINT_PADDING = 0.04;
const SEAM = 0.02;
const ACCENT_PADDING = 0.04;
const GAP_WIDTH = 0.86;

export const SYLLABLE_SECONDS = 0.6;

const entryByRole: Record<BlockRole, [number, number]> = {
  prefix: [-56, 0],
  stem: [0, -36],
  link: [0, -80],
  suffix: [56, 0],
  ending: [56, 0],
};

const colorByAccent: Record<Exclude<Accent, 'gap'>, string> = {
  crown: colors.help,
  mark: colors.right,
  short: colors.help,
  long: colors.title,
};

/** A word at size 1, starting at x = 0 and centred on y = 0. */
export function wordSprites(word: StageWord): Sprite[] {
  const sprites: Sprite[] = [];
  const syllableEnds = new Set<number>();
  const copies = word.swung || word.body === 'blocks' || isAccented(word);
  const arcKey = (syllable: number) =>
    `arc ${syllable} ${letterKeys(word.parts[0]).at(-1)}`;
  let x = 0;

  word.parts.forEach((part, partIndex) => {
    const keys = letterKeys(part);
    const [before, after] = paddingOf(word, partIndex);
    const motion: Partial<Sprite> = {
      entry: word.body === 'blocks' ? entryByRole[part.role] : [0, -20],
      copies: copies && part.role === 'stem',
    };
    const left = x;
    let letterIndex = 0;
    x += before;

    for (const { letters, accent, endsSyllable } of part.runs) {
      const [runLeft, runKey] = [x, keys[letterIndex]];
      const comesWith = word.swung ? arcKey(syllableEnds.size) : undefined;
      if (accent === 'gap') {
        x += GAP_WIDTH;
        letterIndex += letters.length;
      } else {
        const padding = accent === 'mark' ? ACCENT_PADDING : 0;
        const color = accent && colorByAccent[accent];
        x += padding;
        for (const letter of letters) {
          const width = textWidth(letter, 1);
          sprites.push({
            ...label(letter, x + width / 2, 0, 1, { color }),
            ...motion,
            key: keys[letterIndex++],
            comesWith,
          });
          x += width;
        }
        x += padding;
      }
      if (accent) {
        sprites.push({
          entry: motion.entry,
          comesWith,
          ...accentSprite(accent, runKey, runLeft, x),
        });
      }
      if (endsSyllable) {
        syllableEnds.add(x);
      }
    }

    if (word.body !== 'none') {
      x += after;
      sprites.push({
        key: `${word.body} ${part.role} ${keys[0]}`,
        look:
          word.body === 'tile'
            ? { shape: 'tile', fill: colors.answerBox }
            : { shape: 'block', role: part.role },
        ...between(left, -BODY_HEIGHT / 2, x, BODY_HEIGHT / 2),
        ...motion,
      });
      x += SEAM;
    }
  });

  if (word.swung) {
    sprites.push(...arcs([...syllableEnds.add(x)], arcKey));
  }
  if (word.picture) {
    sprites.push(picture(word.picture, square(x / 2, -2.05, 1.9)));
  }
  return sprites;
}

function isAccented({ parts }: StageWord): boolean {
  return parts.some(part => part.runs.some(run => run.accent));
}

/**
 * Parts that begin alike up to the letter after their first king share keys,
 * whatever their capitals and umlauts. So "Baum" turns into "Bäume" letter by
 * letter, while "Schnee" lends nothing to "Schuh".
 */
function letterKeys({ runs }: Part): string[] {
  const letters = runs
    .map(run => run.letters)
    .join('')
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '');
  const head = letters.match(/^[^aeiou]*[aeiou]+[a-zß]?/)?.[0] ?? letters;
  return [...letters].map(
    (_, index) => `letter ${head} ${letters.slice(0, index + 1)}`,
  );
}

function paddingOf({ body, parts }: StageWord, index: number): number[] {
  if (body === 'none') {
    return [0, 0];
  }
  const { role } = parts[index];
  if (role === 'link') {
    return [JOINT_PADDING * 2, JOINT_PADDING * 2];
  }
  const start = role === 'prefix' ? SHAPED_PADDING : OPEN_PADDING;
  const end =
    role === 'suffix' || role === 'ending' ? SHAPED_PADDING : OPEN_PADDING;
  const joint = role === 'suffix' ? OPEN_PADDING : JOINT_PADDING;
  return [
    index === 0 ? start : JOINT_PADDING,
    index === parts.length - 1 ? end : joint,
  ];
}

function accentSprite(
  accent: Accent,
  letterKey: string,
  left: number,
  right: number,
): Sprite {
  const key = `${accent} ${letterKey}`;
  const middle = (left + right) / 2;
  switch (accent) {
    case 'gap':
      return {
        key,
        look: {
          shape: 'mark',
          fill: colors.answerBox,
          dashes: colors.answerBorder,
        },
        ...between(left + 0.05, -0.52, right - 0.05, 0.54),
      };
    case 'mark':
      return {
        key,
        look: { shape: 'mark', fill: colors.rightFill },
        ...between(left, -0.56, right, 0.6),
      };
    case 'crown':
      return {
        key,
        look: { shape: 'picture', name: 'crown' },
        ...square(middle, -0.84, 0.72),
        entry: [0, -70],
        pace: SYLLABLE_SECONDS,
      };
    case 'short':
      return pill(key, colorByAccent.short, square(middle, 0.54, 0.2));
    case 'long':
      return pill(key, colorByAccent.long, between(left, 0.48, right, 0.6));
  }
}

function arcs(ends: number[], keyOf: (syllable: number) => string): Sprite[] {
  return ends.map((end, index) => ({
    key: keyOf(index),
    look: { shape: 'arc' },
    ...between((ends[index - 1] ?? 0) + 0.05, 0.66, end - 0.05, 1.02),
    entry: 'stroke',
    pace: SYLLABLE_SECONDS,
  }));
}
