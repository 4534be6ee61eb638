import { StyleSheet, View } from 'react-native';
import { colors, fontSizes } from '../theme';
import Icon from './Icon';
import Label from './Label';
import useAnnouncement from './useAnnouncement';

const looks = {
  alert: { icon: 'alert-circle-outline', color: colors.danger },
  status: { icon: 'check-circle-outline', color: colors.right },
} as const;

type Props = { role: keyof typeof looks; text: string };

/** A line that says how an action went, to screen readers too. */
export default function Notice({ role, text }: Props) {
  const { icon, color } = looks[role];
  useAnnouncement(text);
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={22} />
      <Label
        role={role}
        size={fontSizes.adult}
        color={color}
        style={styles.text}
      >
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
