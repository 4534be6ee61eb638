import { StyleSheet } from 'react-native';
import { fittingSize, fontSizes, longestWord, textWidth } from '../theme';
import Card from './Card';
import Label from './Label';
import Picture from './Picture';
import Tappable from './Tappable';
import useFrame from './useFrame';

type Props = {
  name: string;
  picture: string;
  /** The tile grows beyond this where `name` would break mid-word. */
  minWidth: number;
  onPress: () => void;
};

const PADDING = 8;

export default function ProfileTile({
  name,
  picture,
  minWidth,
  onPress,
}: Props) {
  const frame = useFrame();
  const nameWidth = Math.ceil(textWidth(longestWord(name), fontSizes.body));
  const width = Math.min(
    frame.width,
    Math.max(minWidth, nameWidth + 2 * PADDING),
  );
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
