import { getHourStart, HOUR_MS, MINUTE_MS, toBerlinDate } from '@arnika/domain';
import { useEffect, useState } from 'react';
import { useConnectivity } from './connectivity';
import { createPersistedStore } from './createPersistedStore';

// The Date header has whole seconds and arrives late, so less than this is noise.
const OFFSET_TOLERANCE_MS = 2000;

export const useClock = createPersistedStore({
  storageKey: 'clock',
  version: 1,
  initialState: { offsetMs: 0 },
});

export function recordServerTime(dateHeader) {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(offsetMs - useClock.getState().offsetMs) > OFFSET_TOLERANCE_MS) {
    useClock.setState({ offsetMs });
  }
}

/** The server's time as a Date, whatever the phone's clock says. */
export function getNow() {
  return new Date(Date.now() + useClock.getState().offsetMs);
}

/** Today's date in Berlin. */
export function getToday() {
  return toBerlinDate(getNow());
}

function getHourStartMs() {
  return getHourStart(getNow()).getTime();
}

/** Reads getValue again at each multiple of intervalMs. */
function useClockValue(getValue, intervalMs) {
  const [value, setValue] = useState(getValue);
  const offsetMs = useClock(clock => clock.offsetMs);
  // Timers stop in the background, so the value is read again on return.
  const isForeground = useConnectivity(state => state.isForeground);

  useEffect(() => {
    let timer;
    function updateValue() {
      timer = setTimeout(updateValue, intervalMs - (getNow() % intervalMs));
      setValue(getValue());
    }
    updateValue();
    return () => clearTimeout(timer);
  }, [getValue, intervalMs, offsetMs, isForeground]);

  return value;
}

/** getNow(), re-rendering the component every intervalMs. */
export function useNow(intervalMs = MINUTE_MS) {
  return useClockValue(getNow, intervalMs);
}

/** getToday(), re-rendering the component when the date changes. */
export function useToday() {
  return useClockValue(getToday, HOUR_MS);
}

/** The start of the current hour, re-rendering the component on the hour. */
export function useHourStartMs() {
  return useClockValue(getHourStartMs, HOUR_MS);
}
