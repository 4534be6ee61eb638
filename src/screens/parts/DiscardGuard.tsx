import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components';

type Props = { unsaved: boolean };

/** Asks before a form with unsaved entries is left. */
export default function DiscardGuard({ unsaved }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmDialog
        question={t('adult.form.discardQuestion')}
        warning={t('adult.form.discardWarning')}
        action={t('adult.form.discard')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
}
