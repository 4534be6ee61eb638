import { memo, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { Tappable } from '../../components';
import useDragGesture, { type DragOptions } from './useDragGesture';

type Props = DragOptions & {
  label: string;
  /** Set where a tap selects the piece instead of moving it. */
  selected?: boolean;
  onTop: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

function DraggableView({
  label,
  selected,
  onTop,
  style,
  children,
  ...options
}: Props) {
  const { containerRef, gesture, animatedStyle, handlePress } =
    useDragGesture(options);
  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={[style, onTop && styles.onTop]}
    >
      <GestureDetector gesture={gesture}>
        <Animated.View style={animatedStyle}>
          <Tappable
            role={selected === undefined ? 'button' : 'checkbox'}
            aria-checked={selected}
            aria-label={label}
            disabled={options.disabled}
            onPress={handlePress}
          >
            {children}
          </Tappable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

// Compares `children` by value, so that a move renders only the pieces it changes.
const MemoizedDraggableView = memo(DraggableView, isEqual);

/**
 * A piece that follows the finger and glides to wherever it is rendered next.
 * An ancestor whose `zIndex` changes in `onLift` needs `collapsable={false}`:
 * unflattening it reparents the native view, which cancels the pan gesture.
 */
export default function Draggable({ onTap, onLift, onDrop, ...rest }: Props) {
  return (
    <MemoizedDraggableView
      {...rest}
      onTap={useLatestCallback(onTap)}
      onLift={useLatestCallback(onLift)}
      onDrop={useLatestCallback(onDrop)}
    />
  );
}

const styles = StyleSheet.create({ onTop: { zIndex: 1 } });
