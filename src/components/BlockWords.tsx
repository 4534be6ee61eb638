import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Block } from '../content/types';
import { layout, textWidth } from '../theme';
import BlockTile, { blockWidth } from './BlockTile';
import BlockWord, { LABEL_SIZE, sizeToFit } from './BlockWord';
import Label from './Label';
import Tappable from './Tappable';
import useFrame from './useFrame';

type Props = {
  words: { blocks: Block[]; article?: string }[];
  room: number;
  onListen: (word: string) => void;
};

/** Words in blocks, each block named beneath it or, where that is too tight, in a key. */
export default function BlockWords({ words, room, onListen }: Props) {
  const { t } = useTranslation();
  const { wordSize } = useFrame();
  const size = Math.min(
    words.length > 2 ? wordSize - 8 : wordSize,
    ...words.map(({ blocks, article }) => sizeToFit(blocks, article, room)),
  );
  const overhang = (block: Block) =>
    textWidth(t(`blocks.${block.role}`), LABEL_SIZE) - blockWidth(block, size);
  const labelled =
    words.length <= 2 &&
    words.every(({ blocks }) =>
      blocks
        .slice(1)
        .every(
          (block, before) => overhang(block) + overhang(blocks[before]) <= 0,
        ),
    );
  const roles = new Set(
    words.flatMap(word => word.blocks.map(block => block.role)),
  );

  return (
    <View>
      <View style={styles.row}>
        {words.map(({ blocks, article }) => {
          const text = blocks.map(block => block.text).join('');
          const named = blocks
            .map(block => `${t(`blocks.${block.role}`)} ${block.text}`)
            .join(', ');
          return (
            <Tappable
              key={named}
              aria-label={`${text}: ${named}`}
              onPress={() => onListen(text)}
              style={styles.word}
            >
              <BlockWord
                blocks={blocks}
                article={article}
                size={size}
                labelled={labelled}
              />
            </Tappable>
          );
        })}
      </View>
      {!labelled && (
        <View aria-hidden style={styles.row}>
          {[...roles].map(role => (
            <View key={role} style={styles.key}>
              <BlockTile text="" role={role} size={9} loose />
              <Label size={LABEL_SIZE}>{t(`blocks.${role}`)}</Label>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
  },
  word: {
    minHeight: layout.target,
    minWidth: layout.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
});
