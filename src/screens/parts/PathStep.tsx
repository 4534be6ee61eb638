import { CommonActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { View, type ViewProps } from 'react-native';
import {
  PathBend,
  StrategyBanner,
  TopicNode,
  useFrame,
} from '../../components';
import { strategyById, topicsOf, type Topic } from '../../content/topics';

type Props = {
  topic: Topic;
  stars: number;
  finishedSets: boolean[];
  suggested: boolean;
  onLayout: ViewProps['onLayout'];
};

/** One topic on the path, after its strategy's banner or the bend that leads to it. */
function PathStep({ topic, stars, finishedSets, suggested, onLayout }: Props) {
  const navigation = useNavigation();
  const { width, isRoomy } = useFrame();
  const inset = isRoomy ? 72 : 8;
  const index = topicsOf(topic.strategyId).indexOf(topic);
  const side = index % 2 ? 'right' : 'left';
  return (
    <View onLayout={onLayout}>
      {index === 0 && (
        <StrategyBanner strategy={strategyById[topic.strategyId]} />
      )}
      <View style={{ marginHorizontal: inset }}>
        {index > 0 && <PathBend width={width - 2 * inset} towards={side} />}
        <TopicNode
          title={topic.title}
          picture={topic.picture}
          stars={stars}
          finishedSets={finishedSets}
          suggested={suggested}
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
}

// The path stays mounted under a set, and a finished set changes few of its steps.
export default memo(PathStep, isEqual);
