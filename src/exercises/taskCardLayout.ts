import type { Frame } from '../components';
import { GAP, type Task } from '../content/types';
import { isTyped } from '../rules/mistakes';
import {
  fittingSize,
  fontSizes,
  layout,
  longestWord,
  textWidth,
} from '../theme';

export const CARD_SPACING = 10;
export const CARD_PADDING = 12;
/** A clue of up to this many letters is a task word, not a sentence. */
const WORD_LENGTH = 14;
/** A `line` wider than this many rows uses a smaller font size. */
const MAX_FULL_SIZE_ROWS = 1.8;

function getPictureSize({ isShort, isRoomy }: Frame, isLarge: boolean) {
  const baseSize = isRoomy ? 72 : 52;
  const largeScale = isShort ? 1.6 : 2.2;
  return isLarge ? baseSize * largeScale : baseSize;
}

/** Which parts of a task's card are shown, and their sizes. */
export function getTaskCardLayout(
  task: Task,
  frame: Frame,
  crowded: boolean,
  widestFilling: string,
) {
  const { width, wordSize, isShort, isRoomy } = frame;
  const { clue, speech, payload } = task;
  const line = 'line' in payload ? payload.line : null;
  const hasText = Boolean(line || clue);
  const showsPrompt = !(isShort && crowded);
  const showsPosition =
    showsPrompt && !(isShort && (isTyped(task) || task.type === 'sort'));

  // On a short screen, `clue` and `line` under a tip need the picture's width.
  const picture = !showsPrompt && clue && line ? null : task.picture;
  const isPictureAbove =
    !isShort && !crowded && hasText && task.type === 'buildWord';
  const isPictureLarge = isPictureAbove || (!hasText && showsPrompt);
  const pictureSize = getPictureSize(frame, isPictureLarge);

  const readingSize = isRoomy ? 26 : 20;
  const maxTextWidth =
    width -
    2 * CARD_PADDING -
    (speech ? layout.target + CARD_SPACING : 0) -
    (picture && !isPictureAbove ? pictureSize + CARD_SPACING : 0);

  function fitLongestWord(text: string, maxSize: number) {
    return fittingSize(longestWord(text), maxTextWidth - 4, maxSize);
  }

  function getClueSize(text: string) {
    if (line) {
      return fitLongestWord(text, readingSize - 2);
    }
    const isSentence = text.length > WORD_LENGTH;
    return fitLongestWord(text, isSentence ? readingSize + 2 : wordSize);
  }

  function getLineSize(text: string) {
    const isCompact =
      (isShort && isTyped(task)) ||
      textWidth(text.replace(GAP, widestFilling), wordSize) >
        MAX_FULL_SIZE_ROWS * maxTextWidth;
    const widestGap = longestWord(`${widestFilling} ${GAP}${GAP}`);
    return fitLongestWord(
      text.replace(GAP, widestGap),
      isCompact ? fontSizes.lead : wordSize,
    );
  }

  return {
    showsPrompt,
    showsPosition,
    readingSize,
    isPictureAbove,
    picture: picture ? { name: picture, size: pictureSize } : null,
    clue: clue ? { text: clue, size: getClueSize(clue) } : null,
    line: line ? { text: line, size: getLineSize(line) } : null,
  };
}
