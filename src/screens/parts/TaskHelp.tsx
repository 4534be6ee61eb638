import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { HelpDialog } from '../../components';
import { topicById } from '../../content/topics';
import type { Task } from '../../content/types';
import useVoice from './useVoice';

type Props = { task: Task; onClose: () => void };

export default function TaskHelp({ task, onClose }: Props) {
  const navigation = useNavigation();
  const voice = useVoice();
  const { hint, example, topicId } = task;
  const rule = topicById[topicId].hintText;

  useEffect(() => {
    voice.instruct(hint, ...(example ? [example[0].text] : []));
    return voice.stop;
  }, [voice, hint, example]);

  return (
    <HelpDialog
      texts={example || rule === hint ? [hint] : [hint, rule]}
      example={example}
      onListen={voice.listen}
      onStep={voice.instruct}
      onVideo={() => {
        onClose();
        navigation.navigate('Video', { topicId });
      }}
      onClose={onClose}
    />
  );
}
