import {minutes, type Instant} from '@steka/core';
import {useEffect, useState} from 'react';

/** The present, renewed often enough for "Today" and for deadlines to stay true on an open screen. */
export function useNow(): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), minutes(0.25));
    return () => clearInterval(timer);
  }, []);
  return now;
}
