import Sound from 'react-native-sound';
import { createSoundPlayer, type PlayClip } from '../createSoundPlayer';

const LOAD_LIMIT_MS = 4000;
// Bluetooth speakers start late, and the last sound of a word must not be cut.
const END_MARGIN_MS = 1500;

const playClip: PlayClip = (uri, onDone) => {
  let isOver = false;
  // Either of the library's callbacks may never come, after a phone call for one.
  let deadline = setTimeout(() => finish(false), LOAD_LIMIT_MS);

  // Set for each clip, because a video leaves the iOS session configured its way.
  Sound.setCategory('Playback', false);
  // An empty base path keeps the uri whole; a callback there would be put in front of it.
  const clip = new Sound(uri, '', error => {
    if (isOver) {
      // Releasing had no effect while the clip was loading.
      clip.release();
    } else if (error) {
      finish(false);
    } else {
      clearTimeout(deadline);
      deadline = setTimeout(
        () => finish(true),
        clip.getDuration() * 1000 + END_MARGIN_MS,
      );
      clip.play(finish);
    }
  });

  function stop() {
    isOver = true;
    clearTimeout(deadline);
    clip.release();
  }

  function finish(played: boolean) {
    if (!isOver) {
      stop();
      onDone(played);
    }
  }

  return stop;
};

// The typings lack this method, and it uses nothing of its instance.
const system = Sound.prototype as Sound & {
  getSystemVolume(onVolume: (volume: number) => void): void;
};

function isMuted(): Promise<boolean> {
  // iOS reports a stale volume while the session is inactive, as after a video.
  Sound.setActive(true);
  return new Promise(resolve =>
    system.getSystemVolume(volume => resolve(volume === 0)),
  );
}

export const sound = createSoundPlayer(playClip, isMuted);
