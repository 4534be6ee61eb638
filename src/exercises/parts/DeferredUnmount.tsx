import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

type Props = {
  hidden: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A view that disappears at once when `hidden`, and unmounts its children after that frame. */
export default function DeferredUnmount({ hidden, style, children }: Props) {
  const wasHidden = useDeferredValue(hidden);
  if (hidden && wasHidden) {
    return null;
  }
  return (
    <View collapsable={false} style={[style, hidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
