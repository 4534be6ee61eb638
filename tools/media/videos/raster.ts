import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { fonts } from '../../../src/theme';
import { ROOT } from '../folders';

const fontFiles = Object.values(fonts).map(name =>
  path.join(ROOT, `assets/fonts/${name}.ttf`),
);

const outlines = new Map<string, string>();

/** RGBA. Loading the fonts costs more than drawing, so text is outlined once. */
export function pixelsOf(svg: string): Buffer {
  const outlined = svg.replace(/<text .*?<\/text>/g, outlineOf);
  return new Resvg(outlined, { font: { loadSystemFonts: false } }).render()
    .pixels;
}

function outlineOf(text: string): string {
  if (!outlines.has(text)) {
    const svg = new Resvg(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1">${text}</svg>`,
      { font: { loadSystemFonts: false, fontFiles } },
    ).toString();
    const paths = svg.match(/ d=".*?"/g)!.map(data => `<path${data}/>`);
    outlines.set(text, paths.join(''));
  }
  return outlines.get(text)!;
}
