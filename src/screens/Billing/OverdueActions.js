import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import PayNowButton from '../Payments/PayNowButton';

export default function OverdueActions({ invoiceId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <PayNowButton invoiceId={invoiceId} />
      <Button
        variant="outlined"
        label={t('payments.overdue.action')}
        onPress={() => navigation.navigate('PaymentMethod')}
      />
    </>
  );
}
