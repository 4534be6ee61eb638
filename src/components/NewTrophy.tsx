import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trophy } from '../content/trophies';
import { colors, fontSizes } from '../theme';
import Appear from './Appear';
import Card from './Card';
import Label from './Label';
import Medal from './Medal';
import useAnnouncement from './useAnnouncement';

type Props = { trophy: Trophy };

export default function NewTrophy({ trophy }: Props) {
  const { t } = useTranslation();
  const heading = t('result.newTrophy');
  useAnnouncement(`${heading} ${trophy.title}`);
  return (
    <Appear motion="pop" delay={900}>
      <Card role="status" style={styles.card}>
        <Appear motion="drop" delay={1150}>
          <Medal picture="trophy" size={68} />
        </Appear>
        <View style={styles.text}>
          <Label color={colors.card}>{heading}</Label>
          <Label bold size={fontSizes.lead} color={colors.card}>
            {trophy.title}
          </Label>
        </View>
      </Card>
    </Appear>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    backgroundColor: colors.title,
  },
  text: { flex: 1 },
});
