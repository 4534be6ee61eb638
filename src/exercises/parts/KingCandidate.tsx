import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Appear, Label, Picture, Tappable } from '../../components';
import { colors, shadows } from '../../theme';

type Props = {
  /** One letter, or the two of a double king. */
  letters: string;
  index: number;
  /** The first letter's position in the word, from 1. */
  letterNumber: number;
  /** The letters' background while they are crowned, or null while they are not. */
  crownedFill: string | null;
  cellWidth: number;
  fontSize: number;
  disabled: boolean;
  onToggle: (index: number) => void;
};

const Crown = memo(({ size }: { size: number }) => (
  <Appear motion="drop">
    <Picture name="crown" size={size} />
  </Appear>
));

/** Both letters of a double king look like any other, and one tap crowns both. */
function KingCandidate({
  letters,
  index,
  letterNumber,
  crownedFill,
  cellWidth,
  fontSize,
  disabled,
  onToggle,
}: Props) {
  const { t } = useTranslation();
  const isCrowned = crownedFill !== null;
  return (
    <View style={styles.candidate}>
      <View style={[styles.crown, { height: fontSize }]}>
        {isCrowned && <Crown size={fontSize} />}
      </View>
      <View style={styles.row}>
        {[...letters].map((letter, offset) => (
          <Tappable
            key={offset}
            role="checkbox"
            aria-checked={isCrowned}
            aria-label={t('board.letter', {
              letter,
              number: letterNumber + offset,
            })}
            disabled={disabled}
            onPress={() => onToggle(index)}
            style={[
              styles.letter,
              {
                width: cellWidth - 2,
                backgroundColor: crownedFill ?? colors.card,
              },
            ]}
          >
            <Label bold centered size={fontSize}>
              {letter}
            </Label>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

export default memo(KingCandidate);

const styles = StyleSheet.create({
  candidate: { alignItems: 'center', marginBottom: 4 },
  crown: { justifyContent: 'flex-end' },
  row: { flexDirection: 'row' },
  letter: {
    minHeight: 64,
    marginHorizontal: 1,
    justifyContent: 'center',
    borderRadius: 10,
    boxShadow: shadows.raised,
  },
});
