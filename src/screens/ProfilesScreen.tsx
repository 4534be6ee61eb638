import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ConfirmDialog,
  Label,
  MessageCard,
  ProfileRow,
  RetryBanner,
  RoundButton,
} from '../components';
import { MAX_PROFILES } from '../rules/profiles';
import type { Profile } from '../rules/records';
import { useDeleteProfileMutation, useProfilesQuery } from '../store';
import { colors, fontSizes } from '../theme';
import AdultTab from './parts/AdultTab';

export default function ProfilesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profiles } = useProfilesQuery();
  const [deleteProfile, deletion] = useDeleteProfileMutation();
  const [toDelete, setToDelete] = useState<Profile>();
  const number = profiles?.length ?? 0;
  const isFull = number >= MAX_PROFILES;

  return (
    <AdultTab
      title={t('tabs.Profiles')}
      footer={
        <>
          {deletion.isError && (
            <RetryBanner
              failed="write"
              onRetry={() => deleteProfile(deletion.originalArgs!)}
            />
          )}
          {number > 0 && (
            <Label centered size={fontSizes.small} color={colors.quiet}>
              {t(
                isFull
                  ? 'adult.refusal.tooManyProfiles'
                  : 'adult.profiles.count',
                { number, max: MAX_PROFILES },
              )}
            </Label>
          )}
          <Button
            icon="plus"
            label={t('adult.profiles.add')}
            disabled={!profiles || isFull}
            onPress={() => navigation.navigate('ProfileForm', {})}
          />
        </>
      }
    >
      {profiles?.length === 0 && (
        <MessageCard
          title={t('adult.profiles.none')}
          text={t('adult.profiles.noneHint')}
        />
      )}
      {profiles?.map(profile => (
        <Card key={profile.id} style={styles.card}>
          <ProfileRow name={profile.name} avatarId={profile.avatarId}>
            <RoundButton
              look="soft"
              icon="pencil-outline"
              label={t('adult.profiles.edit', { name: profile.name })}
              onPress={() =>
                navigation.navigate('ProfileForm', { profileId: profile.id })
              }
            />
            <RoundButton
              look="soft"
              icon="trash-can-outline"
              label={t('adult.profiles.delete', { name: profile.name })}
              onPress={() => setToDelete(profile)}
            />
          </ProfileRow>
        </Card>
      ))}
      {toDelete && (
        <ConfirmDialog
          question={t('adult.profiles.deleteQuestion', { name: toDelete.name })}
          warning={t('adult.profiles.deleteWarning', { name: toDelete.name })}
          action={t('adult.profiles.confirmDelete')}
          onConfirm={() => deleteProfile(toDelete.id)}
          onClose={() => setToDelete(undefined)}
        />
      )}
    </AdultTab>
  );
}

const styles = StyleSheet.create({ card: { padding: 12 } });
