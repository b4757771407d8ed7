import { randomBytes, randomUUID } from 'node:crypto';
import { createApiClient, requireSuccess } from './apiClient.js';

/** A 1×1 PNG. */
export const IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

/** Adds an agent with the command line and returns their e-mail address. */
export async function addAgent(server) {
  const email = `agent-${randomBytes(5).toString('hex')}@example.com`;
  await server.runCli('agents', 'add', email);
  return email;
}

/** A client for /console/api with an agent's `token` and `email`; by default a new agent's. */
export async function logInAgent(server, agentEmail) {
  const email = agentEmail ?? (await addAgent(server));
  await requireSuccess(server.api.post('/console/api/auth/request', { email }));
  const code = await server.getLoginCode(email);
  const { token } = await requireSuccess(
    server.api.post('/console/api/auth/verify', { email, code }),
  );
  return {
    ...createApiClient(`${server.url}/console/api`, token),
    token,
    email,
  };
}

/** Emits `message:send` with a new idempotency key and resolves to the acknowledgement. */
export function emitMessage(socket, message) {
  return socket.emitWithAck('message:send', {
    idempotencyKey: randomUUID(),
    ...message,
  });
}

/** The bodies of the first page of a customer's GET /chat. */
export async function listMessageBodies(customer, query = '') {
  const { items } = await requireSuccess(customer.get(`/chat${query}`));
  return items.map(message => message.body);
}
