import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import Icon from './Icon';
import Label from './Label';
import useAnnouncement from './useAnnouncement';

type Props = { cause: 'muted' | 'soundOff' };

export default function SoundHint({ cause }: Props) {
  const { t } = useTranslation();
  const message = t(`exercise.${cause}`);
  useAnnouncement(message);
  return (
    <View role="status" style={styles.hint}>
      <Icon name="volume-off" color={colors.help} />
      <Label color={colors.help} style={styles.text}>
        {message}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.tile,
    backgroundColor: colors.helpFill,
  },
  text: { flexShrink: 1 },
});
