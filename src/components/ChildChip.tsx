import { StyleSheet } from 'react-native';
import { colors, fontSizes, layout, radii, shadows } from '../theme';
import Avatar from './Avatar';
import Label from './Label';
import Tappable from './Tappable';

type Props = {
  name: string;
  avatarId: number;
  chosen: boolean;
  onPress: () => void;
};

export default function ChildChip({ name, avatarId, chosen, onPress }: Props) {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      <Avatar avatarId={avatarId} size={26} />
      <Label
        bold
        size={fontSizes.adult}
        color={chosen ? colors.card : colors.ink}
        style={styles.name}
      >
        {name}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: layout.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  chosen: { backgroundColor: colors.button },
  name: { flexShrink: 1, minWidth: 0 },
});
