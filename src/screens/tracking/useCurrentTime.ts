import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Keeps the age of a position current while no response arrives. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(() => Date.now());
  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return currentTime;
}
