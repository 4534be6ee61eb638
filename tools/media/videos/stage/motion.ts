import { isDeepStrictEqual } from 'node:util';
import type { Scene, Sprite } from './sprite';

/** A sprite at one moment. `stroke` is the share of a line drawn so far. */
export type Pose = Sprite & {
  opacity?: number;
  scale?: number;
  stroke?: number;
};

type Motion = { seconds: number; at: (time: number) => Pose[] };

export type Transition = Motion & { entersAt: number };

// In seconds.
const LEAVE = 0.16;
const GLIDE = 0.52;
const ENTER = 0.32;
const CHANGE = 0.48;

/** The way from one scene to the next: leave, glide, then enter. */
export function transition(before: Scene, after: Scene): Transition {
  const origins = findOrigins(before, after);
  const kept = new Set(origins.values());
  const leaving = before.filter(sprite => !kept.has(sprite)).map(leave);
  const moves = [...origins].some(([to, from]) => distance(from, to) > 12);
  const start = moves ? GLIDE * 0.7 : Math.min(leaving.length, 1) * LEAVE;

  const turns = turnsOf(after.filter(sprite => !origins.has(sprite)));
  const coming = after.map(sprite => {
    const origin = origins.get(sprite);
    const leader = after.find(({ key }) => key === sprite.comesWith) ?? sprite;
    const turn = turns.get(leader) ?? turns.get(sprite) ?? 0;
    return origin ? glide(origin, sprite) : enter(sprite, start + turn);
  });

  const motions = [...leaving, ...coming];
  return {
    entersAt: start,
    seconds: Math.max(...motions.map(motion => motion.seconds)),
    at: time => motions.flatMap(motion => motion.at(time)),
  };
}

/** Pairs sprites of the same key, the nearest first. */
function findOrigins(before: Scene, after: Scene): Map<Sprite, Sprite> {
  const pairs = after
    .flatMap(to =>
      before.filter(({ key }) => key === to.key).map(from => ({ from, to })),
    )
    .sort((a, b) => distance(a.from, a.to) - distance(b.from, b.to));
  const origins = new Map<Sprite, Sprite>();
  const taken = new Set<Sprite>();
  for (const mayCopy of [false, true]) {
    for (const { from, to } of pairs) {
      if (!origins.has(to) && (!taken.has(from) || (mayCopy && to.copies))) {
        origins.set(to, from);
        taken.add(from);
      }
    }
  }
  return origins;
}

/** How long each paced sprite waits for those of its shape before it. */
function turnsOf(entering: Sprite[]): Map<Sprite, number> {
  const turns = new Map<Sprite, number>();
  const nextByShape = new Map<string, number>();
  for (const sprite of entering) {
    if (sprite.pace) {
      const turn = nextByShape.get(sprite.look.shape) ?? 0;
      turns.set(sprite, turn);
      nextByShape.set(sprite.look.shape, turn + sprite.pace);
    }
  }
  return turns;
}

function leave(sprite: Sprite): Motion {
  return {
    seconds: LEAVE,
    at: time => (time < LEAVE ? [partlyThere(sprite, 1 - time / LEAVE)] : []),
  };
}

function enter(sprite: Sprite, start: number): Motion {
  const length = sprite.entry === 'stroke' ? sprite.pace ?? ENTER : ENTER;
  return {
    seconds: start + Math.max(length, sprite.pace ?? 0),
    at: time =>
      time > start ? [partlyThere(sprite, share(time - start, length))] : [],
  };
}

function partlyThere(sprite: Sprite, presence: number): Pose {
  const { entry = [0, 0] } = sprite;
  if (entry === 'stroke') {
    return { ...sprite, stroke: smooth(presence) };
  }
  const away = 1 - presence;
  if (entry === 'pop') {
    return { ...sprite, scale: 1 - away ** 3 };
  }
  return {
    ...sprite,
    x: sprite.x + Math.round(entry[0] * away ** 2),
    y: sprite.y + Math.round(entry[1] * away ** 2),
    opacity: share(presence, 0.4),
  };
}

function glide(from: Sprite, to: Sprite): Motion {
  const rise = to.hop ?? swerve(from, to);
  const boxAt = (time: number) => {
    const way = smooth(share(time, GLIDE));
    return {
      x: mix(from.x, to.x, way),
      y: mix(from.y, to.y, way) - rise * 4 * way * (1 - way),
      width: mix(from.width, to.width, way),
      height: mix(from.height, to.height, way),
    };
  };
  const [oldText, newText] = [textOf(from), textOf(to)];
  if (oldText === newText) {
    return {
      seconds: isDeepStrictEqual(from, to) && !to.hop ? 0 : GLIDE,
      at: time => [{ ...(time < GLIDE / 2 ? from : to), ...boxAt(time) }],
    };
  }

  // A letter changes as it lands, so a wrong spelling never stands still.
  const start = GLIDE * 0.45;
  const growth = heightOf(newText) / heightOf(oldText);
  return {
    seconds: start + CHANGE,
    at: time => {
      const way = smooth(share(time - start, CHANGE));
      const opacity = share(way - 0.5, 0.4);
      const box = boxAt(time);
      return [
        { ...from, ...box, scale: mix(1, growth, way), opacity: 1 - opacity },
        { ...to, ...box, scale: mix(1 / growth, 1, way), opacity },
      ];
    },
  };
}

/** Words that swap places in a row pass above and below each other. */
function swerve(from: Sprite, to: Sprite): number {
  const staysInRow = Math.hypot(to.y - from.y, to.height - from.height) < 2;
  const sideways = staysInRow ? to.x - from.x : 0;
  return -Math.sign(sideways) * 56 * share(Math.abs(sideways) - 110, 110);
}

function textOf({ look }: Sprite): string {
  return look.shape === 'text' ? look.text : '';
}

function heightOf(letter: string): number {
  return letter === letter.toLowerCase() ? 0.7 : 1;
}

function distance(a: Sprite, b: Sprite): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function share(part: number, whole: number): number {
  return Math.min(1, Math.max(0, part / whole));
}

function smooth(way: number): number {
  return way * way * (3 - 2 * way);
}

function mix(from: number, to: number, way: number): number {
  return from + (to - from) * way;
}
