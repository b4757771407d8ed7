import { createPersistedStore } from './createPersistedStore';
import { clearResources } from './resourceCache';

const LOGGED_OUT = {
  token: null,
  // { id, email, name, language, referralCode }
  customer: null,
  // Whether the customer ever had a contract, an ended one included.
  hasContract: false,
};

export const useSession = createPersistedStore({
  storageKey: 'session',
  version: 1,
  initialState: {
    ...LOGGED_OUT,
    // The address whose session the server ended; Log in offers it again.
    expiredEmail: null,
    // A logged-out token that the server has not revoked yet.
    unrevokedToken: null,
    // The navigator discards every screen when this changes.
    endedSessionCount: 0,
  },
});

export function getToken() {
  return useSession.getState().token;
}

export function useIsLoggedIn() {
  return useSession(session => session.token !== null);
}

/** The logged-in customer, or null. */
export function useCustomer() {
  return useSession(session => session.customer);
}

export function beginSession({ token, customer, hasContract }) {
  useSession.setState({ token, customer, hasContract, expiredEmail: null });
}

export function updateCustomer(changes) {
  useSession.setState(({ customer }) => ({
    customer: customer && { ...customer, ...changes },
  }));
}

/** From now on the app opens on Home instead of sign-up. */
export function recordContractExists() {
  useSession.setState(({ token }) => ({ hasContract: token !== null }));
}

export function endSession() {
  useSession.setState(({ endedSessionCount }) => ({
    ...LOGGED_OUT,
    endedSessionCount: endedSessionCount + 1,
  }));
  clearResources();
}

/** Ends a session that the server no longer accepts, which leads to Log in. */
export function expireSession() {
  const { customer } = useSession.getState();
  if (customer) {
    useSession.setState({ expiredEmail: customer.email });
    endSession();
  }
}
