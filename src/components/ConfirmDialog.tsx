import { useTranslation } from 'react-i18next';
import { fontSizes } from '../theme';
import Button from './Button';
import Dialog from './Dialog';
import Label from './Label';

type Props = {
  question: string;
  warning: string;
  action: string;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
};

export default function ConfirmDialog({
  question,
  warning,
  action,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();

  function confirm() {
    onConfirm();
    onClose();
  }

  return (
    <Dialog
      title={question}
      onClose={onClose}
      buttons={
        <>
          <Button look="soft" label={t('adult.cancel')} onPress={onClose} />
          <Button look="danger" label={action} onPress={confirm} />
        </>
      }
    >
      <Label size={fontSizes.adult}>{warning}</Label>
    </Dialog>
  );
}
