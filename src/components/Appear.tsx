import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const motions = {
  pop: css.keyframes({
    from: { opacity: 0, transform: [{ scale: 0.3 }] },
    '60%': { opacity: 1, transform: [{ scale: 1.15 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  }),
  drop: css.keyframes({
    from: { opacity: 0.4, transform: [{ translateY: -28 }] },
    '65%': { opacity: 1, transform: [{ translateY: 4 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  }),
  rise: css.keyframes({
    from: { opacity: 0.3, transform: [{ translateY: 16 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  }),
  swing: css.keyframes({
    from: { transform: [{ scaleX: 0.2 }] },
    to: { transform: [{ scaleX: 1 }] },
  }),
  snap: css.keyframes({
    from: { transform: [{ translateX: 18 }] },
    '70%': { transform: [{ translateX: -2 }] },
    to: { transform: [{ translateX: 0 }] },
  }),
  shrink: css.keyframes({
    from: { opacity: 1, transform: [{ scale: 1 }] },
    '70%': { opacity: 1, transform: [{ scale: 0.6 }] },
    to: { opacity: 0, transform: [{ scale: 0.5 }] },
  }),
};

type Props = {
  motion: keyof typeof motions;
  delay?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Moves its children once, as they mount, unless motion is reduced. */
export default function Appear({ motion, delay = 0, style, children }: Props) {
  const animation = {
    animationName: motions[motion],
    animationDuration: 320,
    animationDelay: delay,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-out',
  } as const;
  return (
    <Animated.View style={[style, !useReducedMotion() && animation]}>
      {children}
    </Animated.View>
  );
}
