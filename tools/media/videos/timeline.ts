import type { Line } from './lines';
import { drawFrame } from './stage/draw';
import { transition, type Transition } from './stage/motion';
import { story, surround } from './stage/scenes';
import type { Scene } from './stage/sprite';
import { SYLLABLE_SECONDS } from './stage/word';
import { secondsOf, type Take, type TimedSound } from './voice';

export type Timeline = {
  seconds: number;
  sounds: TimedSound[];
  /** The SVG of the picture at that time. */
  frameAt: (time: number) => string;
};

// In seconds.
const OPENING = 0.5;
const BREATH = 0.8;
/** The least time to look at a finished scene before the next line. */
const DWELL = 1.5;
const CLOSING = 0.6;
/** A scene starts this much before its word, so that it lands on it. */
const LEAD = 0.3;

export function timelineOf(
  title: string,
  lines: Line[],
  takes: Take[],
): Timeline {
  const sounds: TimedSound[] = [];
  const captions: { start: number; sprites: Scene }[] = [];
  const changes: { start: number; motion: Transition }[] = [];
  let scene = story();
  let settled = 0;
  let now = OPENING;

  lines.forEach(({ caption, cues }, index) => {
    const { speech, secondsLeft, syllables } = takes[index];
    const end = now + secondsOf(speech);
    sounds.push({ start: now, sound: speech });
    captions.push({ start: now - LEAD, sprites: surround(title, caption) });

    for (const [turn, cue] of cues.entries()) {
      const due = cue.speechLeft ? end - secondsLeft[turn] - LEAD : end + LEAD;
      const start = Math.max(settled, due);
      const motion = transition(scene, cue.scene);
      changes.push({ start, motion });
      settled = start + motion.seconds;
      scene = cue.scene;
    }

    const { start, motion } = changes.at(-1)!;
    syllables.forEach((sound, turn) =>
      sounds.push({
        start: start + motion.entersAt + turn * SYLLABLE_SECONDS,
        sound,
      }),
    );
    now = Math.max(end + BREATH, settled + DWELL);
  });

  return {
    seconds: now + CLOSING,
    sounds,
    frameAt: time => {
      const { start, motion } = latest(changes, time);
      const { sprites } = latest(captions, time);
      return drawFrame([...sprites, ...motion.at(time - start)]);
    },
  };
}

function latest<T extends { start: number }>(events: T[], time: number): T {
  return events.filter(({ start }) => start <= time).at(-1) ?? events[0];
}
