import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export default function useOnBackground(callback: () => void) {
  const onBackground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        onBackground();
      }
    });
    return () => subscription.remove();
  }, []);
}
