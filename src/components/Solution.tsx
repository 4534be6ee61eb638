import type { Task } from '../content/types';
import { fontSizes } from '../theme';
import BlockWords from './BlockWords';
import Label from './Label';
import useFrame from './useFrame';

type Props = { task: Task; onListen: (text: string) => void };

const CARD_INSETS = 24;

/** What a task leaves the child with: its words in blocks, or the right text. */
export default function Solution({ task, onListen }: Props) {
  const { width, wordSize } = useFrame();
  if (task.example) {
    return (
      <BlockWords
        words={task.words}
        room={width - CARD_INSETS}
        onListen={onListen}
      />
    );
  }
  return (
    <Label
      bold
      centered
      size={task.summary.length > 20 ? fontSizes.lead : wordSize}
    >
      {task.summary}
    </Label>
  );
}
