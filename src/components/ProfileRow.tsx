import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from './Avatar';
import Label from './Label';

type Props = { name: string; avatarId: number; children: ReactNode };

/** A child and some buttons, which move below a long name. */
export default function ProfileRow({ name, avatarId, children }: Props) {
  return (
    <View style={[styles.row, styles.wrapping]}>
      <View style={[styles.row, styles.shrinking]}>
        <Avatar avatarId={avatarId} size={44} />
        <Label bold style={styles.shrinking}>
          {name}
        </Label>
      </View>
      <View style={[styles.row, styles.buttons]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 10 },
  wrapping: { flexWrap: 'wrap' },
  shrinking: { flexShrink: 1, minWidth: 0 },
  buttons: { marginLeft: 'auto' },
});
