import {
  StackActions,
  useNavigation,
  type NavigationAction,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Appear,
  Button,
  Card,
  Label,
  Medal,
  NewTrophy,
  RetryBanner,
  Screen,
  Solution,
  SpokenText,
  Stars,
} from '../components';
import { setsOf } from '../content/catalogue';
import { trophies } from '../content/trophies';
import type { Attempt } from '../rules/records';
import type { Score } from '../rules/run';
import { starsForSet } from '../rules/stars';
import { useFinishSetMutation } from '../store';
import { colors, fontSizes } from '../theme';
import { useChild } from './parts/ChildContext';
import ScreenHelp from './parts/ScreenHelp';
import useAttemptSaver from './parts/useAttemptSaver';
import useDoubleTapGuard from './parts/useDoubleTapGuard';
import type { SetChoice } from './parts/useSetRun';
import useVoice from './parts/useVoice';

export type ResultParams = SetChoice & {
  playId: string;
  score: Score;
  unsaved: Attempt[];
};

const STAR_SIZE = 60;

export default function ResultScreen({
  route,
}: StaticScreenProps<ResultParams>) {
  const { topicId, setNo, plays, playId, score, unsaved } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useChild();
  const voice = useVoice();
  const isDoubleTap = useDoubleTapGuard(playId);
  const { save: saveAttempts, failed } = useAttemptSaver(unsaved);
  const [finishSet, { data: saved, isError }] = useFinishSetMutation();
  const stars = starsForSet(score.firstTry, score.total);
  const tasks = setsOf(topicId)[setNo - 1].rounds.flat();

  const save = useCallback(async () => {
    if (await saveAttempts()) {
      finishSet({
        playId,
        profileId: child.id,
        topicId,
        setNo,
        stars,
        playedAt: new Date().toISOString(),
      });
    }
  }, [saveAttempts, finishSet, playId, child.id, topicId, setNo, stars]);

  useEffect(() => {
    save();
  }, [save]);

  useEffect(() => {
    if (saved && stars > 0) {
      voice.playEffect('effect_stars');
    }
    return voice.stop;
  }, [saved, stars, voice]);

  function navigate(action: NavigationAction) {
    if (!isDoubleTap()) {
      navigation.dispatch(action);
    }
  }

  const again: SetChoice = { topicId, setNo, plays: plays + 1 };
  const praise =
    stars === 3
      ? 'best'
      : stars > 0 || score.solved === score.total
      ? 'good'
      : 'tried';
  return (
    <Screen
      header={<ScreenHelp about="resultHelp" />}
      footer={
        <>
          <Button
            label={t('result.toPath')}
            onPress={() =>
              navigate(
                StackActions.popTo('Child', {
                  screen: 'Learn',
                  params: { screen: 'Path', pop: true },
                }),
              )
            }
          />
          <Button
            look="soft"
            label={t('result.again')}
            onPress={() => navigate(StackActions.replace('Exercise', again))}
          />
        </>
      }
    >
      {(failed || isError) && <RetryBanner failed="write" onRetry={save} />}
      <Card style={styles.card}>
        <View style={styles.medal}>
          <Medal />
        </View>
        <Label role="heading" bold centered size={26} style={styles.praise}>
          {t(`result.${praise}`, { name: child.name })}
        </Label>
        <View style={styles.stars}>
          {saved && <Stars count={stars} size={STAR_SIZE} animated />}
        </View>
        <Label bold centered>
          {t('result.solved', { number: score.solved, total: score.total })}
        </Label>
        <Label centered color={colors.quiet}>
          {t('result.firstTry', { number: score.firstTry, total: score.total })}
        </Label>
      </Card>
      {trophies
        .filter(trophy => saved?.newTrophyIds.includes(trophy.id))
        .map(trophy => (
          <NewTrophy key={trophy.id} trophy={trophy} />
        ))}
      {score.missed.length > 0 && (
        <Label role="heading" bold size={fontSizes.lead}>
          {t('result.review')}
        </Label>
      )}
      {score.missed.map(({ taskId, tip }, index) => (
        <Appear key={taskId} motion="rise" delay={index * 120}>
          <Card style={styles.review}>
            <Solution
              task={tasks.find(task => task.id === taskId)!}
              onListen={voice.listen}
            />
            <SpokenText text={tip} onListen={voice.listen} />
          </Card>
        </Appear>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', marginTop: 46 },
  medal: { marginTop: -62, marginBottom: 4 },
  praise: { alignSelf: 'stretch' },
  stars: { minHeight: STAR_SIZE + 4 },
  review: { gap: 6, padding: 12 },
});
