import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import PayNowButton from '../Payments/PayNowButton';

export default function OverdueActions({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <PayNowButton invoice={invoice} />
      <Button
        variant="outlined"
        label={t('payments.overdue.action')}
        onPress={() => navigation.navigate('PaymentMethod')}
      />
    </>
  );
}
