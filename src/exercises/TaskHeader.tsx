import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpButton, ProgressBar, RoundButton } from '../components';

type Props = {
  /** From 0 to 1. */
  progress: number;
  position: string;
  onLeave: () => void;
  onHelp: () => void;
};

function TaskHeader({ progress, position, onLeave, onHelp }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <RoundButton icon="close" label={t('exercise.leave')} onPress={onLeave} />
      <ProgressBar share={progress} label={position} />
      <HelpButton onPress={onHelp} />
    </>
  );
}

export default memo(TaskHeader);
