import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme';
import Appear from './Appear';
import Icon from './Icon';
import Label from './Label';
import Picture from './Picture';
import Tappable from './Tappable';
import useAnnouncement from './useAnnouncement';

type Props = { tip: string; onListen: (text: string) => void };

export default function TipCard({ tip, onListen }: Props) {
  const { t } = useTranslation();
  useAnnouncement(`${t('exercise.almost')} ${tip}`);
  return (
    <Appear motion="rise">
      <Tappable onPress={() => onListen(tip)} style={styles.card}>
        <Picture name="beaver" size={36} />
        <Label role="alert" style={styles.tip}>
          <Label bold>{t('exercise.almost')}</Label> {tip}
        </Label>
        <Icon name="volume-high" size={20} color={colors.help} />
      </Tappable>
    </Appear>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.helpBorder,
    backgroundColor: colors.helpFill,
  },
  tip: { flex: 1 },
});
