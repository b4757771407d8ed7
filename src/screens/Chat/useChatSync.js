import { applyReadReceipt } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSocketEvent } from '../../api/socket';
import { navigationRef } from '../../navigation/navigationRef';
import {
  invalidateChat,
  storeMessage,
  updateThread,
  useChat,
} from '../../stores/chat';
import { showToast } from '../../utils/toasts';

/** Keeps the thread current while a customer is logged in, whichever screen is open. */
export function useChatSync() {
  const { t } = useTranslation();

  function announceReply({ body }) {
    if (navigationRef.getCurrentRoute()?.name === 'Chat') {
      AccessibilityInfo.announceForAccessibility(
        t('chat.spoken.agent', { text: body || t('chat.photo') }),
      );
    } else {
      showToast(t('chat.newReply'), 'info');
    }
  }

  useChat();
  useSocketEvent('connect', invalidateChat);
  useSocketEvent('message:new', message => {
    storeMessage(message);
    if (message.sender === 'agent') {
      announceReply(message);
    }
  });
  useSocketEvent('message:read', receipt =>
    updateThread(thread => applyReadReceipt(thread, receipt)),
  );
}
