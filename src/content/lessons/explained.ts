import { splitAt, textOf } from '../blocks';
import { blockTiles, cut, sort, type Extras, type Lesson } from '../builders';
import { WRONG_ORDER, type BlockRole, type Draft, type Reason } from '../types';

/** For tiles whose first block may be right while the later ones are swapped. */
export const anyWrongOrder: Record<string, Reason> = {
  [WRONG_ORDER]: {
    kind: 'order',
    tip: 'Die Bausteine stimmen. Sprich langsam und lege sie der Reihe nach.',
  },
};

export function sameReason(texts: string[], reason: Reason) {
  return Object.fromEntries(texts.map(text => [text, reason]));
}

/** A sort in which a misplaced word gets the reason of the basket it belongs in. */
export const explainedSort =
  (
    lesson: Lesson,
    reasonOf: (basket: string) => Reason,
    { pictures = false } = {},
  ) =>
  (baskets: Record<string, string[]>, own: Record<string, Reason> = {}) =>
    sort(lesson, { articles: true, pictures })(baskets, {
      reasons: Object.assign(
        {},
        ...Object.entries(baskets).map(([basket, words]) =>
          sameReason(words, reasonOf(basket)),
        ),
        own,
      ),
    });

/** A cut in which every slipped cut that has no better reason gets this tip. */
export const explainedCut =
  (lesson: Lesson, focus: Parameters<typeof cut>[1], tip: string) =>
  (text: string, extras?: Extras): Draft => {
    const draft = cut(lesson, focus)(text, extras) as Draft<'swingSyllables'>;
    const written = (cuts: number[]) => splitAt(text, cuts).join('|');
    const right = draft.solution.map(written);
    const [needed] = draft.solution;
    const slipped = needed.flatMap((border, index) =>
      [...text]
        .map((_, place) => place)
        .slice((needed[index - 1] ?? 0) + 1, needed[index + 1])
        .map(place => written(needed.map(at => (at === border ? place : at)))),
    );
    const wrong = slipped.filter(way => !right.includes(way));
    return {
      ...draft,
      reasons: {
        ...sameReason(wrong, { kind: 'boundary', tip }),
        ...draft.reasons,
      },
    };
  };

/**
 * Tiles of which those in question say the word that they would make. A spare
 * tile's reason is for that word; in any other row it gets the lesson's hint.
 */
export const speakingTiles =
  (lesson: Lesson, role: BlockRole) =>
  (text: string, spare: Record<string, Reason>, extras?: Extras): Draft => {
    const draft = blockTiles(lesson)(text, spare, extras) as Draft<'buildWord'>;
    const wordWith = (filling: string) =>
      textOf(
        draft.words[0].blocks.map(block =>
          block.role === role ? { role, text: filling } : block,
        ),
      );
    const tiles = draft.payload.tiles.map(tile =>
      tile.role === role ? { ...tile, speech: wordWith(tile.text) } : tile,
    );
    const reasons = { ...draft.reasons };
    for (const tile of tiles.slice(draft.payload.slots)) {
      reasons[wordWith(tile.text)] = draft.reasons[tile.text];
      reasons[tile.text] = { kind: 'order', tip: lesson.hint };
    }
    return { ...draft, reasons, payload: { ...draft.payload, tiles } };
  };
