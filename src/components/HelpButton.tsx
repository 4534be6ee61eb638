import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../theme';
import Button from './Button';

type Props = { onPress: () => void };

function HelpButton({ onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Button
      small
      look="help"
      icon="lightbulb-on-outline"
      label={t('help.title')}
      onPress={onPress}
      style={styles.button}
    />
  );
}

export default memo(HelpButton);

const styles = StyleSheet.create({
  button: {
    marginLeft: 'auto',
    borderWidth: 1,
    borderColor: colors.helpBorder,
  },
});
