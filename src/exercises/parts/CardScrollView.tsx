import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { layout } from '../../theme';

type Props = { contentStyle: ViewStyle; children: ReactNode };

/** Cards beside the board, which shrink and scroll when large text needs the room. */
export default function CardScrollView({ contentStyle, children }: Props) {
  return (
    <ScrollView
      style={styles.scrollView}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutters, so that the cards' shadows are not cut off.
  scrollView: { flexGrow: 0, flexShrink: 1, marginHorizontal: -layout.gutter },
  content: { paddingHorizontal: layout.gutter },
});
