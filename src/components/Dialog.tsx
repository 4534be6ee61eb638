import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, fontSizes } from '../theme';
import Card from './Card';
import Label from './Label';
import Picture from './Picture';

type Props = {
  title: string;
  picture?: string;
  children: ReactNode;
  buttons: ReactNode;
  onClose: () => void;
};

export const DIALOG_WIDTH = 480;

/** Open for as long as it is rendered. */
export default function Dialog({
  title,
  picture,
  children,
  buttons,
  onClose,
}: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The default, portrait only, would rotate an iPad held in landscape.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.scrim,
          { paddingTop: top + 12, paddingBottom: bottom + 12 },
        ]}
      >
        <Card style={styles.card}>
          <View style={styles.title}>
            {picture && <Picture name={picture} size={40} />}
            <Label
              role="heading"
              bold
              size={fontSizes.lead}
              style={styles.shrinking}
            >
              {title}
            </Label>
          </View>
          <ScrollView
            tabIndex={0}
            style={styles.shrinking}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          <View style={styles.buttons}>{buttons}</View>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    backgroundColor: colors.scrim,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
  card: {
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    flexShrink: 1,
    gap: 12,
    boxShadow: 'none',
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  shrinking: { flexGrow: 0, flexShrink: 1 },
  body: { gap: 12 },
  buttons: { gap: 8 },
});
