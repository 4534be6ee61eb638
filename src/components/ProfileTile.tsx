import { StyleSheet } from 'react-native';
import { fittingSize, fontSizes, longestWord } from '../theme';
import Card from './Card';
import Label from './Label';
import Picture from './Picture';
import Tappable from './Tappable';

type Props = {
  name: string;
  picture: string;
  width: number;
  onPress: () => void;
};

const PADDING = 8;

export default function ProfileTile({ name, picture, width, onPress }: Props) {
  const size = Math.max(
    fontSizes.small,
    fittingSize(longestWord(name), width - 2 * PADDING, fontSizes.lead),
  );
  return (
    <Tappable onPress={onPress} style={{ width }}>
      <Card style={styles.card}>
        <Picture name={picture} size={68} />
        <Label bold centered size={size} style={styles.name}>
          {name}
        </Label>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: PADDING,
  },
  name: { alignSelf: 'stretch' },
});
