import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  Notice,
  ProfileRow,
  RetryBanner,
  RoundButton,
} from '../../components';
import type { Profile } from '../../rules/records';
import { useResetProgressMutation } from '../../store';

type Props = { profile: Profile };

export default function ProgressReset({
  profile: { id, name, avatarId },
}: Props) {
  const { t } = useTranslation(undefined, { keyPrefix: 'adult.settings' });
  const [resetProgress, { isSuccess, isError }] = useResetProgressMutation();
  const [isAsking, setAsking] = useState(false);
  const reset = () => resetProgress(id);

  return (
    <>
      <ProfileRow name={name} avatarId={avatarId}>
        <RoundButton
          look="soft"
          icon="restore"
          label={t('reset', { name })}
          onPress={() => setAsking(true)}
        />
      </ProfileRow>
      {isSuccess && <Notice role="status" text={t('resetDone', { name })} />}
      {isError && <RetryBanner failed="write" onRetry={reset} />}
      {isAsking && (
        <ConfirmDialog
          question={t('resetQuestion', { name })}
          warning={t('resetWarning', { name })}
          action={t('confirmReset')}
          onConfirm={reset}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
