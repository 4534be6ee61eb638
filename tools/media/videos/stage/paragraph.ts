import { textWidth } from '../../../../src/theme';
import { label, type Box, type Sprite } from './sprite';

/** 18 points when the video is 328 points wide. */
const READING_SIZE = 40;
const LINE_HEIGHT = 50;

/** Running text in even lines, centred on the area. */
export function paragraph(
  text: string,
  area: Box,
  style: Parameters<typeof label>[4],
): Sprite[] {
  const lines = evenLines(text, area.width);
  const bySentence = text
    .split(/(?<=[.?!]) /)
    .flatMap(sentence =>
      wrap(sentence, area.width).length > 1
        ? sentence.split(/(?<=:) /)
        : sentence,
    )
    .flatMap(sentence => evenLines(sentence, area.width));
  const fits = bySentence.length * LINE_HEIGHT <= area.height;
  return (fits ? bySentence : lines).map((line, index, { length }) => {
    const y = area.y + (index - (length - 1) / 2) * LINE_HEIGHT;
    return label(line, area.x, y, READING_SIZE, style);
  });
}

function evenLines(text: string, room: number): string[] {
  const lines = wrap(text, room);
  const narrower = room - READING_SIZE / 2;
  return lines.length > 1 &&
    narrower > 0 &&
    wrap(text, narrower).length === lines.length
    ? evenLines(text, narrower)
    : lines;
}

function wrap(text: string, room: number): string[] {
  const [first, ...words] = text.split(' ');
  const lines = [first];
  for (const word of words) {
    const longer = `${lines.at(-1)} ${word}`;
    if (textWidth(longer, READING_SIZE) <= room) {
      lines[lines.length - 1] = longer;
    } else {
      lines.push(word);
    }
  }
  return lines;
}
