import { useTranslation } from 'react-i18next';
import type { ExampleStep } from '../content/types';
import Button from './Button';
import Dialog from './Dialog';
import SpokenText from './SpokenText';
import WorkedExample from './WorkedExample';

type Props = {
  texts: string[];
  example?: ExampleStep[] | null;
  onListen: (text: string) => void;
  onStep?: (text: string) => void;
  onVideo?: () => void;
  onClose: () => void;
};

export default function HelpDialog({
  texts,
  example,
  onListen,
  onStep,
  onVideo,
  onClose,
}: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('help.title')}
      picture="beaver"
      onClose={onClose}
      buttons={
        <>
          {onVideo && (
            <Button
              small
              look="soft"
              icon="play"
              label={t('video.watch')}
              onPress={onVideo}
            />
          )}
          <Button small label={t('help.close')} onPress={onClose} />
        </>
      }
    >
      {texts.map(text => (
        <SpokenText key={text} text={text} onListen={onListen} />
      ))}
      {example && (
        <WorkedExample steps={example} onListen={onListen} onStep={onStep} />
      )}
    </Dialog>
  );
}
