import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { getMethodCaption, METHOD_ICONS } from './paymentDisplay';
import { usePaymentMethod } from './paymentResources';

export default function PaymentMethodRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, last4 } = usePaymentMethod().data ?? {};

  return (
    <ListRow
      icon={METHOD_ICONS[type] ?? 'wallet-outline'}
      title={t('payments.method.title')}
      caption={type && getMethodCaption(t, type, last4)}
      onPress={() => navigation.navigate('PaymentMethod')}
    />
  );
}
