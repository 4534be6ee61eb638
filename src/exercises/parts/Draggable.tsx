import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Tappable } from '../../components';
import type { DragBoard, Point } from './useDragBoard';

type Props = {
  board: DragBoard;
  id: string;
  label: string;
  /** Set where a tap selects the piece instead of moving it. */
  selected?: boolean;
  onTop: boolean;
  disabled: boolean;
  onTap: () => void;
  onLift: () => void;
  onDrop: (finger: Point) => void;
  children: ReactNode;
};

const HOME = { x: 0, y: 0 };
const GLIDE = { duration: 200, easing: Easing.out(Easing.back(1.2)) };

/**
 * A piece that follows the finger and glides to wherever it is rendered next.
 * An ancestor whose `zIndex` changes in `onLift` needs `collapsable={false}`:
 * unflattening it reparents the native view, which cancels the pan gesture.
 */
export default function Draggable({
  board,
  id,
  label,
  selected,
  onTop,
  disabled,
  onTap,
  onLift,
  onDrop,
  children,
}: Props) {
  const place = useRef<View>(null);
  const offset = useSharedValue(HOME);
  const grip = useSharedValue({ x: 0, y: 0, absoluteX: 0, absoluteY: 0 });
  const lift = useSharedValue(0);

  useLayoutEffect(() => {
    const from = board.departures.get(id);
    if (from) {
      board.departures.delete(id);
      const { x, y } = place.current!.getBoundingClientRect();
      offset.set({ x: from.x - x, y: from.y - y });
      offset.set(withTiming(HOME, GLIDE));
    }
  }, [board, id, offset]);

  function depart(moved: Point): Point {
    const { x, y } = place.current!.getBoundingClientRect();
    const corner = { x: x + moved.x, y: y + moved.y };
    board.departures.clear();
    board.departures.set(id, corner);
    return corner;
  }

  function drop(moved: Point, held: Point) {
    // A second finger may have ended the task during the drag.
    if (place.current) {
      const corner = depart(moved);
      onDrop({ x: corner.x + held.x, y: corner.y + held.y });
    }
  }

  function tap() {
    // A mouse that lets go of a piece also clicks it.
    if (lift.get() === 0) {
      depart(HOME);
      onTap();
    }
  }

  const pan = usePanGesture({
    enabled: !disabled,
    minDistance: 8,
    onBegin: ({ x, y, absoluteX, absoluteY }) => {
      'worklet';
      grip.set({ x, y, absoluteX, absoluteY });
      lift.set(0);
    },
    onActivate: () => {
      'worklet';
      lift.set(1);
      scheduleOnRN(onLift);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      offset.set({
        x: absoluteX - grip.get().absoluteX,
        y: absoluteY - grip.get().absoluteY,
      });
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled) {
        scheduleOnRN(drop, { ...offset.get() }, grip.get());
      }
      offset.set(withTiming(HOME, GLIDE));
      lift.set(
        withTiming(0, { duration: 150, reduceMotion: ReduceMotion.Never }),
      );
    },
  });

  const following = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: 1 + lift.get() * 0.06 },
      { rotate: `${lift.get() * -3}deg` },
    ],
  }));

  return (
    <View ref={place} collapsable={false} style={onTop && styles.onTop}>
      <GestureDetector gesture={pan}>
        <Animated.View style={following}>
          <Tappable
            role={selected === undefined ? 'button' : 'checkbox'}
            aria-checked={selected}
            aria-label={label}
            disabled={disabled}
            onPress={tap}
          >
            {children}
          </Tappable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ onTop: { zIndex: 1 } });
