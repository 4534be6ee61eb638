import type { SoundEffect } from '../../src/device/types';
import type { Note } from './sound';

const [E4, G4, C5, E5, G5, C6, E6] = [330, 392, 523, 659, 784, 1047, 1319];

/** Notes at even steps, of which the last rings longest. */
function tune(pitches: number[], step: number, gain: number): Note[] {
  return pitches.map((hertz, index) => ({
    hertz,
    at: index * step,
    seconds: step * (index === pitches.length - 1 ? 5 : 3),
    gain,
  }));
}

export const effects: Record<SoundEffect, Note[]> = {
  effect_right: tune([G5, C6], 0.09, 0.3),
  // It rises like a question: a falling tone would sound like a scolding.
  effect_again: tune([E4, G4], 0.11, 0.24),
  effect_stars: tune([C5, E5, G5, C6, E6], 0.12, 0.28),
};
