import { useState } from 'react';
import ErrorBanner from '../../components/ErrorBanner.jsx';
import Spinner from '../../components/Spinner.jsx';
import Composer from './Composer.jsx';
import ConversationHeader from './ConversationHeader.jsx';
import CustomerPanel from './CustomerPanel.jsx';
import MessageList from './MessageList.jsx';
import { useConversation } from './useConversation.js';
import './conversation.css';

export default function Conversation({ customerId }) {
  const { conversation, details, error, reloadConversation } =
    useConversation(customerId);
  // Applies to narrow windows only; a wide one always shows the panel.
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const errorBanner = (
    <ErrorBanner error={error} onRetry={reloadConversation} />
  );

  if (!conversation) {
    return <div className="pane">{error ? errorBanner : <Spinner />}</div>;
  }

  return (
    <>
      <div className="pane">
        <ConversationHeader
          conversation={conversation}
          isPanelOpen={isPanelOpen}
          onTogglePanel={() => setIsPanelOpen(!isPanelOpen)}
        />
        {errorBanner}
        <MessageList customerId={customerId} hasLoadFailed={error !== null} />
        <Composer customerId={customerId} language={conversation.language} />
      </div>
      <CustomerPanel
        conversation={conversation}
        details={details}
        isOpen={isPanelOpen}
      />
    </>
  );
}
