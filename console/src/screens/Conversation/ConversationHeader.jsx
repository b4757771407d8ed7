import {
  mdiCardAccountDetailsOutline,
  mdiCheck,
  mdiChevronLeft,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { resolveConversation } from '../../api/conversations.js';
import Avatar from '../../components/Avatar.jsx';
import ErrorBanner from '../../components/ErrorBanner.jsx';
import Icon from '../../components/Icon.jsx';
import IconButton from '../../components/IconButton.jsx';
import { storeConversations } from '../../stores/conversations.js';
import { selectConversation } from '../../stores/selection.js';
import { useAsyncAction } from '../../utils/useAsyncAction.js';
import { useKeyDown } from '../../utils/useKeyDown.js';

export default function ConversationHeader({
  conversation,
  isPanelOpen,
  onTogglePanel,
}) {
  const { t } = useTranslation();
  const name = conversation.name ?? conversation.email;
  const isWaiting = conversation.waitingSince !== null;
  const resolution = useAsyncAction(async () => {
    storeConversations([await resolveConversation(conversation)]);
  });

  useKeyDown('Alt+Enter', resolution.runAction);

  return (
    <>
      <div className="conversation-header">
        <IconButton
          className="back-button"
          icon={mdiChevronLeft}
          label={t('thread.back')}
          onClick={() => selectConversation()}
        />
        <Avatar name={name} />
        <hgroup>
          <h2 className="single-line">{name}</h2>
          <p className="caption single-line">
            {t(isWaiting ? 'inbox.waiting' : 'inbox.answered')}
          </p>
        </hgroup>
        {isWaiting && (
          <button
            type="button"
            className="icon-button resolve-button"
            aria-label={t('thread.resolve')}
            aria-keyshortcuts="Alt+Enter"
            disabled={resolution.isRunning}
            onClick={resolution.runAction}
          >
            <Icon path={mdiCheck} />
            <span>{t('thread.resolve')}</span>
          </button>
        )}
        <IconButton
          className="panel-button"
          icon={mdiCardAccountDetailsOutline}
          label={t('customer.label')}
          aria-expanded={isPanelOpen}
          onClick={onTogglePanel}
        />
      </div>
      {isWaiting && <ErrorBanner error={resolution.error} />}
    </>
  );
}
