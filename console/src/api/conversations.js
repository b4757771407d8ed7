import { client } from './client.js';

export function fetchConversations({ search, cursor }) {
  return client.get('/conversations', { params: { search, cursor } });
}

export function fetchConversationDetails(customerId) {
  return client.get(`/conversations/${customerId}`);
}

export function fetchHistoryPage(customerId, cursor) {
  return client.get(`/conversations/${customerId}/chat/history`, {
    params: { cursor },
  });
}

export function fetchPageAfter(customerId, after) {
  return client.get(`/conversations/${customerId}/chat`, { params: { after } });
}

export function resolveConversation({ customerId, lastMessageId }) {
  return client.post(`/conversations/${customerId}/resolution`, {
    lastMessageId,
  });
}

/** Resolves to the imagePath for a message. */
export async function uploadImage(customerId, dataUrl) {
  const { photoPath } = await client.post(
    `/conversations/${customerId}/photos`,
    { base64: dataUrl.split(',')[1] },
  );
  return photoPath;
}

export function fetchImageBlob(imagePath) {
  return client.get(imagePath, { responseType: 'blob' });
}
