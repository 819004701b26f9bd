import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';

/** The current time, refreshed every minute and on return to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useForegroundEffect(() => setNow(new Date()));
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), millisecondsInMinute);
    return () => clearInterval(interval);
  }, []);
  return now;
}
