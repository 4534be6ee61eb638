import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { colors, radii, shadows } from '../theme';
import Label from './Label';
import Picture from './Picture';
import SetRing from './SetRing';
import Stars from './Stars';
import Tappable from './Tappable';

type Props = {
  title: string;
  picture: string;
  stars: number;
  finishedSets: boolean[];
  suggested: boolean;
  side: 'left' | 'right';
  onPress: () => void;
};

export const NODE_SIZE = 88;

const pulse = {
  animationName: css.keyframes({
    from: { transform: [{ scale: 0.92 }] },
    to: { transform: [{ scale: 1.08 }] },
  }),
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

export default function TopicNode({
  title,
  picture,
  stars,
  finishedSets,
  suggested,
  side,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const isStill = useReducedMotion();
  const onRight = side === 'right';
  const name = [
    title,
    t('stars', { count: stars }),
    t('path.setsFinished', {
      number: finishedSets.filter(Boolean).length,
      total: finishedSets.length,
    }),
    ...(suggested ? [t('path.suggested')] : []),
  ].join(', ');
  return (
    <Tappable
      aria-label={name}
      onPress={onPress}
      style={[styles.row, onRight && styles.reversed]}
    >
      <View style={styles.node}>
        {suggested && (
          <Animated.View style={[styles.halo, !isStill && pulse]} />
        )}
        <SetRing size={NODE_SIZE} finished={finishedSets} />
        <View style={styles.disc}>
          <Picture name={picture} size={42} />
        </View>
      </View>
      <View style={[styles.caption, onRight && styles.captionRight]}>
        <Label
          bold
          maxFontSizeMultiplier={1.15}
          style={onRight && styles.titleRight}
        >
          {title}
        </Label>
        {/* The button's name has the stars; TalkBack would stop on them again. */}
        <View aria-hidden>
          <Stars count={stars} />
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  reversed: { flexDirection: 'row-reverse' },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    width: NODE_SIZE + 18,
    height: NODE_SIZE + 18,
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
    opacity: 0.7,
  },
  disc: {
    padding: 13,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  caption: { flex: 1, alignItems: 'flex-start' },
  captionRight: { alignItems: 'flex-end' },
  titleRight: { textAlign: 'right' },
});
