import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpButton, HelpDialog } from '../../components';
import type spoken from '../../i18n/spoken';
import useVoice from './useVoice';

type Props = {
  about: keyof typeof spoken;
  /** Said first, where the screen is about one topic. */
  rule?: string;
  onOpen?: () => void;
};

/** The help button of a screen without a task: it explains the screen. */
export default function ScreenHelp({ about, rule, onOpen }: Props) {
  const { t } = useTranslation();
  const voice = useVoice();
  const [isOpen, setOpen] = useState(false);
  const texts = [...(rule ? [rule] : []), t(`spoken.${about}`)];

  function open() {
    onOpen?.();
    setOpen(true);
    voice.instruct(...texts);
  }

  function close() {
    setOpen(false);
    voice.stop();
  }

  return (
    <>
      <HelpButton onPress={open} />
      {isOpen && (
        <HelpDialog texts={texts} onListen={voice.listen} onClose={close} />
      )}
    </>
  );
}
