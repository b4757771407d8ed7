import { getStateFromPath } from '@react-navigation/native';

const LINK_PREFIX = 'arnika://';
const LINK_CONFIG = { screens: { LogIn: 'login', SignUp: 'sign-up' } };

function isText(value) {
  return typeof value === 'string' && value !== '';
}

/** The { name, params } of the route that an arnika:// link opens, or null. */
export function parseLink(url) {
  if (!url?.startsWith(LINK_PREFIX)) {
    return null;
  }
  const state = getStateFromPath(url.slice(LINK_PREFIX.length), LINK_CONFIG);
  const { name, params = {} } = state?.routes[0] ?? {};
  const { email, code, referralCode } = params;

  if (name === 'LogIn' && isText(email) && isText(code)) {
    return { name, params: { email, code } };
  }
  if (name === 'SignUp') {
    return { name, params: isText(referralCode) ? { referralCode } : {} };
  }
  return null;
}
