import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import {
  Label,
  Picture,
  RetryBanner,
  Screen,
  Tappable,
  useFrame,
} from '../components';
import { avatars } from '../content/avatars';
import { SETS_PER_TOPIC, topics } from '../content/topics';
import {
  lastTopicId,
  resultOf,
  suggestedTopicId,
  topicStars,
} from '../rules/stars';
import {
  colors,
  fittingSize,
  fontSizes,
  longestWord,
  radii,
  shadows,
} from '../theme';
import { useChild } from './parts/ChildContext';
import PathStep from './parts/PathStep';
import ScreenHelp from './parts/ScreenHelp';
import useChildProgress from './parts/useChildProgress';

const HEADER_BUTTONS_WIDTH = 184;
/** How much of the path shows above the child's last topic. */
const LEAD_IN = 140;

export default function PathScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useChild();
  const { width } = useFrame();
  const { progress, isError, refetch } = useChildProgress();
  const scroller = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const results = progress?.results ?? [];
  const suggested = suggestedTopicId(results);
  const last = lastTopicId(results) ?? topics[0].id;
  const greeting = t('path.greeting', { name: child.name });

  const scrollOnce = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      scroller.current?.scrollTo({
        y: Math.max(0, nativeEvent.layout.y - LEAD_IN),
        animated: false,
      });
    }
  }, []);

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
          const ownResults = results.filter(row => row.topicId === topic.id);
          return (
            <PathStep
              key={topic.id}
              topic={topic}
              stars={topicStars(ownResults, topic.id)}
              finishedSets={Array.from({ length: SETS_PER_TOPIC }, (_, index) =>
                Boolean(resultOf(ownResults, topic.id, index + 1)),
              )}
              suggested={topic.id === suggested}
              onLayout={topic.id === last ? scrollOnce : undefined}
            />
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
