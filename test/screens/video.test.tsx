import { fireEvent, screen } from '@testing-library/react-native';
import Video from 'react-native-video';
import { standInDevice } from '../standIns/device';
import { expectText } from './adult';
import { mia, openTopic, startAsMia } from './play';
import { press, wait } from './renderApp';

async function openVideo(device = standInDevice()) {
  const services = await startAsMia({ device });
  await openTopic('compounds');
  await press('Video ansehen');
  return services;
}

async function emitPlayerEvent(eventName, payload = {}) {
  fireEvent(screen.UNSAFE_getByType(Video), eventName, payload);
  await wait();
}

test('check 8: the end of a video stores a VideoView', async () => {
  const { store } = await openVideo();
  await emitPlayerEvent('end');
  expect((await store.getProgress(mia.id)).views).toMatchObject([
    { topicId: 'compounds' },
  ]);
});

test('closing a video before its end stores no VideoView', async () => {
  const { store } = await openVideo();
  await emitPlayerEvent('load', { duration: 60 });
  await press('Video schließen');
  expect((await store.getProgress(mia.id)).views).toEqual([]);
});

test('the screen is kept awake only during playback', async () => {
  const { device } = await openVideo();
  await emitPlayerEvent('load', { duration: 60 });
  expect(device.keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(device.keepAwake.deactivate).not.toHaveBeenCalled();
  await press('Anhalten');
  expect(device.keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test('a null URI from the media loader shows „Video nicht verfügbar“', async () => {
  const device = standInDevice();
  device.media.video = () => null;
  await openVideo(device);
  expectText('Video nicht verfügbar');
});

test('the load timeout shows „Video nicht verfügbar“', async () => {
  await openVideo();
  await wait(8000);
  expectText('Video nicht verfügbar');
});
