import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, SpokenText } from '../../components';
import useVoice from './useVoice';

type Props = { onStay: () => void; onStop: () => void };

export default function StopDialog({ onStay, onStop }: Props) {
  const { t } = useTranslation();
  const voice = useVoice();
  const warning = t('spoken.stopWarning');

  useEffect(() => {
    voice.instruct(warning);
    return voice.stop;
  }, [voice, warning]);

  return (
    <Dialog
      title={t('exercise.stopQuestion')}
      picture="beaver"
      onClose={onStay}
      buttons={
        <>
          <Button label={t('exercise.stay')} onPress={onStay} />
          <Button look="soft" label={t('exercise.stop')} onPress={onStop} />
        </>
      }
    >
      <SpokenText text={warning} onListen={voice.listen} />
    </Dialog>
  );
}
