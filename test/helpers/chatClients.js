import { emitMessage, logInAgent } from './chatFlows.js';
import { connectSocket } from './sockets.js';
import { waitUntil } from './waitUntil.js';

async function addSocket(testContext, server, client) {
  const socket = await connectSocket(testContext, server.url, client.token);
  return {
    ...client,
    socket,
    /** Resolves to the payloads of eventName once there are eventCount of them. */
    async waitForEvents(eventName, eventCount = 1) {
      await waitUntil(() => socket.received[eventName]?.length >= eventCount);
      return socket.received[eventName];
    },
  };
}

/** A customer's client, by default a new customer's, with a `socket` until the test ends. */
export async function connectCustomer(testContext, server, client) {
  const customer = await addSocket(
    testContext,
    server,
    client ?? (await server.logIn()),
  );
  return {
    ...customer,
    sendText: body => emitMessage(customer.socket, { body }),
  };
}

/** A new agent's client, with a `socket` until the test ends. */
export async function connectAgent(testContext, server) {
  const agent = await addSocket(testContext, server, await logInAgent(server));
  return {
    ...agent,
    sendReply: (customer, body) =>
      emitMessage(agent.socket, { customerId: customer.id, body }),
  };
}
