import emoji from '@iconify-json/fluent-emoji-flat/icons.json';
import {
  blockColors,
  blockOutline,
  colors,
  fonts,
} from '../../../../src/theme';
import type { Pose } from './motion';
import { SIDE, type Look } from './sprite';

/** All text is set at this size and scaled, so it is outlined only once. */
const TYPE_SIZE = 100;
const BASELINE = 0.33;
const PICTURE_SIDE = 32;

const pictures: Record<string, { body: string } | undefined> = emoji.icons;

const backToFront: Look['shape'][] = [
  'panel',
  'basket',
  'tile',
  'block',
  'mark',
  'pill',
  'arc',
  'arrow',
  'picture',
  'text',
];

export function drawFrame(poses: Pose[]): string {
  const content = backToFront
    .flatMap(shape => poses.filter(({ look }) => look.shape === shape))
    .map(drawPose)
    .join('');
  return svg`<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}"><rect width="100%" height="100%" fill="${colors.ground}"/>${content}</svg>`;
}

function drawPose(pose: Pose): string {
  const { x, y, width, height, opacity = 1 } = pose;
  const [left, top] = [x - width / 2, y - height / 2];
  const shape = drawShape(pose);
  return svg`<g transform="translate(${left} ${top})" opacity="${opacity}">${shape}</g>`;
}

function drawShape({ look, width, height, scale = 1, stroke = 1 }: Pose) {
  const [middleX, middleY] = [width / 2, height / 2];
  switch (look.shape) {
    case 'text': {
      const baseline = middleY + height * BASELINE;
      const zoom = (height * scale) / TYPE_SIZE;
      const weight = look.bold ? 700 : 400;
      // Beginning readers need every letter apart: no fi or fl ligature.
      const text = look.text.replace(/f(?=[fil])/g, 'f&#x200C;');
      return svg`<g transform="translate(${middleX} ${baseline}) scale(${zoom})" fill="${look.color}"><text font-family="${fonts.regular}" font-weight="${weight}" font-size="${TYPE_SIZE}" text-anchor="middle">${text}</text></g>`;
    }
    case 'picture': {
      const body = pictures[look.name]?.body;
      if (!body) {
        throw new Error(`Fluent Emoji Flat has no "${look.name}"`);
      }
      const zoom = (width * scale) / PICTURE_SIDE;
      const zoomX = look.mirrored ? -zoom : zoom;
      const corner = -PICTURE_SIDE / 2;
      return svg`<g transform="translate(${middleX} ${middleY}) scale(${zoomX} ${zoom}) translate(${corner} ${corner})">${body}</g>`;
    }
    case 'block': {
      const outline = blockOutline(look.role, rounded(width), rounded(height));
      const { fill, edge } = blockColors[look.role];
      const depth = height * 0.07;
      return svg`<path d="${outline}" fill="${edge}" transform="translate(0 ${depth})"/><path d="${outline}" fill="${fill}"/>`;
    }
    case 'panel':
    case 'tile':
    case 'mark': {
      const radius = look.shape === 'panel' ? 44 : height * 0.18;
      const border = look.dashes
        ? `stroke="${look.dashes}" stroke-width="4" stroke-dasharray="11 7"`
        : '';
      return svg`<rect width="${width}" height="${height}" rx="${radius}" fill="${look.fill}" ${border}/>`;
    }
    case 'pill': {
      const [left, top] = [middleX * (1 - scale), middleY * (1 - scale)];
      return svg`<rect width="${width}" height="${height}" rx="${middleY}" fill="${look.fill}" transform="translate(${left} ${top}) scale(${scale})"/>`;
    }
    case 'arc': {
      const x = middleX * (1 - Math.cos(stroke * Math.PI));
      const y = height * Math.sin(stroke * Math.PI);
      const path = svg`M0 0A${middleX} ${height} 0 0 0 ${x} ${y}`;
      return line(path, colors.progress, height * 0.22);
    }
    case 'arrow': {
      const neck = width - middleY;
      const path = svg`M0 ${middleY}H${width}M${neck} 0L${width} ${middleY}L${neck} ${height}`;
      return line(path, colors.quiet, height * 0.2);
    }
    case 'basket': {
      const [side, floor] = [height - 60, width - 80];
      return svg`<path d="M8 36l10 ${side}q2 22 22 22h${floor}q20 0 22 -22l10 ${-side}Z" fill="${
        colors.helpFill
      }" stroke="${
        colors.gold
      }" stroke-width="6"/><rect width="${width}" height="58" rx="20" fill="${
        colors.gold
      }"/>`;
    }
  }
}

function line(path: string, color: string, width: number): string {
  return svg`<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Rounds the numbers, so that frames which look the same are the same text. */
function svg(text: TemplateStringsArray, ...values: (string | number)[]) {
  return String.raw(
    text,
    ...values.map(value =>
      typeof value === 'number' ? rounded(value) : value,
    ),
  );
}

function rounded(value: number): number {
  return Math.round(value * 1000) / 1000;
}
