import { mdiLogout } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { revokeSession } from '../../api/auth.js';
import { useSocketEvent } from '../../api/socket.js';
import ErrorBanner from '../../components/ErrorBanner.jsx';
import IconButton from '../../components/IconButton.jsx';
import LanguageSwitch from '../../components/LanguageSwitch.jsx';
import { useWaitingCountText } from '../../stores/conversations.js';
import { endSession, useSession } from '../../stores/session.js';
import { useAsyncAction } from '../../utils/useAsyncAction.js';

async function logOut() {
  await revokeSession();
  endSession();
}

export default function TopBar() {
  const { t } = useTranslation();
  const email = useSession(session => session.agent?.email);
  const waitingCount = useWaitingCountText();
  const logout = useAsyncAction(logOut);
  const [connection, setConnection] = useState(null);

  useSocketEvent('connect', () => setConnection('connected'));
  useSocketEvent('connect_error', () => setConnection('disconnected'));
  useSocketEvent('disconnect', () => setConnection('disconnected'));

  return (
    <header className="top-bar">
      <title>
        {waitingCount
          ? t('common.pageTitleWithCount', { waitingCount })
          : t('common.pageTitle')}
      </title>
      <img src="/assets/logo.svg" alt="" width="44" height="44" />
      <h1>
        {t('common.brand')} <span>{t('common.product')}</span>
      </h1>
      <p className="connection" role="status" data-state={connection}>
        {connection && t(`common.${connection}`)}
      </p>
      <span className="agent-email single-line">{email}</span>
      <LanguageSwitch />
      <IconButton
        icon={mdiLogout}
        label={t('common.logOut')}
        disabled={logout.isRunning}
        onClick={logout.runAction}
      />
      <ErrorBanner error={logout.error} />
    </header>
  );
}
