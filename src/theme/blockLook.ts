export const blockColors = {
  prefix: { fill: '#C7D4FF', edge: '#8FA5F2' },
  stem: { fill: '#F5C97A', edge: '#D39B36' },
  link: { fill: '#E9D5FF', edge: '#B98AEA' },
  suffix: { fill: '#A9E8E0', edge: '#4DB8AB' },
  ending: { fill: '#FADADD', edge: '#F09AA4' },
};

/** How far a stem's studs rise above the block, as a share of its height. */
export const STUD_RISE = 0.15;

/** The SVG path of a block whose body fills the box from 0,0 to width,height. */
export function blockOutline(
  role: keyof typeof blockColors,
  width: number,
  height: number,
): string {
  const corner = height * 0.16;
  const round = Math.min(height / 2, width - corner);
  switch (role) {
    case 'prefix':
      return box(0, 0, width, height, round, corner);
    case 'ending':
      return box(0, 0, width, height, corner, round);
    case 'link': {
      const bead = Math.min(width, height * 0.76) / 2;
      return box(0, height * 0.12, width, height * 0.76, bead, bead);
    }
    case 'suffix': {
      const shoulder = width - height * 0.3;
      return `M${corner} 0H${shoulder}L${width} ${
        height / 2
      }L${shoulder} ${height}H${corner}${arc(
        corner,
        0,
        height - corner,
      )}V${corner}${arc(corner, corner, 0)}Z`;
    }
    case 'stem': {
      const rise = height * STUD_RISE;
      const stud = Math.min(height * 0.32, width * 0.24);
      const studs = [0.3, 0.7].map(share =>
        box(
          width * share - stud / 2,
          -rise,
          stud,
          rise * 2,
          rise / 2,
          rise / 2,
        ),
      );
      return box(0, 0, width, height, corner, corner) + studs.join('');
    }
  }
}

function arc(radius: number, x: number, y: number): string {
  return `A${radius} ${radius} 0 0 1 ${x} ${y}`;
}

function box(
  x: number,
  y: number,
  width: number,
  height: number,
  left: number,
  right: number,
): string {
  const [endX, endY] = [x + width, y + height];
  return [
    `M${x + left} ${y}H${endX - right}`,
    arc(right, endX, y + right),
    `V${endY - right}`,
    arc(right, endX - right, endY),
    `H${x + left}`,
    arc(left, x, endY - left),
    `V${y + left}`,
    arc(left, x + left, y),
    'Z',
  ].join('');
}
