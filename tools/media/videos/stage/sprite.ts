import type { BlockRole } from '../../../../src/content/types';
import { colors, textWidth } from '../../../../src/theme';

/** The side of the square picture, in pixels. */
export const SIDE = 720;

export type Look =
  | { shape: 'text'; text: string; color: string; bold: boolean }
  | { shape: 'picture'; name: string; mirrored?: boolean }
  | { shape: 'block'; role: BlockRole }
  | { shape: 'panel' | 'tile' | 'mark'; fill: string; dashes?: string }
  | { shape: 'pill'; fill: string }
  | { shape: 'arc' | 'arrow' | 'basket' };

/** An area, by its centre. */
export type Box = { x: number; y: number; width: number; height: number };

export type Sprite = Box & {
  /** A sprite glides into the next scene if that has the same key. */
  key: string;
  look: Look;
  /** How it comes and goes: by growing, as a stroke, or from an offset. */
  entry?: 'pop' | 'stroke' | [number, number];
  /** Sprites of a shape that come one by one take this many seconds each. */
  pace?: number;
  /** The key of a paced sprite whose turn it shares. */
  comesWith?: string;
  /** It jumps this high at every change of scene. */
  hop?: number;
  /** It may come as a copy of a sprite that stays. */
  copies?: boolean;
};

export type Scene = Sprite[];

export function between(
  left: number,
  top: number,
  right: number,
  bottom: number,
): Box {
  const [width, height] = [right - left, bottom - top];
  return { x: left + width / 2, y: top + height / 2, width, height };
}

export function square(x: number, y: number, side: number): Box {
  return { x, y, width: side, height: side };
}

export function label(
  text: string,
  x: number,
  y: number,
  size: number,
  { color = colors.ink, bold = true } = {},
): Sprite {
  return {
    key: `label ${text}`,
    look: { shape: 'text', text, color, bold },
    x,
    y,
    width: textWidth(text, size),
    height: size,
  };
}

export function picture(name: string, box: Box): Sprite {
  return {
    key: `picture ${name}`,
    look: { shape: 'picture', name },
    ...box,
    entry: 'pop',
    copies: true,
  };
}

export function panel(key: string, fill: string, box: Box): Sprite {
  return { key, look: { shape: 'panel', fill }, ...box };
}

export function pill(key: string, fill: string, box: Box): Sprite {
  return { key, look: { shape: 'pill', fill }, ...box };
}

export function place(
  sprites: Sprite[],
  x: number,
  y: number,
  scale = 1,
): Sprite[] {
  return sprites.map(sprite => ({
    ...sprite,
    x: x + sprite.x * scale,
    y: y + sprite.y * scale,
    width: sprite.width * scale,
    height: sprite.height * scale,
  }));
}

export function edgesOf(boxes: Box[]) {
  return {
    left: Math.min(...boxes.map(box => box.x - box.width / 2)),
    top: Math.min(...boxes.map(box => box.y - box.height / 2)),
    right: Math.max(...boxes.map(box => box.x + box.width / 2)),
    bottom: Math.max(...boxes.map(box => box.y + box.height / 2)),
  };
}
