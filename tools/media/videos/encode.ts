import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { WAV_FOLDER } from '../folders';
import { pixelsOf } from './raster';
import { SIDE } from './stage/sprite';
import type { Timeline } from './timeline';
import { soundtrack } from './voice';

type Frame = { tick: number; svg: string };

export const encoding = {
  ticksPerSecond: 25,
  /** A still picture is stored again after this many ticks. */
  longestHold: 5,
  colors: 'scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p',
  options: [
    '-c:v libx264 -preset medium -tune animation -crf 31 -g 1000 -level 3.1',
    '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
    '-fps_mode vfr -c:a aac -b:a 28k -movflags +faststart -bitexact',
  ].join(' '),
};

export async function encode(
  timeline: Timeline,
  stamp: string,
  file: string,
): Promise<void> {
  const draft = path.join(WAV_FOLDER, `${process.pid}.mp4`);
  const wav = `${draft}.wav`;
  await writeFile(wav, soundtrack(timeline.sounds, timeline.seconds));

  const frames = framesOf(timeline);
  const input = `-f rawvideo -pix_fmt rgba -s ${SIDE}x${SIDE} -framerate ${encoding.ticksPerSecond} -i -`;
  const ffmpeg = spawn(
    'ffmpeg',
    [
      ...`-y -v error ${input}`.split(' '),
      ...['-i', wav],
      ...['-vf', `setpts='${tickExpression(frames)}',${encoding.colors}`],
      ...encoding.options.split(' '),
      ...['-metadata', `comment=${stamp}`, draft],
    ],
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  const [[status]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(pictures(frames), ffmpeg.stdin),
  ]);
  if (status !== 0) {
    throw new Error(`ffmpeg could not make ${file}`);
  }
  // Moved only when whole, as half a file could already carry its stamp.
  await rename(draft, file);
  await rm(wav);
}

function framesOf({ seconds, frameAt }: Timeline): Frame[] {
  const lastTick = Math.floor(seconds * encoding.ticksPerSecond);
  const frames = [{ tick: 0, svg: frameAt(0) }];
  for (let tick = 1; tick <= lastTick; tick++) {
    const svg = frameAt(tick / encoding.ticksPerSecond);
    const shown = frames.at(-1)!;
    if (svg !== shown.svg) {
      frames.push({ tick, svg });
    } else if (
      tick - shown.tick === encoding.longestHold ||
      tick === lastTick
    ) {
      frames.push({ ...shown, tick });
    }
  }
  return frames;
}

/** The tick of frame number N, as a binary search in ffmpeg's formulas. */
function tickExpression(frames: Frame[], from = 0, to = frames.length): string {
  if (to - from === 1) {
    return String(frames[from].tick);
  }
  const middle = Math.floor((from + to) / 2);
  const earlier = tickExpression(frames, from, middle);
  const later = tickExpression(frames, middle, to);
  return `if(lt(N,${middle}),${earlier},${later})`;
}

function* pictures(frames: Frame[]): Generator<Buffer> {
  let drawn: { svg: string; pixels: Buffer } | undefined;
  for (const { svg } of frames) {
    if (svg !== drawn?.svg) {
      drawn = { svg, pixels: pixelsOf(svg) };
    }
    yield drawn.pixels;
  }
}
