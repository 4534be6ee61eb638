import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Label,
  RetryBanner,
  RoundButton,
  Screen,
  SetCard,
  VideoTile,
} from '../components';
import { parseBlocks } from '../content/blocks';
import { setsOf } from '../content/catalogue';
import { strategyById, topicById, type TopicId } from '../content/topics';
import { resultOf } from '../rules/stars';
import { colors } from '../theme';
import ScreenHelp from './parts/ScreenHelp';
import useChildProgress from './parts/useChildProgress';

export default function TopicScreen({
  route,
}: StaticScreenProps<{ topicId: TopicId }>) {
  const { topicId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { progress, isError, refetch } = useChildProgress();
  const { title, strategyId, sample, hintText } = topicById[topicId];

  return (
    <Screen
      inTab
      header={
        <>
          <RoundButton
            icon="chevron-left"
            label={t('back')}
            onPress={navigation.goBack}
          />
          <ScreenHelp about="topicHelp" rule={hintText} />
        </>
      }
    >
      <View>
        <Label role="heading" bold size={26} color={colors.title}>
          {title}
        </Label>
        <Label color={colors.quiet}>{strategyById[strategyId].title}</Label>
      </View>
      <VideoTile
        sample={strategyId === 'blocks' ? parseBlocks(sample) : sample}
        watched={Boolean(
          progress?.views.some(view => view.topicId === topicId),
        )}
        onPress={() => navigation.navigate('Video', { topicId })}
      />
      {isError && <RetryBanner failed="read" onRetry={refetch} />}
      {progress &&
        setsOf(topicId).map(set => {
          const result = resultOf(progress.results, topicId, set.setNo);
          return (
            <SetCard
              key={set.setNo}
              setNo={set.setNo}
              title={set.title}
              stars={result?.bestStars}
              onPress={() =>
                navigation.navigate('Exercise', {
                  topicId,
                  setNo: set.setNo,
                  plays: result?.plays ?? 0,
                })
              }
            />
          );
        })}
    </Screen>
  );
}
