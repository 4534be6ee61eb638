import type { SoundPlayer } from './types';

/** Starts one clip and returns what stops it, also while it still loads. */
export type PlayClip = (
  uri: string,
  onDone: (played: boolean) => void,
) => () => void;

/** Plays clips in turn and never holds more than one of them. */
function createChannel(playClip: PlayClip) {
  let current: { stop?: () => void } | null = null;

  function stop() {
    const clip = current;
    current = null;
    clip?.stop?.();
  }

  function play(uris: string[], onUnplayable?: (uri: string) => void) {
    stop();
    const [uri, ...rest] = uris;
    if (uri === undefined) {
      return;
    }
    const clip: { stop?: () => void } = {};
    current = clip;
    clip.stop = playClip(uri, played => {
      if (current === clip && !played) {
        onUnplayable?.(uri);
      }
      // Asked again, because the report may have stopped or replaced the clips.
      if (current === clip) {
        current = null;
        play(rest, onUnplayable);
      }
    });
  }

  return { play, stop };
}

export function createSoundPlayer(
  playClip: PlayClip,
  isMuted: () => Promise<boolean>,
): SoundPlayer {
  const voice = createChannel(playClip);
  const effects = createChannel(playClip);
  return {
    speak: voice.play,
    playEffect: uri => effects.play([uri]),
    stop() {
      voice.stop();
      effects.stop();
    },
    isMuted,
  };
}
