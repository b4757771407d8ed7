import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/index.js';
import Icon from './Icon.jsx';

/** Renders nothing without an error. children are further actions. */
export default function ErrorBanner({ error, onRetry, children }) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <div className="banner tone-error" role="alert">
      <Icon path={mdiAlertCircleOutline} />
      <span>{translateError(error)}</span>
      {onRetry && (
        <button type="button" className="text-button" onClick={() => onRetry()}>
          {t('common.retry')}
        </button>
      )}
      {children}
    </div>
  );
}
