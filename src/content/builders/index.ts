export { choose, gap, pick, related } from './choices';
export { pairs, sort } from './groups';
export type { Extras, Lesson } from './lesson';
export { capitals, cut, kings, swing } from './letters';
export { blockTiles, syllableTiles } from './tiles';
export { dictation, typedGap } from './writing';
