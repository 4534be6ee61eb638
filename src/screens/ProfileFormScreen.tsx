import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { v4 as uuid } from 'uuid';
import { AvatarChoice, Button, Card, Field, RetryBanner } from '../components';
import {
  freeAvatarId,
  MAX_NAME_LENGTH,
  MAX_PROFILES,
  profileRefusal,
  type ProfileRefusal,
} from '../rules/profiles';
import {
  useAddProfileMutation,
  useProfilesQuery,
  useUpdateProfileMutation,
} from '../store';
import DiscardGuard from './parts/DiscardGuard';
import FormPage from './parts/FormPage';

const limits = { max: MAX_PROFILES, maxLength: MAX_NAME_LENGTH };

export default function ProfileFormScreen({
  route,
}: StaticScreenProps<{ profileId?: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profiles = [] } = useProfilesQuery();
  const [addProfile, adding] = useAddProfileMutation();
  const [updateProfile, updating] = useUpdateProfileMutation();
  const edited = profiles.find(({ id }) => id === route.params.profileId);
  const [initial] = useState(
    () => edited ?? { id: uuid(), name: '', avatarId: freeAvatarId(profiles) },
  );
  const [name, setName] = useState(initial.name);
  const [avatarId, setAvatarId] = useState(initial.avatarId);
  const [refusal, setRefusal] = useState<ProfileRefusal>();
  const { isSuccess, isError, isLoading } = edited ? updating : adding;

  // An effect, so that the guard is lifted before the screen is left.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  function save() {
    const draft = { id: initial.id, name, avatarId };
    const reason = profileRefusal(draft, profiles);
    // With the keyboard open, the field's error may be scrolled out of sight.
    Keyboard.dismiss();
    if (reason) {
      setRefusal(reason);
    } else if (edited) {
      updateProfile(draft);
    } else {
      addProfile({ ...draft, createdAt: new Date().toISOString() });
    }
  }

  return (
    <FormPage
      title={t(edited ? 'adult.form.editTitle' : 'adult.form.newTitle')}
      footer={
        <>
          {isError && <RetryBanner failed="write" onRetry={save} />}
          <Button
            label={t('adult.form.save')}
            resting={isLoading || isSuccess}
            onPress={save}
          />
        </>
      }
    >
      <Card style={styles.card}>
        <Field
          autoCapitalize="words"
          enterKeyHint="done"
          label={t('adult.form.name')}
          value={name}
          error={refusal && t(`adult.refusal.${refusal}`, limits)}
          onChangeText={text => {
            setName(text);
            setRefusal(undefined);
          }}
        />
        <AvatarChoice avatarId={avatarId} onChange={setAvatarId} />
      </Card>
      <DiscardGuard
        unsaved={
          !isSuccess && (name !== initial.name || avatarId !== initial.avatarId)
        }
      />
    </FormPage>
  );
}

const styles = StyleSheet.create({ card: { gap: 16 } });
