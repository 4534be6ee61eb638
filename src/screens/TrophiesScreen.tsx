import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label, Screen, TrophyCard } from '../components';
import { trophies } from '../content/trophies';
import { colors } from '../theme';
import ReadFault from './parts/ReadFault';
import ScreenHelp from './parts/ScreenHelp';
import useChildProgress from './parts/useChildProgress';

export default function TrophiesScreen() {
  const { t } = useTranslation();
  const query = useChildProgress();
  const awards = query.progress?.awards;
  const earned = trophies.filter(({ id }) =>
    awards?.some(award => award.trophyId === id),
  );
  const earnedFirst = new Set([...earned, ...trophies]);

  return (
    <Screen
      inTab
      header={
        <>
          <Label role="heading" bold size={26} color={colors.title}>
            {t('tabs.Trophies')}
          </Label>
          <ScreenHelp about="trophiesHelp" />
        </>
      }
    >
      <ReadFault query={query} />
      {awards && (
        <>
          <Label color={colors.quiet}>
            {t('trophies.count', {
              number: earned.length,
              total: trophies.length,
            })}
          </Label>
          <View role="list" style={styles.shelf}>
            {[...earnedFirst].map(trophy => (
              <TrophyCard
                key={trophy.id}
                trophy={trophy}
                earned={earned.includes(trophy)}
              />
            ))}
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ shelf: { gap: 12 } });
