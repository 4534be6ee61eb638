import { useMemo } from 'react';
import { nameOf } from '../../content/speech';
import { useDevice } from '../../device/DeviceContext';
import type { SoundEffect } from '../../device/types';
import { useSettingsQuery } from '../../store';

/** Speech and effects, as the settings allow them. */
export default function useVoice() {
  const { media, sound } = useDevice();
  const { data: settings } = useSettingsQuery();
  // Until the settings are known, nothing plays unasked.
  const soundOn = settings?.soundOn ?? false;
  const voiceOn = soundOn && Boolean(settings?.voiceOn);

  return useMemo(() => {
    /** Speaks whatever the settings, for what the child asks to hear. */
    function say(texts: string[], onMissing?: (text: string) => void) {
      const uris = texts.map(text => media.audio(nameOf(text)));
      texts
        .filter((_, index) => !uris[index])
        .forEach(text => onMissing?.(text));
      sound.speak(
        uris.filter(uri => uri !== null),
        uri => onMissing?.(texts[uris.indexOf(uri)]),
      );
    }
    return {
      soundOn,
      voiceOn,
      say,
      listen: (text: string) => say([text]),
      /** Speaks unasked. With spoken instructions off, it only ends what is being said. */
      instruct: (...texts: string[]) => say(voiceOn ? texts : []),
      playEffect(effect: SoundEffect) {
        const uri = soundOn && media.audio(effect);
        if (uri) {
          sound.playEffect(uri);
        }
      },
      stop: () => sound.stop(),
    };
  }, [media, sound, soundOn, voiceOn]);
}
