import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import fluent from '@iconify-json/fluent-emoji-flat/icons.json';
import { Resvg } from '@resvg/resvg-js';
import { colors } from '../src/theme';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Wortbiber/Images.xcassets';
const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Drawings are centred on 0,0, and their sizes are shares of the picture's side.
function beaver(size: number): string {
  const corner = -size / 2;
  const scale = size / fluent.width;
  return `<g transform="translate(${corner} ${corner}) scale(${scale})">${fluent.icons.beaver.body}</g>`;
}

function medal(size: number): string {
  return `<circle r="${size / 2}" fill="${colors.card}"/>
    <circle r="${size * 0.45}" fill="${colors.gold}"/>
    ${beaver(size * 0.62)}`;
}

function square(fill: string): string {
  return `<rect x="-0.5" y="-0.5" width="1" height="1" fill="${fill}"/>`;
}

/** Android tints a themed icon by its opacity alone, so dark becomes opaque. */
function inked(drawing: string): string {
  return `<filter id="ink" color-interpolation-filters="sRGB">
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  -1 0 0 1.3 0"/>
    </filter>
    <g filter="url(#ink)">${drawing}</g>`;
}

function save(file: string, side: number, drawing: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="-0.5 -0.5 1 1">${drawing}</svg>`;
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(
    file,
    new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng(),
  );
}

for (const [density, scale] of Object.entries(densities)) {
  const icon = `${ANDROID}/mipmap-${density}/ic_launcher`;
  // Of an adaptive icon's 108 points, every mask keeps a circle of 66.
  const foreground = beaver(0.48);
  save(`${icon}.png`, 48 * scale, medal(0.92));
  save(`${icon}_foreground.png`, 108 * scale, foreground);
  save(`${icon}_monochrome.png`, 108 * scale, inked(foreground));
}
save(`${ANDROID}/drawable-xxhdpi/launch_medal.png`, 288 * 3, medal(0.5));

for (const scale of [2, 3]) {
  const file = `${IOS}/LaunchMedal.imageset/medal@${scale}x.png`;
  save(file, 144 * scale, medal(1));
}
const storeIcon = `${IOS}/AppIcon.appiconset/icon.png`;
save(storeIcon, 1024, square(colors.gold) + beaver(0.76));
// The App Store refuses an icon with an alpha channel, and resvg always writes one.
execFileSync('mogrify', [
  '-alpha',
  'off',
  '-strip',
  '-define',
  'png:color-type=2',
  storeIcon,
]);
