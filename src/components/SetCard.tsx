import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fontSizes, radii } from '../theme';
import Card from './Card';
import Label from './Label';
import Stars from './Stars';
import Tappable from './Tappable';

type Props = {
  setNo: number;
  title: string;
  /** Undefined until the set has been finished. */
  stars?: number;
  onPress: () => void;
};

export default function SetCard({ setNo, title, stars, onPress }: Props) {
  const { t } = useTranslation();
  const state =
    stars === undefined ? t('topic.new') : t('stars', { count: stars });
  return (
    <Tappable
      aria-label={`${t('topic.set', { number: setNo })}: ${title}, ${state}`}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.number}>
          <Label bold size={fontSizes.lead}>
            {setNo}
          </Label>
        </View>
        <Label bold maxFontSizeMultiplier={1.15} style={styles.title}>
          {title}
        </Label>
        {stars === undefined ? (
          <View style={styles.badge}>
            <Label bold>{state}</Label>
          </View>
        ) : (
          <View aria-hidden>
            <Stars count={stars} />
          </View>
        )}
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  number: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.ground,
  },
  title: { flex: 1 },
  badge: {
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
});
