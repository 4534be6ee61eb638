import type { Draft, Piece } from './types';

/** In a spoken text: a pause, as between the parts of a dictation. */
export const PAUSE = '\n';

/** In a spoken text: a soft tone in place of a word that would give the answer. */
export const BLANK = '…';

const HASH_RANGE = 36 ** 7;

/**
 * A short, stable name for a text. It keeps to [a-z0-9_] because Android
 * folds other characters away in resource names.
 */
export function nameOf(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 8191 + text.charCodeAt(index)) % HASH_RANGE;
  }
  const start = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^a-z]/g, '')
    .slice(0, 12);
  return `${start || 'x'}_${hash.toString(36)}`;
}

export function piecesOf({ payload }: Draft): Piece[] {
  if ('options' in payload) {
    return payload.options;
  }
  if ('tiles' in payload) {
    return payload.tiles;
  }
  if ('baskets' in payload) {
    return payload.words;
  }
  return 'left' in payload ? [...payload.left, ...payload.right] : [];
}

/** Every text of its own that a task can say. */
export function spokenTextsOf(task: Draft): string[] {
  return [
    task.prompt,
    task.hint,
    task.speech,
    ...piecesOf(task).map(piece => piece.speech),
    ...Object.values(task.reasons).map(reason => reason.tip),
    ...(task.example
      ? [...task.example, ...task.words].map(({ text }) => text)
      : []),
  ].filter(text => typeof text === 'string');
}
