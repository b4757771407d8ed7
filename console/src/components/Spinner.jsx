import { useTranslation } from 'react-i18next';

export default function Spinner() {
  const { t } = useTranslation();
  return (
    <span className="spinner" role="img" aria-label={t('common.loading')} />
  );
}
