import { mdiForumOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.jsx';

const SHORTCUT_NAMES = ['waiting', 'next', 'search', 'send', 'resolve', 'list'];

export default function ShortcutOverview() {
  const { t } = useTranslation();
  return (
    <div className="pane">
      <EmptyState
        icon={mdiForumOutline}
        title={t('inbox.chooseTitle')}
        text={t('inbox.chooseText')}
      >
        <dl className="shortcuts">
          {SHORTCUT_NAMES.map(name => (
            <div key={name}>
              <dt>{t(`shortcuts.${name}.action`)}</dt>
              <dd>
                <kbd className="pill tone-neutral">
                  {t(`shortcuts.${name}.keys`)}
                </kbd>
              </dd>
            </div>
          ))}
        </dl>
      </EmptyState>
    </div>
  );
}
