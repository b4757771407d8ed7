import { LANGUAGES, MINUTE_MS } from '@arnika/domain';
import { z } from 'zod';
import { resumeSession } from '../auth/sessions.js';
import {
  RateLimitError,
  UnauthorizedError,
  ValidationError,
} from '../errors.js';
import { describeSchemaIssue } from '../http/describeSchemaIssue.js';
import { describeError } from '../http/handleError.js';
import { enforceRateLimit } from '../security/rateLimits.js';
import { createTaskQueues } from './createTaskQueues.js';
import { recordReadReceipt } from './recordReadReceipt.js';
import { newMessageSchema, readRequestSchema } from './schemas.js';
import { sendMessage } from './sendMessage.js';

const MAX_MESSAGE_COUNT_PER_MINUTE = 60;
const MAX_PENDING_REQUEST_COUNT = 150;

const conversationIdSchema = z.object({ customerId: z.guid().toLowerCase() });

function parsePayload(schema, payload) {
  const result = schema.safeParse(payload ?? {});
  if (!result.success) {
    throw new ValidationError(describeSchemaIssue(result.error.issues[0]));
  }
  return result.data;
}

/** A customer acts in their own conversation; an agent names one. */
function getCustomerId(session, payload) {
  return (
    session.customerId ?? parsePayload(conversationIdSchema, payload).customerId
  );
}

async function handleSend(context, session, payload) {
  await enforceRateLimit(context, {
    key: `chat:${session.customerId ?? session.agentId}`,
    maxCount: MAX_MESSAGE_COUNT_PER_MINUTE,
    windowMs: MINUTE_MS,
  });
  return sendMessage(context, {
    ...parsePayload(newMessageSchema, payload),
    customerId: getCustomerId(session, payload),
    agentId: session.agentId,
  });
}

function handleRead(context, session, payload) {
  return recordReadReceipt(context, {
    ...parsePayload(readRequestSchema, payload),
    customerId: getCustomerId(session, payload),
    reader: session.agentId ? 'agent' : 'customer',
  });
}

function getSocketLanguage({ data, handshake }) {
  const candidates = [data.session.language, handshake.auth.language];
  return candidates.find(language => LANGUAGES.includes(language)) ?? 'en';
}

// A socket can outlive its session's expiry or a change of language.
async function refreshSession(context, socket) {
  const session = await resumeSession(context, socket.handshake.auth.token);
  if (!session) {
    throw new UnauthorizedError();
  }
  socket.data.session = session;
  return session;
}

/** Handles a socket's requests in the order of their arrival. */
export function listenForChatRequests(context, socket) {
  const enqueueTask = createTaskQueues();
  let pendingCount = 0;

  async function getAcknowledgement(handleRequest, payload) {
    pendingCount += 1;
    try {
      if (pendingCount > MAX_PENDING_REQUEST_COUNT) {
        throw new RateLimitError(MINUTE_MS);
      }
      return await enqueueTask(socket.id, async () =>
        handleRequest(context, await refreshSession(context, socket), payload),
      );
    } catch (error) {
      const { code, message, field } = describeError(
        error,
        getSocketLanguage(socket),
        context.logger,
      );
      return { code, message, field };
    } finally {
      pendingCount -= 1;
    }
  }

  function createListener(handleRequest) {
    // A client may leave out the payload, the callback or both.
    return async (...values) => {
      const acknowledge =
        typeof values.at(-1) === 'function' ? values.pop() : null;
      const result = await getAcknowledgement(handleRequest, values[0]);
      acknowledge?.(result);
    };
  }

  socket.on('message:send', createListener(handleSend));
  socket.on('message:read', createListener(handleRead));
}
