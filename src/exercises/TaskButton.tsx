import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components';
import { isOver, type Phase } from '../rules/run';

type Props = {
  phase: Phase;
  canCheck: boolean;
  onPress: () => void;
};

/** „Prüfen“, and „Weiter“ once the task is over. */
function TaskButton({ phase, canCheck, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Button
      label={t(isOver(phase) ? 'next' : 'exercise.check')}
      look={phase === 'right' ? 'right' : 'main'}
      disabled={!isOver(phase) && !canCheck}
      onPress={onPress}
    />
  );
}

export default memo(TaskButton);
