import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const LOGGED_OUT = { token: null, agent: null, hasExpired: false };

export const useSession = create(
  persist(() => LOGGED_OUT, { name: 'arnika-console-session' }),
);

export function beginSession({ token, agent }) {
  useSession.setState({ token, agent, hasExpired: false });
}

export function endSession() {
  useSession.setState(LOGGED_OUT);
}

/** Ends a session that the server no longer accepts. */
export function expireSession() {
  if (useSession.getState().token) {
    useSession.setState({ ...LOGGED_OUT, hasExpired: true });
  }
}

/** Resets a store when the session ends, so that the next agent finds nothing in it. */
export function resetOnSessionEnd(store) {
  useSession.subscribe(({ token }) => {
    if (!token) {
      store.setState(store.getInitialState(), true);
    }
  });
}
