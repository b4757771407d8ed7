import { useTranslation } from 'react-i18next';
import { AppText, Logo, Row } from '../../components';

export default function Wordmark() {
  const { t } = useTranslation();
  return (
    <Row gap={10}>
      <Logo />
      <AppText variant="title">{t('common.appName')}</AppText>
    </Row>
  );
}
