import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Counts against the clock, because timers pause while the member is in the mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(0, Math.floor((now - startedAt) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    const timer = isRunning ? setInterval(() => setNow(Date.now()), 1000) : undefined;
    return () => clearInterval(timer);
  }, [isRunning, startedAt]);

  return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
}
