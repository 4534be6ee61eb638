import {
  createSoundPlayer,
  type PlayClip,
} from '../src/device/createSoundPlayer';
import type { Device } from '../src/device/types';

const playClip: PlayClip = (uri, onDone) => {
  const audio = new Audio(uri);
  audio.onended = () => onDone(true);
  audio.onerror = () => onDone(false);
  // It rejects when stopped early, and for a bad file, which `onerror` reports.
  audio.play().catch(() => {});
  return () => audio.pause();
};

function listenToKeys(onKey: (key: string) => void) {
  function onKeyDown(event: KeyboardEvent) {
    const isShortcut = event.metaKey || (event.ctrlKey && !event.altKey);
    if (!isShortcut && /^([\p{L}\p{M} ]|Backspace)$/u.test(event.key)) {
      // A space would also press whichever button has the focus.
      event.preventDefault();
      event.stopPropagation();
      onKey(event.key);
    }
  }
  window.addEventListener('keydown', onKeyDown, true);
  return () => window.removeEventListener('keydown', onKeyDown, true);
}

/** A browser has no device lock and does not tell the volume; it stays awake for video by itself. */
export const browserDevice: Device = {
  lock: { isAvailable: async () => false, authenticate: async () => false },
  media: {
    audio: name => `/audio/${name}.mp3`,
    video: name => `/videos/${name}.mp4`,
  },
  sound: createSoundPlayer(playClip, async () => false),
  keepAwake: { activate() {}, deactivate() {} },
  listenToKeys,
};
