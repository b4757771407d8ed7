import { mdiInboxOutline, mdiMagnify } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.jsx';
import LoadMoreButton from '../../components/LoadMoreButton.jsx';
import {
  loadNextPage,
  useVisibleConversations,
} from '../../stores/conversations.js';
import {
  selectConversation,
  useSelectedCustomerId,
} from '../../stores/selection.js';
import { useKeyDown } from '../../utils/useKeyDown.js';
import ConversationRow from './ConversationRow.jsx';

export default function ConversationList({ list }) {
  const { t } = useTranslation();
  const conversations = useVisibleConversations();
  const selectedId = useSelectedCustomerId();
  const tabStopRef = useRef(null);
  const selectedIndex = conversations.findIndex(
    ({ customerId }) => customerId === selectedId,
  );
  const tabStop = conversations[selectedIndex] ?? conversations[0];
  const groups = Object.groupBy(conversations, ({ waitingSince }) =>
    waitingSince ? 'waiting' : 'answered',
  );

  function openConversation(conversation) {
    if (conversation) {
      selectConversation(conversation.customerId);
    }
  }

  useKeyDown('Alt+ArrowDown', () =>
    openConversation(conversations[selectedIndex + 1]),
  );
  useKeyDown('Alt+ArrowUp', () =>
    openConversation(conversations[selectedIndex - 1]),
  );
  useKeyDown('Control+j', () => {
    const nextConversation = conversations[selectedIndex + 1];
    openConversation(
      nextConversation?.waitingSince ? nextConversation : groups.waiting?.[0],
    );
  });
  useKeyDown('Escape', () => {
    tabStopRef.current?.focus();
    selectConversation();
  });

  useEffect(() => {
    tabStopRef.current?.scrollIntoView({ block: 'nearest' });
  }, [selectedId]);

  if (conversations.length === 0 && !list.nextCursor) {
    return list.search ? (
      <EmptyState
        icon={mdiMagnify}
        title={t('inbox.noMatchTitle')}
        text={t('inbox.noMatchText')}
      />
    ) : (
      <EmptyState
        icon={mdiInboxOutline}
        title={t('inbox.emptyTitle')}
        text={t('inbox.emptyText')}
      />
    );
  }

  return (
    <div className="conversation-list">
      {Object.entries(groups).map(([groupName, group]) => (
        <section key={groupName}>
          <h3>{t(`inbox.${groupName}`)}</h3>
          <ul>
            {group.map(conversation => (
              <ConversationRow
                key={conversation.customerId}
                ref={conversation === tabStop ? tabStopRef : null}
                conversation={conversation}
                isSelected={conversation.customerId === selectedId}
                isTabStop={conversation === tabStop}
              />
            ))}
          </ul>
        </section>
      ))}
      {list.nextCursor && (
        <LoadMoreButton
          key={list.nextCursor}
          label={t('inbox.loadMore')}
          loadPage={loadNextPage}
        />
      )}
    </div>
  );
}
