import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { uploadImage } from '../api/conversations.js';
import { sendSocketRequest } from '../api/socket.js';
import { restoreDraft } from './drafts.js';
import { resetOnSessionEnd } from './session.js';
import { storeMessage } from './threads.js';

const RETRY_DELAY_MS = 2000;
const TRANSIENT_ERROR_CODES = ['NETWORK_ERROR', 'SERVER_ERROR'];

// The unacknowledged replies, oldest first:
// { idempotencyKey, customerId, body, imageUrl?, imagePath?, refusal? }.
const useOutbox = create(() => ({ replies: [] }));

resetOnSessionEnd(useOutbox);

window.addEventListener('beforeunload', event => {
  if (useOutbox.getState().replies.length > 0) {
    event.preventDefault();
  }
});

let isFlushing = false;

function updateReply(reply, changes) {
  useOutbox.setState(({ replies }) => ({
    replies: replies.map(item =>
      item === reply ? { ...item, ...changes } : item,
    ),
  }));
}

function removeReply(reply) {
  useOutbox.setState(({ replies }) => ({
    replies: replies.filter(item => item !== reply),
  }));
}

function findSendableReply() {
  return useOutbox.getState().replies.find(reply => !reply.refusal);
}

/** Makes the reply's next request: first the image's upload, then the reply itself. */
async function advanceReply(reply) {
  const { idempotencyKey, customerId, body, imageUrl, imagePath } = reply;
  if (imageUrl && !imagePath) {
    const uploadedPath = await uploadImage(customerId, imageUrl);
    updateReply(reply, { imagePath: uploadedPath });
    return;
  }
  const payload = { idempotencyKey, customerId, body, imagePath };
  storeMessage(await sendSocketRequest('message:send', payload));
  removeReply(reply);
}

async function flushOutbox() {
  if (isFlushing) {
    return;
  }
  isFlushing = true;
  for (let reply = findSendableReply(); reply; reply = findSendableReply()) {
    try {
      await advanceReply(reply);
    } catch (error) {
      if (TRANSIENT_ERROR_CODES.includes(error.code)) {
        await new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
      } else {
        updateReply(reply, { refusal: error });
      }
    }
  }
  isFlushing = false;
}

/** Sends { customerId, body, imageUrl? } after earlier replies, until it is stored or refused. */
export function enqueueReply(reply) {
  const idempotencyKey = crypto.getRandomValues(new Uint32Array(4)).join('-');
  useOutbox.setState(({ replies }) => ({
    replies: [...replies, { ...reply, idempotencyKey }],
  }));
  flushOutbox();
}

export function retryReply(reply) {
  updateReply(reply, { refusal: null });
  flushOutbox();
}

export function editReply(reply) {
  removeReply(reply);
  restoreDraft(reply);
}

export function useUnsentReplies(customerId) {
  return useOutbox(
    useShallow(({ replies }) =>
      replies.filter(reply => reply.customerId === customerId),
    ),
  );
}
