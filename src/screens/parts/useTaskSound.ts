import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { Piece, Task } from '../../content/types';
import { useDevice } from '../../device/DeviceContext';
import useVoice from './useVoice';

const PEEK_MS = 3000;
const VOLUME_POLL_MS = 1500;

/** Speaks a task as it opens, and stands in for a dictation that cannot be heard. */
export default function useTaskSound(task: Task, previous: Task | undefined) {
  const { sound } = useDevice();
  const voice = useVoice();
  const [peekAt, setPeekAt] = useState<Task | null>(null);
  const [isMuted, setMuted] = useState(false);
  const isDictation = task.type === 'listenWrite';

  const speak = useCallback(
    (...texts: string[]) =>
      voice.say(texts, missing => {
        if (isDictation && missing === task.speech) {
          setPeekAt(task);
        }
      }),
    [voice, task, isDictation],
  );

  useEffect(() => {
    const { prompt, speech } = task;
    // An instruction that has just been heard would only delay the word.
    const isKnown = speech && prompt === previous?.prompt;
    speak(
      ...(voice.voiceOn && !isKnown ? [prompt] : []),
      ...(speech && (isDictation ? voice.soundOn : voice.voiceOn)
        ? [speech]
        : []),
    );
  }, [speak, voice, task, previous, isDictation]);

  useFocusEffect(useCallback(() => () => sound.stop(), [sound]));

  useEffect(() => {
    if (peekAt) {
      const timer = setTimeout(() => setPeekAt(null), PEEK_MS);
      return () => clearTimeout(timer);
    }
  }, [peekAt]);

  useEffect(() => {
    if (isDictation) {
      const look = () => sound.isMuted().then(setMuted);
      look();
      const timer = setInterval(look, VOLUME_POLL_MS);
      return () => clearInterval(timer);
    }
  }, [sound, isDictation]);

  const onTake = useCallback(
    ({ speech, mark }: Piece) => {
      // A word whose vowel is asked about is its own listen button.
      if (speech && (voice.soundOn || mark)) {
        speak(speech);
      }
    },
    [speak, voice],
  );

  const silence = isMuted ? 'muted' : voice.soundOn ? null : 'soundOff';
  return {
    onListen: speak,
    onTake,
    peeking: peekAt === task,
    silence: isDictation ? silence : null,
  } as const;
}
