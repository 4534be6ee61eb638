import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Video from 'react-native-video';
import {
  Button,
  ProgressBar,
  RetryBanner,
  RoundButton,
  Screen,
  VideoUnavailable,
} from '../components';
import { topicById, type TopicId } from '../content/topics';
import { useDevice } from '../device/DeviceContext';
import { useMarkVideoWatchedMutation } from '../store';
import { colors } from '../theme';
import { useChild } from './parts/ChildContext';
import ScreenHelp from './parts/ScreenHelp';
import usePlayback from './parts/usePlayback';

export default function VideoScreen({
  route,
}: StaticScreenProps<{ topicId: TopicId }>) {
  const { topicId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useChild();
  const { width } = useWindowDimensions();
  const { title, videoFile } = topicById[topicId];
  const uri = useDevice().media.video(videoFile);
  const { status, setStatus, pause } = usePlayback(uri !== null);
  const [markWatched, { isError }] = useMarkVideoWatchedMutation();
  const [showing, setShowing] = useState(0);
  const [duration, setDuration] = useState(Infinity);
  const [time, setTime] = useState(0);

  const saveView = () =>
    markWatched({
      profileId: child.id,
      topicId,
      watchedAt: new Date().toISOString(),
    });

  // A new player, since seeking back from the end is unreliable on phones.
  function replay() {
    setShowing(showing + 1);
    setTime(0);
    setStatus('loading');
  }

  const isPlaying = status === 'playing';
  const isOver = status === 'ended' || status === 'failed';
  return (
    <Screen
      fixed
      header={
        <>
          <RoundButton
            icon="close"
            label={t('video.close')}
            onPress={navigation.goBack}
          />
          <ProgressBar
            share={status === 'ended' ? 1 : Math.min(1, time / duration)}
            label={title}
          />
          <ScreenHelp about="videoHelp" onOpen={pause} />
        </>
      }
      footer={
        <View style={styles.controls}>
          {status !== 'failed' && (
            <RoundButton
              icon="replay"
              size={56}
              label={t('video.replay')}
              onPress={replay}
            />
          )}
          {isOver ? (
            <Button
              label={t('next')}
              onPress={navigation.goBack}
              style={styles.filling}
            />
          ) : (
            <RoundButton
              look="strong"
              size={72}
              icon={isPlaying ? 'pause' : 'play'}
              label={t(isPlaying ? 'video.pause' : 'video.play')}
              disabled={status === 'loading'}
              onPress={() => setStatus(isPlaying ? 'paused' : 'playing')}
            />
          )}
        </View>
      }
    >
      {isError && <RetryBanner failed="write" onRetry={saveView} />}
      {uri && status !== 'failed' ? (
        <View style={[styles.stage, { width }]}>
          <Video
            key={showing}
            source={{ uri }}
            paused={!isPlaying}
            resizeMode="contain"
            ignoreSilentSwitch="ignore"
            shutterColor={colors.ground}
            onLoad={loaded => {
              setDuration(loaded.duration || Infinity);
              setStatus(current =>
                current === 'loading' ? 'playing' : current,
              );
            }}
            onProgress={({ currentTime }) => setTime(currentTime)}
            onEnd={() => {
              setStatus('ended');
              saveView();
            }}
            onError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        </View>
      ) : (
        <VideoUnavailable />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignSelf: 'center' },
  controls: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
  },
  filling: { flex: 1 },
});
