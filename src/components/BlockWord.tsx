import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Block } from '../content/types';
import { fontSizes, textWidth } from '../theme';
import Appear from './Appear';
import BlockTile, { blockHeight, blockWidth } from './BlockTile';
import Label from './Label';

type Props = {
  blocks: Block[];
  article?: string;
  size: number;
  labelled: boolean;
};

export const LABEL_SIZE = fontSizes.small;
const ARTICLE_GAP = 6;
const BLOCK_GAP = 1;
const LABEL_ROOM = 90;

/** The largest letter size at which the word fits the room. */
export function sizeToFit(
  blocks: Block[],
  article: string | undefined,
  room: number,
): number {
  const fixed =
    (article ? textWidth(article, fontSizes.body) + ARTICLE_GAP : 0) +
    blocks.length * BLOCK_GAP;
  return Math.floor(
    (room - fixed) /
      blocks.reduce((sum, block) => sum + blockWidth(block, 1), 0),
  );
}

export default function BlockWord({ blocks, article, size, labelled }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[styles.word, labelled && styles.withLabels]}>
      {article && (
        <View style={[styles.article, { height: blockHeight(size) }]}>
          <Label allowFontScaling={false}>{article}</Label>
        </View>
      )}
      {blocks.map((block, index) => (
        <Appear
          key={index}
          motion="snap"
          delay={index * 110}
          style={styles.block}
        >
          <BlockTile {...block} size={size} />
          {labelled && (
            <Label
              centered
              size={LABEL_SIZE}
              allowFontScaling={false}
              style={styles.label}
            >
              {t(`blocks.${block.role}`)}
            </Label>
          )}
        </Appear>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row', gap: BLOCK_GAP },
  withLabels: { paddingBottom: 20 },
  article: {
    justifyContent: 'center',
    paddingTop: 6,
    marginRight: ARTICLE_GAP,
  },
  block: { alignItems: 'center' },
  label: { position: 'absolute', top: '100%', width: LABEL_ROOM },
});
