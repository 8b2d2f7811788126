import { useEffect, useState } from 'react';

const TICK_MS = 250;

/** Counts down to `deadline` (epoch milliseconds) by the clock, because timers stop in the background. */
export function useSecondsUntil(deadline: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(() => countSecondsUntil(deadline));

  useEffect(() => {
    const timer = setInterval(() => {
      const seconds = countSecondsUntil(deadline);
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(timer);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [deadline]);

  return remainingSeconds;
}

function countSecondsUntil(deadline: number): number {
  return Math.max(Math.ceil((deadline - Date.now()) / 1000), 0);
}
