import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Block } from '../content/types';
import { colors, radii, shadows } from '../theme';
import BlockWord from './BlockWord';
import Icon from './Icon';
import Label from './Label';
import Tappable from './Tappable';
import useFrame from './useFrame';

type Props = {
  sample: string | Block[];
  watched: boolean;
  onPress: () => void;
};

export default function VideoTile({ sample, watched, onPress }: Props) {
  const { t } = useTranslation();
  const { wordSize } = useFrame();
  return (
    <Tappable
      aria-label={t(watched ? 'video.watchAgain' : 'video.watch')}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.sample}>
        {typeof sample === 'string' ? (
          <Label bold centered size={wordSize} color={colors.card}>
            {sample}
          </Label>
        ) : (
          <BlockWord blocks={sample} size={wordSize + 4} labelled={false} />
        )}
      </View>
      <View style={styles.row}>
        <View style={styles.play}>
          <Icon name="play" size={30} color={colors.title} />
        </View>
        <Label bold size={20} color={colors.card} style={styles.label}>
          {t('video.watch')}
        </Label>
        {watched && <Icon name="check-circle" size={28} color={colors.card} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: 16,
    gap: 8,
    borderRadius: radii.card,
    backgroundColor: colors.title,
    boxShadow: shadows.card,
  },
  sample: { minHeight: 72, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  play: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
});
