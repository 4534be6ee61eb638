/* Mono sound as samples from -1 to 1. */

/** The voice's own rate. */
export const SAMPLE_RATE = 16000;

const FULL_SCALE = 32767;
const AUDIBLE = 0.002;
const VOICED = 0.02;
const TARGET_RMS = 0.17;
const HIGHEST_PEAK = 0.89;

export function fromPcm(pcm: Buffer): Float32Array {
  return new Float32Array(pcm.length / 2).map(
    (_, index) => pcm.readInt16LE(index * 2) / FULL_SCALE,
  );
}

export function toWav(sound: Float32Array): Buffer {
  const wav = Buffer.alloc(44 + sound.length * 2);
  wav.write('RIFF');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(sound.length * 2, 40);
  sound.forEach((sample, index) =>
    wav.writeInt16LE(Math.round(sample * FULL_SCALE), 44 + index * 2),
  );
  return wav;
}

export function silence(seconds: number): Float32Array {
  return new Float32Array(Math.round(seconds * SAMPLE_RATE));
}

export function join(sounds: Float32Array[]): Float32Array {
  const whole = new Float32Array(
    sounds.reduce((length, sound) => length + sound.length, 0),
  );
  let offset = 0;
  for (const sound of sounds) {
    whole.set(sound, offset);
    offset += sound.length;
  }
  return whole;
}

/** The threshold is low, as a final t or f is faint and must stay. */
export function trim(sound: Float32Array): Float32Array {
  let end = sound.length;
  while (Math.abs(sound[end - 1]) < AUDIBLE) {
    end--;
  }
  return sound.subarray(
    sound.findIndex(sample => Math.abs(sample) >= AUDIBLE),
    end,
  );
}

/** Brings speech to one loudness, as far as its peaks allow. */
export function level(sound: Float32Array): Float32Array {
  const voiced = sound.filter(sample => Math.abs(sample) > VOICED);
  const rms = Math.sqrt(
    voiced.reduce((sum, sample) => sum + sample ** 2, 0) / voiced.length,
  );
  const peak = voiced.reduce((top, next) => Math.max(top, Math.abs(next)), 0);
  const gain = Math.min(TARGET_RMS / rms, HIGHEST_PEAK / peak);
  return sound.map(sample => sample * gain);
}

export type Note = { hertz: number; at: number; seconds: number; gain: number };

/** Notes that are struck softly and ring out, as on a glockenspiel. */
export function chime(notes: Note[]): Float32Array {
  const length = Math.max(...notes.map(note => note.at + note.seconds));
  return silence(length).map((_, index) =>
    notes.reduce((sum, note) => sum + ring(note, index / SAMPLE_RATE), 0),
  );
}

function ring({ hertz, at, seconds, gain }: Note, now: number): number {
  const time = now - at;
  if (time < 0 || time > seconds) {
    return 0;
  }
  const swell = Math.min(1, time / 0.012) * (1 - time / seconds) ** 2;
  const phase = 2 * Math.PI * hertz * time;
  return gain * swell * (Math.sin(phase) + 0.25 * swell * Math.sin(2 * phase));
}
