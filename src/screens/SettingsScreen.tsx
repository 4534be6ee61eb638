import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Credits,
  RetryBanner,
  SectionCard,
  SwitchRow,
} from '../components';
import {
  useChangeSettingsMutation,
  useProfilesQuery,
  useSettingsQuery,
} from '../store';
import AdultTab from './parts/AdultTab';
import ProgressReset from './parts/ProgressReset';
import ReadFault from './parts/ReadFault';

const switches = ['soundOn', 'voiceOn'] as const;

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { data: profiles = [] } = useProfilesQuery();
  const stored = useSettingsQuery();
  const [changeSettings, change] = useChangeSettingsMutation();
  const settings = stored.data;

  return (
    <AdultTab title={t('tabs.Settings')}>
      <ReadFault query={stored} />
      {settings && (
        <Card style={styles.card}>
          {switches.map(name => (
            <SwitchRow
              key={name}
              label={t(`adult.settings.${name}`)}
              hint={t(`adult.settings.${name}Hint`)}
              value={settings[name]}
              onChange={value => changeSettings({ [name]: value })}
            />
          ))}
          {change.isError && (
            <RetryBanner
              failed="write"
              onRetry={() => changeSettings(change.originalArgs!)}
            />
          )}
        </Card>
      )}
      {profiles.length > 0 && (
        <SectionCard title={t('adult.settings.resetTitle')}>
          {profiles.map(profile => (
            <ProgressReset key={profile.id} profile={profile} />
          ))}
        </SectionCard>
      )}
      <Credits />
    </AdultTab>
  );
}

const styles = StyleSheet.create({ card: { gap: 16 } });
