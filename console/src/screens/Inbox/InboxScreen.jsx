import { useEffect } from 'react';
import { connectSocket, useSocketEvent } from '../../api/socket.js';
import { storeConversations } from '../../stores/conversations.js';
import { useSelectedCustomerId } from '../../stores/selection.js';
import { storeMessage, storeReadReceipt } from '../../stores/threads.js';
import Conversation from '../Conversation/Conversation.jsx';
import ConversationBrowser from './ConversationBrowser.jsx';
import ShortcutOverview from './ShortcutOverview.jsx';
import TopBar from './TopBar.jsx';
import './inbox.css';

export default function InboxScreen() {
  const customerId = useSelectedCustomerId();

  useSocketEvent('message:new', storeMessage);
  useSocketEvent('message:read', storeReadReceipt);
  useSocketEvent('conversation:update', conversation =>
    storeConversations([conversation]),
  );
  useEffect(connectSocket, []);

  return (
    <div className="inbox" data-has-selection={customerId !== null}>
      <TopBar />
      <ConversationBrowser />
      <main>
        {customerId ? (
          <Conversation key={customerId} customerId={customerId} />
        ) : (
          <ShortcutOverview />
        )}
      </main>
    </div>
  );
}
