import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { blockColors, colors, layout, shadows } from '../theme';
import Icon from './Icon';
import Label from './Label';
import Tappable from './Tappable';
import useFrame from './useFrame';

/** A letter, or 'Backspace', as a real keyboard names its keys. */
type Props = { onKey: (key: string) => void };

const [TOP, MIDDLE, BOTTOM] = ['qwertzuiopü', 'asdfghjklöä', 'yxcvbnmß'];

function LetterKeyboard({ onKey }: Props) {
  const { t } = useTranslation();
  const { isRoomy } = useFrame();
  const [shifted, setShifted] = useState(false);
  const row = [styles.row, isRoomy && styles.tallRow];

  const keysFor = (letters: string) =>
    [...letters].map(small => {
      const letter = shifted && small !== 'ß' ? small.toUpperCase() : small;
      const type = () => {
        onKey(letter);
        setShifted(false);
      };
      return (
        <Tappable key={small} onPress={type} style={styles.key}>
          <Label
            bold
            centered
            size={isRoomy ? 28 : 22}
            allowFontScaling={false}
            style={styles.letter}
          >
            {letter}
          </Label>
        </Tappable>
      );
    });

  return (
    <View role="group" aria-label={t('keyboard.title')} style={styles.keyboard}>
      <View style={row}>{keysFor(TOP)}</View>
      <View style={row}>{keysFor(MIDDLE)}</View>
      <View style={row}>
        <Tappable
          role="switch"
          aria-checked={shifted}
          aria-label={t('keyboard.shift')}
          onPress={() => setShifted(!shifted)}
          style={[styles.key, styles.shift, shifted && styles.shifted]}
        >
          <Icon
            name="apple-keyboard-shift"
            color={shifted ? colors.card : colors.ink}
          />
        </Tappable>
        {keysFor(BOTTOM)}
        <Tappable
          aria-label={t('keyboard.delete')}
          onPress={() => onKey('Backspace')}
          style={[styles.key, styles.delete]}
        >
          <Icon name="backspace-outline" color={colors.danger} />
        </Tappable>
      </View>
    </View>
  );
}

export default memo(LetterKeyboard);

const styles = StyleSheet.create({
  keyboard: { gap: 6, marginHorizontal: 4 - layout.gutter, marginBottom: 2 },
  row: { flexDirection: 'row', gap: 3, height: layout.target },
  tallRow: { gap: 6, height: 64 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  // Native text clips to its bounds, and the hook of j overhangs its advance width.
  letter: { alignSelf: 'stretch' },
  shift: { flex: 1.6, backgroundColor: colors.softFill },
  shifted: { backgroundColor: colors.title },
  delete: { flex: 1.6, backgroundColor: blockColors.ending.fill },
});
