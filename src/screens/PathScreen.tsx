import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import {
  Label,
  PathBend,
  Picture,
  RetryBanner,
  Screen,
  StrategyBanner,
  Tappable,
  TopicNode,
  useFrame,
} from '../components';
import { avatars } from '../content/avatars';
import {
  SETS_PER_TOPIC,
  strategyById,
  topics,
  topicsOf,
} from '../content/topics';
import {
  lastTopicId,
  resultOf,
  suggestedTopicId,
  topicStars,
} from '../rules/stars';
import { useProgressQuery } from '../store';
import {
  colors,
  fittingSize,
  fontSizes,
  longestWord,
  radii,
  shadows,
} from '../theme';
import { useChild } from './parts/ChildContext';
import ScreenHelp from './parts/ScreenHelp';

const HEADER_BUTTONS_WIDTH = 184;
/** How much of the path shows above the child's last topic. */
const LEAD_IN = 140;

export default function PathScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useChild();
  const { width, isRoomy } = useFrame();
  const { data: progress, isError, refetch } = useProgressQuery(child.id);
  const scroller = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const results = progress?.results ?? [];
  const suggested = suggestedTopicId(results);
  const last = lastTopicId(results) ?? topics[0].id;
  const inset = isRoomy ? 72 : 8;
  const greeting = t('path.greeting', { name: child.name });

  function scrollOnce({ nativeEvent }: LayoutChangeEvent) {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      scroller.current?.scrollTo({
        y: Math.max(0, nativeEvent.layout.y - LEAD_IN),
        animated: false,
      });
    }
  }

  return (
    <Screen
      inTab
      scrollRef={scroller}
      header={
        <>
          <Tappable
            aria-label={t('path.switchChild')}
            onPress={() => navigation.dispatch(StackActions.popTo('Picker'))}
            style={styles.avatar}
          >
            <Picture name={avatars[child.avatarId - 1].picture} size={32} />
          </Tappable>
          <Label
            role="heading"
            bold
            numberOfLines={2}
            color={colors.title}
            size={Math.max(
              fontSizes.small,
              fittingSize(
                longestWord(greeting),
                width - HEADER_BUTTONS_WIDTH,
                child.name.length > 8 ? fontSizes.body : 24,
              ),
            )}
            style={styles.greeting}
          >
            {greeting}
          </Label>
          <ScreenHelp about="pathHelp" />
        </>
      }
    >
      {isError && <RetryBanner failed="read" onRetry={refetch} />}
      {progress &&
        topics.map(topic => {
          const step = topicsOf(topic.strategyId).indexOf(topic);
          const side = step % 2 ? 'right' : 'left';
          return (
            <View
              key={topic.id}
              onLayout={topic.id === last ? scrollOnce : undefined}
            >
              {step === 0 && (
                <StrategyBanner strategy={strategyById[topic.strategyId]} />
              )}
              <View style={{ marginHorizontal: inset }}>
                {step > 0 && (
                  <PathBend width={width - 2 * inset} towards={side} />
                )}
                <TopicNode
                  title={topic.title}
                  picture={topic.picture}
                  stars={topicStars(results, topic.id)}
                  finishedSets={Array.from(
                    { length: SETS_PER_TOPIC },
                    (_, index) =>
                      Boolean(resultOf(results, topic.id, index + 1)),
                  )}
                  suggested={topic.id === suggested}
                  side={side}
                  onPress={() =>
                    navigation.dispatch(
                      CommonActions.navigate('Topic', { topicId: topic.id }),
                    )
                  }
                />
              </View>
            </View>
          );
        })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: {
    padding: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  greeting: { flex: 1 },
});
