import { GAP } from '../content/types';

/** Well above the longest word, and still readable in the answer box. */
export const MAX_TYPED_LENGTH = 20;

/** The text after one more key: a character or 'Backspace'. */
export function typed(text: string, key: string): string {
  if (key === 'Backspace') {
    return text.slice(0, -1);
  }
  const longer = (text + key).normalize('NFC').trimStart();
  return longer.length > MAX_TYPED_LENGTH ? text : longer;
}

/** The letters that stand before and after the gap, in the gap's own word. */
export function wordAroundGap(line: string): string[] {
  return line
    .split(/[ .,:!?„“]/)
    .find(word => word.includes(GAP))!
    .split(GAP);
}
