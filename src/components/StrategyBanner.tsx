import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Strategy } from '../content/topics';
import { colors, radii } from '../theme';
import Card from './Card';
import Label from './Label';
import Picture from './Picture';

type Props = { strategy: Strategy };

function StrategyBanner({ strategy }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.banner}>
      <View style={styles.text}>
        <Label color={colors.card}>
          {t('path.strategy', { number: strategy.order })}
        </Label>
        <Label
          role="heading"
          bold
          size={24}
          maxFontSizeMultiplier={1.1}
          color={colors.card}
        >
          {strategy.title}
        </Label>
      </View>
      <View style={styles.disc}>
        <Picture name={strategy.picture} size={36} />
      </View>
    </Card>
  );
}

export default memo(StrategyBanner);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
    marginBottom: 20,
    backgroundColor: colors.title,
  },
  text: { flex: 1 },
  disc: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.card },
});
