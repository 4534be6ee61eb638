import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../components';
import type { MistakeSummary } from '../../rules/evaluation';
import { colors, fontSizes, radii } from '../../theme';

export default function FrequentMistake({
  kind,
  count,
  examples,
}: MistakeSummary) {
  const { t } = useTranslation(undefined, { keyPrefix: 'adult' });
  return (
    <View style={styles.mistake}>
      <View style={styles.heading}>
        <Label bold size={fontSizes.adult} style={styles.title}>
          {t(`mistakes.${kind}.title`)}
        </Label>
        <Label bold size={fontSizes.adult} color={colors.help}>
          {t('evaluation.times', { number: count })}
        </Label>
      </View>
      <View>
        {examples.map((example, index) => (
          <Label key={index} size={fontSizes.adult}>
            {t('evaluation.example', example)}
          </Label>
        ))}
      </View>
      <View style={styles.help}>
        <Label bold size={fontSizes.small}>
          {t('evaluation.howToHelp')}
        </Label>
        <Label size={fontSizes.small}>{t(`mistakes.${kind}.help`)}</Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mistake: {
    gap: 6,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.softFill,
  },
  heading: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  help: {
    padding: 12,
    borderRadius: radii.tile,
    backgroundColor: colors.ground,
  },
});
