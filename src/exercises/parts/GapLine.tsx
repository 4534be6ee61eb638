import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../components';
import { GAP } from '../../content/types';
import { colors } from '../../theme';
import markColors from './markColors';
import type { BoardState } from './types';

type Props = { line: string; filling: string; size: number; state: BoardState };

/** A word or sentence with a gap. It wraps between words only. */
export default function GapLine({ line, filling, size, state }: Props) {
  const { t } = useTranslation();
  const mark = markColors[state];
  return (
    <View
      accessible
      role="img"
      aria-label={line.replace(GAP, () => filling || ` ${t('board.blank')} `)}
      style={[styles.line, { columnGap: size * 0.28 }]}
    >
      {line.split(' ').map((word, index) => {
        const [start, end] = word.split(GAP);
        return (
          <View key={index} style={styles.word}>
            <Label size={size} allowFontScaling={false}>
              {start}
            </Label>
            {end !== undefined && (
              <>
                {filling ? (
                  <View style={[styles.filled, { backgroundColor: mark.fill }]}>
                    <Label
                      bold
                      size={size}
                      allowFontScaling={false}
                      color={state === 'open' ? colors.ink : mark.line}
                    >
                      {filling}
                    </Label>
                  </View>
                ) : (
                  <View
                    style={[
                      styles.blank,
                      { width: size * (/\w/.test(start + end) ? 1.2 : 2.8) },
                    ]}
                  />
                )}
                <Label size={size} allowFontScaling={false}>
                  {end}
                </Label>
              </>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  word: { flexDirection: 'row' },
  filled: { paddingHorizontal: 2, borderRadius: 8 },
  blank: {
    marginHorizontal: 2,
    marginBottom: 5,
    borderBottomWidth: 3,
    borderColor: colors.title,
  },
});
