import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label, Screen, TrophyCard } from '../components';
import { trophies } from '../content/trophies';
import { useProgressQuery } from '../store';
import { colors } from '../theme';
import { useChild } from './parts/ChildContext';
import ReadFault from './parts/ReadFault';
import ScreenHelp from './parts/ScreenHelp';

export default function TrophiesScreen() {
  const { t } = useTranslation();
  const progress = useProgressQuery(useChild().id);
  const awards = progress.data?.awards;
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
      <ReadFault query={progress} />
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
