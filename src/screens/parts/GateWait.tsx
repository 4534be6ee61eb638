import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageCard, useAnnouncement } from '../../components';
import { clearGate, secondsLocked, type GateState } from '../../rules/gate';

type Props = { lockedAt: number; onChange: (gate: GateState) => void };

/** Counts the gate's lock down, and lifts it. */
export default function GateWait({ lockedAt, onChange }: Props) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(() =>
    secondsLocked(lockedAt, Date.now()),
  );
  const title = t('adult.gate.locked');
  useAnnouncement(title);

  useEffect(() => {
    // A lock dated in the future would start afresh on every visit.
    if (lockedAt > Date.now()) {
      onChange({ ...clearGate, lockedAt: Date.now() });
    }
    // Every tick counts, even while the clock is being set back.
    const timer = setInterval(() => {
      const byClock = secondsLocked(lockedAt, Date.now());
      setSeconds(left => Math.min(left - 1, byClock));
    }, 1000);
    return () => clearInterval(timer);
  }, [lockedAt, onChange]);

  useEffect(() => {
    if (seconds <= 0) {
      onChange(clearGate);
    }
  }, [seconds, onChange]);

  return (
    seconds > 0 && (
      <MessageCard
        title={title}
        text={t('adult.gate.wait', { count: seconds })}
      />
    )
  );
}
