import { readFile, writeFile } from 'node:fs/promises';
import {
  createApiClient,
  requireSuccess,
} from '../../test/helpers/apiClient.js';
import { TEST_LOGINS } from '../demo/testLogins.js';

// Code requests are rate-limited, so a token is reused across scenes and runs.
async function getToken(server, login) {
  const tokenPath = `screenshots/.token-${new URL(server.url).port}-${login}`;
  const savedToken = await readFile(tokenPath, 'utf8').catch(() => undefined);
  const { status } = await createApiClient(server.url, savedToken).get('/home');
  if (status === 200) {
    return savedToken;
  }
  const { token } = await server.logIn({ email: TEST_LOGINS[login].email });
  await writeFile(tokenPath, token);
  return token;
}

/** A key of TEST_LOGINS as a customer in the shape of server.signUp's result. */
export async function logInTestCustomer(server, login, language) {
  const token = await getToken(server, login);
  const api = createApiClient(server.url, token);
  await requireSuccess(api.put('/me/language', { language }));
  const { customer, contract } = await requireSuccess(api.get('/home'));
  return { ...api, ...customer, token, contract };
}
