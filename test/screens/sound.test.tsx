import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { nameOf } from '../../src/content/speech';
import { standInDevice } from '../standIns/device';
import { MemoryStore } from '../standIns/MemoryStore';
import { expectText } from './adult';
import { openTask, startAsMia, submitText } from './play';
import { press, wait } from './renderApp';

const SOUND_HINT = /^Schalte den Ton ein/;

let device;

beforeEach(() => {
  AppState.addEventListener.mockClear();
  device = standInDevice();
});

async function openDictation(settings = {}) {
  const store = new MemoryStore();
  await store.setSettings(settings);
  await startAsMia({ store, device });
  return openTask('listening', 1, 'Hund');
}

function getSpokenClips() {
  return device.sound.speak.mock.calls.flatMap(([uris]) => uris);
}

test('a dictation speaks its instruction, then its word', async () => {
  const { prompt, speech } = await openDictation();
  expect(getSpokenClips()).toEqual([nameOf(prompt), nameOf(speech)]);
});

test('with voiceOn false, a dictation speaks only its word', async () => {
  const { speech } = await openDictation({ voiceOn: false });
  expect(getSpokenClips()).toEqual([nameOf(speech)]);
});

describe('with soundOn false', () => {
  test('nothing plays automatically', async () => {
    await openDictation({ soundOn: false });
    await submitText('Hunt');
    expect(getSpokenClips()).toEqual([]);
    expect(device.sound.playEffect).not.toHaveBeenCalled();
  });

  test('the listen button still plays', async () => {
    const { speech } = await openDictation({ soundOn: false });
    await press('Anhören');
    expect(getSpokenClips()).toEqual([nameOf(speech)]);
  });

  test('a dictation shows the sound hint', async () => {
    await openDictation({ soundOn: false });
    expectText(SOUND_HINT);
  });
});

test('the sound hint shows only while the system volume is 0', async () => {
  device.sound.isMuted.mockResolvedValue(true);
  await openDictation();
  expectText(SOUND_HINT);
  device.sound.isMuted.mockResolvedValue(false);
  await wait(2000);
  expect(screen.queryByText(SOUND_HINT)).toBeNull();
});

test('a missing dictation clip shows the word for three seconds', async () => {
  device.media.audio = () => null;
  await openDictation();
  expect(screen.getByLabelText('Der Hund bellt laut.')).toBeOnTheScreen();
  await wait(3000);
  expect(screen.queryByLabelText('Der Hund bellt laut.')).toBeNull();
});

test('leaving the exercise stops the sound', async () => {
  await openDictation();
  await press('Übung beenden');
  device.sound.stop.mockClear();
  await press('Ja, aufhören');
  expect(device.sound.stop).toHaveBeenCalled();
});

test('backgrounding the app stops the sound', async () => {
  await openDictation();
  device.sound.stop.mockClear();
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    act(() => listener('background'));
  }
  expect(device.sound.stop).toHaveBeenCalled();
});
