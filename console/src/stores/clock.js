import { create } from 'zustand';

const TICK_INTERVAL_MS = 15_000;

let offsetMs = 0;

const useClock = create(() => ({ nowMs: Date.now() }));

function updateClock() {
  useClock.setState({ nowMs: Date.now() + offsetMs });
}

setInterval(updateClock, TICK_INTERVAL_MS);

export function recordServerTime(dateHeader) {
  offsetMs = Date.parse(dateHeader) - Date.now();
  updateClock();
}

/** The server's time, so that a wrong computer clock does not distort waiting times. */
export function useNowMs() {
  return useClock(clock => clock.nowMs);
}
