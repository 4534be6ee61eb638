// Advance widths of Andika Bold in em, rounded up. Knowing them lets a word be
// sized before it is drawn, the same on every platform.
const lettersByWidth: [number, string][] = [
  [0.28, ' '],
  [0.32, 'il'],
  [0.36, 'j.,:'],
  [0.4, 'f!'],
  [0.44, 't-'],
  [0.52, 'crszIJ'],
  [0.56, 'ekvyL?'],
  [0.6, 'bgoqxöEF+'],
  [0.64, 'adhnpuäüPSTZ_'],
  [0.68, 'BCRXY'],
  [0.72, 'ßGKV'],
  [0.8, 'w'],
  [0.88, 'm'],
  [0.92, 'M'],
  [1.08, 'W'],
];
const OTHER_WIDTH = 0.76;

const widths = new Map(
  lettersByWidth.flatMap(([width, letters]) =>
    [...letters].map(letter => [letter, width] as const),
  ),
);

export function textWidth(text: string, fontSize: number): number {
  return [...text].reduce(
    (sum, letter) => sum + (widths.get(letter) ?? OTHER_WIDTH) * fontSize,
    0,
  );
}

/** The largest size up to `fontSize` at which the text fits on one line. */
export function fittingSize(
  text: string,
  room: number,
  fontSize: number,
): number {
  return Math.min(fontSize, Math.floor(room / textWidth(text, 1)));
}

export function longestWord(text: string): string {
  return text
    .split(' ')
    .reduce((longest, word) =>
      textWidth(word, 1) > textWidth(longest, 1) ? word : longest,
    );
}
