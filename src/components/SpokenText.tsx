import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Label from './Label';
import RoundButton from './RoundButton';

type Props = { text: string; onListen: (text: string) => void };

export default function SpokenText({ text, onListen }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <RoundButton
        look="soft"
        icon="volume-high"
        label={t('readAloud')}
        onPress={() => onListen(text)}
      />
      <Label style={styles.text}>{text}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
