import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Label, Screen } from '../../components';
import useOnBackground from '../../device/useOnBackground';
import { useAdultLock, useProfilesQuery } from '../../store';
import { colors } from '../../theme';
import ReadFault from './ReadFault';

type Props = { title: string; footer?: ReactNode; children: ReactNode };

/** The frame of a tab behind the gate, which also locks it again. */
export default function AdultTab({ title, footer, children }: Props) {
  const { t } = useTranslation();
  const { lock } = useAdultLock();
  const profiles = useProfilesQuery();
  useOnBackground(lock);
  // After a render error nothing would be left to notice the background.
  useEffect(() => lock, [lock]);
  return (
    <Screen
      inTab
      header={
        <>
          <Label role="heading" bold size={26} color={colors.title}>
            {title}
          </Label>
          <Button small look="soft" label={t('adult.done')} onPress={lock} />
        </>
      }
      footer={footer}
    >
      <ReadFault query={profiles} />
      {children}
    </Screen>
  );
}
