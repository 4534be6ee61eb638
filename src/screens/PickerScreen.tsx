import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Label,
  Medal,
  Picture,
  ProfileTile,
  RetryBanner,
  Screen,
  useFrame,
} from '../components';
import { avatars } from '../content/avatars';
import { useProfilesQuery, useSettingsQuery } from '../store';
import { colors, fontSizes } from '../theme';
import { useChooseChild } from './parts/ChildContext';
import ScreenHelp from './parts/ScreenHelp';

const GAP = 12;

export default function PickerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chooseChild = useChooseChild();
  const { width } = useFrame();
  const profiles = useProfilesQuery();
  const failed = [profiles, useSettingsQuery()].filter(query => query.isError);

  return (
    <Screen
      header={<ScreenHelp about="pickerHelp" />}
      footer={
        <Button
          look={profiles.data?.length === 0 ? 'main' : 'soft'}
          icon="lock-outline"
          label={t('picker.adults')}
          onPress={() => navigation.navigate('Gate')}
        />
      }
    >
      <View>
        <Medal />
        <Label role="heading" bold centered size={34}>
          {t('appName')}
        </Label>
        <Label centered size={20} color={colors.quiet}>
          {t('picker.question')}
        </Label>
      </View>
      {failed.length > 0 && (
        <RetryBanner
          failed="read"
          onRetry={() => failed.forEach(query => query.refetch())}
        />
      )}
      {profiles.data?.length === 0 && (
        <Card style={styles.empty}>
          <Picture name="waving-hand" size={64} />
          <Label centered size={fontSizes.lead}>
            {t('picker.empty')}
          </Label>
        </Card>
      )}
      <View style={styles.tiles}>
        {profiles.data?.map(profile => (
          <ProfileTile
            key={profile.id}
            name={profile.name}
            picture={avatars[profile.avatarId - 1].picture}
            minWidth={Math.floor((width - GAP) / 2)}
            onPress={() => {
              chooseChild(profile);
              navigation.navigate('Child');
            }}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: 12, paddingVertical: 28 },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP,
  },
});
