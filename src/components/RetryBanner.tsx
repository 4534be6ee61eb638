import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import Button from './Button';
import Label from './Label';
import useAnnouncement from './useAnnouncement';

type Props = { failed: 'write' | 'read'; onRetry: () => void };

export default function RetryBanner({ failed, onRetry }: Props) {
  const { t } = useTranslation();
  const message = t(`fault.${failed}`);
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.banner}>
      <Label color={colors.danger} style={styles.message}>
        {message}
      </Label>
      <Button small look="danger" label={t('fault.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    paddingLeft: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.dangerFill,
  },
  message: { flexGrow: 1, flexBasis: 140 },
});
