import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useAdultLock } from '../../store';

/** Unlocks the adult area if the device's own check is passed. */
export default function useDeviceCheck() {
  const { t } = useTranslation();
  const { lock: deviceLock } = useDevice();
  const { unlock } = useAdultLock();
  const [status, setStatus] = useState<'starting' | 'asking' | 'failed'>(
    'starting',
  );
  const reason = t('adult.gate.reason');

  useEffect(() => {
    let isShown = true;
    async function check() {
      if (!(await deviceLock.isAvailable()) || !isShown) {
        return false;
      }
      setStatus('asking');
      return deviceLock.authenticate(reason);
    }
    check()
      .catch(() => false)
      .then(passed => (passed && isShown ? unlock() : setStatus('failed')));
    return () => {
      isShown = false;
    };
  }, [deviceLock, reason, unlock]);

  return status;
}
