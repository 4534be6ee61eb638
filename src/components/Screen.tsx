import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, layout } from '../theme';

type Props = {
  children: ReactNode;
  /** A row that stays at the top. */
  header?: ReactNode;
  /** Buttons that stay at the bottom. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  inTab?: boolean;
  /** Dragging needs a screen that does not scroll. */
  fixed?: boolean;
  scrollRef?: Ref<ScrollView>;
};

export default function Screen({
  children,
  header,
  footer,
  inTab,
  fixed,
  scrollRef,
}: Props) {
  return (
    <SafeAreaView
      edges={inTab ? ['top', 'left', 'right'] : undefined}
      style={styles.ground}
    >
      {header && <View style={[styles.column, styles.header]}>{header}</View>}
      {fixed ? (
        <View style={[styles.column, styles.fixed]}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.scrolled]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground, overflow: 'hidden' },
  column: {
    width: '100%',
    maxWidth: layout.maxWidth,
    alignSelf: 'center',
    paddingHorizontal: layout.gutter,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingVertical: 8,
  },
  fixed: { flex: 1, gap: 8 },
  scrolled: { flexGrow: 1, gap: 12, paddingBottom: 16 },
  footer: { gap: 8, paddingTop: 8, paddingBottom: 12 },
});
