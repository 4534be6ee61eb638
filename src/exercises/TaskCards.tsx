import { memo, type ComponentProps } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet } from 'react-native';
import { SoundHint, TipCard } from '../components';
import CardScrollView from './parts/CardScrollView';
import TaskCard from './TaskCard';

type Props = ComponentProps<typeof TaskCard> & {
  tip?: string;
  /** Why a dictation cannot be heard. */
  silence?: 'muted' | 'soundOff' | null;
};

/** What stands above the board. */
function TaskCards({ tip, silence, ...cardProps }: Props) {
  return (
    <CardScrollView contentStyle={styles.cards}>
      {tip && <TipCard tip={tip} onListen={cardProps.onListen} />}
      <TaskCard {...cardProps} />
      {silence && <SoundHint cause={silence} />}
    </CardScrollView>
  );
}

export default memo(TaskCards, isEqual);

const styles = StyleSheet.create({
  cards: { gap: 8, paddingBottom: 8 },
});
