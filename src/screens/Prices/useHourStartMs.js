import { getHourStart, HOUR_MS } from '@arnika/domain';
import { useEffect, useState } from 'react';
import { getNow, useClock } from '../../stores/clock';
import { useConnectivity } from '../../stores/connectivity';

/** The start of the current hour, re-rendering the component on the hour. */
export function useHourStartMs() {
  const [hourStartMs, setHourStartMs] = useState(() =>
    getHourStart(getNow()).getTime(),
  );
  const offsetMs = useClock(clock => clock.offsetMs);
  const isForeground = useConnectivity(state => state.isForeground);

  useEffect(() => {
    let timer;
    function updateHour() {
      const now = getNow();
      const startMs = getHourStart(now).getTime();
      setHourStartMs(startMs);
      timer = setTimeout(updateHour, startMs + HOUR_MS - now);
    }
    updateHour();
    return () => clearTimeout(timer);
  }, [offsetMs, isForeground]);

  return hourStartMs;
}
