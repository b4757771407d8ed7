import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';

export default function SignUpScreen() {
  const { t } = useTranslation();
  return <Screen title={t('auth.signUp')} />;
}
