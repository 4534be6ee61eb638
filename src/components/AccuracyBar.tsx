import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, fontSizes } from '../theme';
import Icon from './Icon';
import Label from './Label';

type Props = {
  title: string;
  /** Null where nothing has been practised. */
  percent: number | null;
  weak: boolean;
};

const HEIGHT = 12;

export default function AccuracyBar({ title, percent, weak }: Props) {
  const { t } = useTranslation(undefined, { keyPrefix: 'adult.evaluation' });
  const value = percent === null ? undefined : t('percent', { percent });
  const verdict = weak ? `, ${t('support')}` : '';
  const bar = { height: HEIGHT, rx: HEIGHT / 2 };
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${value ?? t('noPractice')}${verdict}`}
    >
      <View style={styles.caption}>
        <Label size={fontSizes.adult} style={styles.title}>
          {title}
        </Label>
        {weak && <Icon name="alert-circle" size={18} color={colors.help} />}
        <Label bold size={fontSizes.adult}>
          {value ?? '–'}
        </Label>
      </View>
      <Svg width="100%" height={HEIGHT}>
        <Rect {...bar} width="100%" fill={colors.softFill} />
        <Rect
          {...bar}
          width={`${percent ?? 0}%`}
          fill={weak ? colors.help : colors.progress}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    marginBottom: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
