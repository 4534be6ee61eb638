import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import type { View } from 'react-native';
import {
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DragBoard, Point } from './useDragBoard';

export type DragOptions = {
  board: DragBoard;
  id: string;
  /** Changes when the piece is moved without being remounted. */
  location?: number;
  disabled: boolean;
  onTap: () => void;
  onLift: () => void;
  onDrop: (finger: Point) => void;
};

const ZERO_OFFSET = { x: 0, y: 0 };
const RETURN_TIMING = { duration: 200, easing: Easing.out(Easing.back(1.2)) };

/** The pan gesture and transform of one draggable piece. The handlers must be stable. */
export default function useDragGesture({
  board,
  id,
  location,
  disabled,
  onTap,
  onLift,
  onDrop,
}: DragOptions) {
  const containerRef = useRef<View>(null);
  const offset = useSharedValue(ZERO_OFFSET);
  const grip = useSharedValue({ x: 0, y: 0, absoluteX: 0, absoluteY: 0 });
  const lift = useSharedValue(0);

  useLayoutEffect(() => {
    const from = board.departures.get(id);
    if (from) {
      board.departures.delete(id);
      const { x, y } = containerRef.current!.getBoundingClientRect();
      offset.set({ x: from.x - x, y: from.y - y });
      offset.set(withTiming(ZERO_OFFSET, RETURN_TIMING));
    }
  }, [board, id, location, offset]);

  const recordDeparture = useCallback(
    (translation: Point): Point => {
      const { x, y } = containerRef.current!.getBoundingClientRect();
      const corner = { x: x + translation.x, y: y + translation.y };
      board.departures.clear();
      board.departures.set(id, corner);
      return corner;
    },
    [board, id],
  );

  function handlePress() {
    // A mouse that lets go of a piece also clicks it.
    if (lift.get() === 0) {
      recordDeparture(ZERO_OFFSET);
      onTap();
    }
  }

  // A new config object is serialised and sent to the native handler again.
  const config = useMemo((): PanGestureConfig => {
    function handleDrop(translation: Point, gripPoint: Point) {
      // A second finger may have ended the task during the drag.
      if (containerRef.current) {
        const corner = recordDeparture(translation);
        onDrop({ x: corner.x + gripPoint.x, y: corner.y + gripPoint.y });
      }
    }
    return {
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
          scheduleOnRN(handleDrop, { ...offset.get() }, grip.get());
        }
        offset.set(withTiming(ZERO_OFFSET, RETURN_TIMING));
        lift.set(
          withTiming(0, { duration: 150, reduceMotion: ReduceMotion.Never }),
        );
      },
    };
  }, [disabled, grip, lift, offset, onDrop, onLift, recordDeparture]);

  const gesture = usePanGesture(config);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: 1 + lift.get() * 0.06 },
      { rotate: `${lift.get() * -3}deg` },
    ],
  }));

  return { containerRef, gesture, animatedStyle, handlePress };
}
