import { mdiMagnify } from '@mdi/js';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSocketEvent } from '../../api/socket.js';
import ErrorBanner from '../../components/ErrorBanner.jsx';
import Icon from '../../components/Icon.jsx';
import Spinner from '../../components/Spinner.jsx';
import {
  loadFirstPage,
  reloadConversations,
  useConversations,
  useWaitingCountText,
} from '../../stores/conversations.js';
import { useKeyDown } from '../../utils/useKeyDown.js';
import ConversationList from './ConversationList.jsx';
import './conversationBrowser.css';

const SEARCH_DELAY_MS = 200;
const FOCUS_STEPS = { ArrowDown: 1, ArrowUp: -1 };

/** Lets the arrow keys move through the search field and the rows. */
function moveFocus(event) {
  const step = FOCUS_STEPS[event.key];
  if (step && !event.altKey) {
    event.preventDefault();
    const elements = [...event.currentTarget.querySelectorAll('input, a')];
    elements[elements.indexOf(event.target) + step]?.focus();
  }
}

export default function ConversationBrowser() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchRef = useRef(null);
  const list = useConversations(state => state.list);
  const error = useConversations(state => state.error);
  const waitingCount = useWaitingCountText();
  const search = searchText.trim();

  useEffect(() => {
    const timer = setTimeout(() => loadFirstPage(search), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [search]);
  useSocketEvent('connect', () => reloadConversations(search));
  useKeyDown('Control+k', () => searchRef.current.select());

  return (
    <nav
      className="conversation-browser"
      aria-label={t('inbox.title')}
      onKeyDown={moveFocus}
    >
      <div className="conversation-browser-title">
        <h2>{t('inbox.title')}</h2>
        {waitingCount && (
          <span className="pill tone-neutral">
            {t('inbox.waitingCount', { waitingCount })}
          </span>
        )}
        {!waitingCount && list?.search === '' && (
          <span className="pill tone-success">{t('inbox.allAnswered')}</span>
        )}
      </div>
      <label className="search-field">
        <Icon path={mdiMagnify} />
        <input
          ref={searchRef}
          type="search"
          aria-label={t('inbox.search')}
          aria-keyshortcuts="Control+K"
          placeholder={t('inbox.searchPlaceholder')}
          value={searchText}
          onChange={event => setSearchText(event.target.value)}
        />
      </label>
      <ErrorBanner error={error} onRetry={() => loadFirstPage(search)} />
      {list ? <ConversationList list={list} /> : !error && <Spinner />}
    </nav>
  );
}
