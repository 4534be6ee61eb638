import { StyleSheet } from 'react-native';
import { colors, fontSizes } from '../theme';
import Card from './Card';
import Label from './Label';
import Medal from './Medal';

type Props = { title?: string; text: string };

/** Fills a screen that has nothing else to show. */
export default function MessageCard({ title, text }: Props) {
  return (
    <Card style={styles.card}>
      <Medal />
      {title && (
        <Label role="heading" bold centered size={fontSizes.lead}>
          {title}
        </Label>
      )}
      <Label centered size={fontSizes.adult} color={colors.quiet}>
        {text}
      </Label>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, paddingVertical: 28 } });
