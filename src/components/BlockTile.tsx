import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Block } from '../content/types';
import { blockColors, blockOutline, STUD_RISE, textWidth } from '../theme';
import Appear from './Appear';
import Label from './Label';

type Props = Block & {
  size: number;
  /** Padded for a finger; otherwise snug, so that joined blocks read as a word. */
  loose?: boolean;
  /** The first letter was a capital until the block joined a word. */
  lostCapital?: boolean;
};

const EDGE = 3;
const SUFFIX_POINT = 0.3;

export function blockWidth(
  { text, role }: Block,
  size: number,
  loose = false,
): number {
  const padding = (loose ? 0.9 : 0.45) + (role === 'suffix' ? SUFFIX_POINT : 0);
  return Math.max(
    textWidth(text, size) + padding * size,
    loose ? size * 1.9 : 0,
  );
}

export function blockHeight(size: number): number {
  return Math.round(size * 1.6 * (1 + STUD_RISE)) + EDGE;
}

function BlockTile({ text, role, size, loose, lostCapital }: Props) {
  const width = blockWidth({ text, role }, size, loose);
  const height = blockHeight(size);
  const body = (height - EDGE) / (1 + STUD_RISE);
  const rise = body * STUD_RISE;
  const outline = blockOutline(role, width, body);
  const paddingRight = role === 'suffix' ? size * SUFFIX_POINT : 0;
  const letters = (part: string) => (
    <Label bold size={size} allowFontScaling={false}>
      {part}
    </Label>
  );
  return (
    <View style={{ width, height }}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 ${-rise} ${width} ${height}`}
      >
        <Path
          d={outline}
          fill={blockColors[role].edge}
          transform={`translate(0 ${EDGE})`}
        />
        <Path d={outline} fill={blockColors[role].fill} />
      </Svg>
      <View style={[styles.face, { top: rise, paddingRight }]}>
        {lostCapital && (
          <View>
            <Appear motion="pop" delay={520}>
              {letters(text[0])}
            </Appear>
            <View aria-hidden style={styles.over}>
              <Appear motion="shrink" delay={260} style={styles.gone}>
                {letters(text[0].toUpperCase())}
              </Appear>
            </View>
          </View>
        )}
        {letters(lostCapital ? text.slice(1) : text)}
      </View>
    </View>
  );
}

export default memo(BlockTile);

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: EDGE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  over: { position: 'absolute', left: -20, right: 0, alignItems: 'flex-end' },
  gone: { opacity: 0, transformOrigin: '70% 75%' },
});
