import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable } from '../../components';
import { colors } from '../../theme';

type Props = {
  word: string;
  /** How many letters of `word` precede the cut. */
  index: number;
  isCut: boolean;
  showsMarker: boolean;
  cellWidth: number;
  rowHeight: number;
  disabled: boolean;
  onToggle: (index: number) => void;
};

/** The touch target between two letters of a LetterRow. */
function CutButton({
  word,
  index,
  isCut,
  showsMarker,
  cellWidth,
  rowHeight,
  disabled,
  onToggle,
}: Props) {
  const { t } = useTranslation();
  return (
    <Tappable
      role="checkbox"
      aria-checked={isCut}
      aria-label={t('board.gap', { letters: word.slice(0, index) })}
      disabled={disabled}
      onPress={() => onToggle(index)}
      style={[
        styles.button,
        { left: (index - 0.5) * cellWidth, width: cellWidth },
      ]}
    >
      {showsMarker && (
        <View style={{ marginTop: rowHeight - 20 }}>
          <Icon name="menu-up" color={colors.progress} />
        </View>
      )}
    </Tappable>
  );
}

export default memo(CutButton);

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' },
});
