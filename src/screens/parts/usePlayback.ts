import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import useOnBackground from '../../device/useOnBackground';

type Status = 'loading' | 'playing' | 'paused' | 'ended' | 'failed';

// Android reports no error for a video that is not there.
const LOAD_TIMEOUT_MS = 8000;

const paused = (status: Status) =>
  status === 'playing' || status === 'loading' ? 'paused' : status;

/** The state of a video, with the screen kept awake while it plays. */
export default function usePlayback(exists: boolean) {
  const { keepAwake } = useDevice();
  const [status, setStatus] = useState<Status>(exists ? 'loading' : 'failed');
  const pause = () => setStatus(paused);

  useOnBackground(pause);

  useEffect(() => {
    if (status === 'playing') {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }
    if (status === 'loading') {
      const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [status, keepAwake]);

  return { status, setStatus, pause };
}
