import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Reads the clock on each tick, since timers stop while the user is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => {
      const elapsedSeconds = Math.floor((Date.now() - startedAtMs) / 1000);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startedAtMs, durationSeconds, isRunning]);

  return {
    remainingSeconds,
    restartCountdown() {
      setStartedAtMs(Date.now());
      setRemainingSeconds(durationSeconds);
    },
  };
}
