import {
  StackActions,
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { v4 as uuid } from 'uuid';
import { RetryBanner } from '../components';
import { useDevice } from '../device/DeviceContext';
import { TaskView } from '../exercises';
import { isTyped } from '../rules/mistakes';
import { isOver, scoreOf } from '../rules/run';
import { typed } from '../rules/typing';
import StopDialog from './parts/StopDialog';
import TaskHelp from './parts/TaskHelp';
import useDoubleTapGuard from './parts/useDoubleTapGuard';
import useSetRun, { type SetChoice } from './parts/useSetRun';
import useTaskSound from './parts/useTaskSound';
import useVoice from './parts/useVoice';
import type { ResultParams } from './ResultScreen';

export default function ExerciseScreen({
  route: { params },
}: StaticScreenProps<SetChoice>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { listenToKeys } = useDevice();
  const voice = useVoice();
  const run = useSetRun(params);
  const { tasks, index, turn, finished, saver, changeAnswer, noteHelp } = run;
  const sound = useTaskSound(turn.task, tasks[index - 1]);
  const [isHelpOpen, setHelpOpen] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();
  const isDoubleTap = useDoubleTapGuard(`${index} ${turn.phase}`);

  const isSetOver = finished.length === tasks.length;
  const takesKeys =
    useIsFocused() && isTyped(turn.task) && !isHelpOpen && !leaving;

  usePreventRemove(!isSetOver, ({ data }) => setLeaving(data.action));

  // In an effect, so that the guard above is lifted first.
  useEffect(() => {
    if (isSetOver) {
      const result: ResultParams = {
        ...params,
        playId: uuid(),
        score: scoreOf(finished),
        unsaved: [...saver.unsaved],
      };
      navigation.dispatch(StackActions.replace('Result', result));
    }
  }, [isSetOver, navigation, params, finished, saver.unsaved]);

  useEffect(() => {
    if (takesKeys) {
      return listenToKeys?.(key =>
        changeAnswer(text => typed(String(text), key)),
      );
    }
  }, [takesKeys, listenToKeys, changeAnswer]);

  function check() {
    const { phase, firstMistake } = run.check();
    voice.playEffect(phase === 'right' ? 'effect_right' : 'effect_again');
    voice.instruct(
      ...(phase === 'second' && firstMistake
        ? [firstMistake.tip]
        : phase === 'shown'
        ? [t('spoken.lookAtSolution')]
        : []),
    );
  }

  const handleSubmit = useLatestCallback(() => {
    if (isSetOver || (turn.isChecked && isDoubleTap())) {
      return;
    }
    if (isOver(turn.phase)) {
      run.goOn();
    } else {
      check();
    }
  });

  const openHelp = useCallback(() => {
    noteHelp();
    setHelpOpen(true);
  }, [noteHelp]);

  return (
    <>
      <TaskView
        turn={turn}
        index={index}
        total={tasks.length}
        banner={
          saver.failed && (
            <RetryBanner failed="write" onRetry={() => saver.save()} />
          )
        }
        onChange={changeAnswer}
        onSubmit={handleSubmit}
        onHelp={openHelp}
        onLeave={navigation.goBack}
        {...sound}
      />
      {isHelpOpen && (
        <TaskHelp task={turn.task} onClose={() => setHelpOpen(false)} />
      )}
      {leaving && (
        <StopDialog
          onStay={() => setLeaving(undefined)}
          onStop={() => navigation.dispatch(leaving)}
        />
      )}
    </>
  );
}
