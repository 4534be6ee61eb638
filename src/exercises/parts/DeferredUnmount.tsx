import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { hidden: boolean; children: ReactNode };

/** Hides `children` at once, and leaves the slower unmount to a deferred render. */
export default function DeferredUnmount({ hidden, children }: Props) {
  const wasHidden = useDeferredValue(hidden);
  if (hidden && wasHidden) {
    return null;
  }
  return <View style={hidden && styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
