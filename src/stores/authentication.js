import { revokeToken, verifyLoginCode } from '../api/auth';
import { setDraftBody } from './chatDraft';
import { compareAccountLanguage } from './language';
import { assignQueueToCustomer } from './queueItems';
import { beginSession, endSession, getToken, useSession } from './session';

/**
 * Verifies a log-in code and begins its session, in place of any current one.
 * Resolves to { customer, hasContract }.
 */
export async function logIn({ email, code }) {
  const { token, customer, hasContract } = await verifyLoginCode({
    email,
    code,
  });
  if (getToken()) {
    logOut();
  }
  assignQueueToCustomer(customer.id);
  compareAccountLanguage(customer.language);
  beginSession({ token, customer, hasContract });
  return { customer, hasContract };
}

/** Logs out at once, offline too. The server revokes the token when reachable. */
export function logOut() {
  useSession.setState({ unrevokedToken: getToken() });
  endSession();
  setDraftBody('');
  revokeLoggedOutToken();
}

export async function revokeLoggedOutToken() {
  const { unrevokedToken } = useSession.getState();
  if (!unrevokedToken) {
    return;
  }
  const isRevoked = await revokeToken(unrevokedToken).then(
    () => true,
    error => error.status === 401,
  );
  if (isRevoked) {
    useSession.setState({ unrevokedToken: null });
  }
}
