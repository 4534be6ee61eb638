import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fontSizes } from '../theme';
import Label from './Label';
import Medal from './Medal';
import useAnnouncement from './useAnnouncement';

export default function VideoUnavailable() {
  const { t } = useTranslation();
  useAnnouncement(t('video.missing'));
  return (
    <View role="alert" style={styles.message}>
      <Medal />
      <Label bold centered size={fontSizes.lead}>
        {t('video.missing')}
      </Label>
      <Label centered>{t('video.practiseAnyway')}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, justifyContent: 'center', gap: 8 },
});
