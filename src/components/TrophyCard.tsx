import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trophy } from '../content/trophies';
import { colors, radii } from '../theme';
import Card from './Card';
import Icon from './Icon';
import Label from './Label';
import Picture from './Picture';

type Props = { trophy: Trophy; earned: boolean };

export default function TrophyCard({ trophy, earned }: Props) {
  const { t } = useTranslation();
  const { title, howToEarn, picture } = trophy;
  const state = earned
    ? t('trophies.earned')
    : `${t('trophies.notEarned')}. ${howToEarn}`;
  return (
    <Card
      accessible
      role="listitem"
      aria-label={`${title}: ${state}`}
      style={styles.card}
    >
      <View style={[styles.stand, earned && styles.lit]}>
        {earned ? (
          <Picture name="trophy" size={52} />
        ) : (
          <Icon name="trophy" size={52} color={colors.disabled} />
        )}
        <View style={styles.badge}>
          {earned ? (
            <Picture name={picture} size={24} />
          ) : (
            <Icon name="lock" size={18} color={colors.quiet} />
          )}
        </View>
      </View>
      <View style={styles.text}>
        <Label
          bold
          color={earned ? colors.ink : colors.quiet}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Label>
        <Label
          color={earned ? colors.right : colors.quiet}
          maxFontSizeMultiplier={1.2}
        >
          {earned ? state : howToEarn}
        </Label>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 12 },
  stand: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.ground,
  },
  lit: { backgroundColor: colors.title },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});
