import { useCallback, useEffect, useState } from 'react';
import { fetchConversationDetails } from '../../api/conversations.js';
import { useSocketEvent } from '../../api/socket.js';
import {
  storeConversations,
  useConversations,
} from '../../stores/conversations.js';
import { loadThread } from '../../stores/threads.js';
import { useAsyncAction } from '../../utils/useAsyncAction.js';

/** Loads a conversation with its thread and its customer's details, and keeps them current. */
export function useConversation(customerId) {
  const [details, setDetails] = useState(null);
  const conversation = useConversations(state => state.byId[customerId]);

  const loadConversation = useCallback(async () => {
    const [loadedDetails] = await Promise.all([
      fetchConversationDetails(customerId),
      loadThread(customerId),
    ]);
    storeConversations([loadedDetails.conversation]);
    setDetails(loadedDetails);
  }, [customerId]);
  const { runAction: reloadConversation, error } =
    useAsyncAction(loadConversation);

  useEffect(() => {
    reloadConversation();
  }, [reloadConversation]);
  useSocketEvent('connect', reloadConversation);
  // A customer often writes right after paying or entering a reading.
  useSocketEvent('message:new', message => {
    if (message.customerId === customerId && message.sender === 'customer') {
      reloadConversation();
    }
  });

  return {
    conversation: conversation ?? details?.conversation,
    details,
    error,
    reloadConversation,
  };
}
