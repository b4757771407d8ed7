import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { sumPaymentsEur } from './paymentDisplay';
import { usePaymentAlerts } from './paymentResources';

/** The banners for overdue invoices and for a refund that waits for an IBAN. */
export default function PaymentAlerts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { overduePayments = [], refundWithoutAccountEur = 0 } =
    usePaymentAlerts().data ?? {};

  return (
    <>
      {overduePayments.length > 0 && (
        <Banner
          tone="error"
          title={t('payments.overdue.title', {
            count: overduePayments.length,
            amountEur: sumPaymentsEur(overduePayments),
          })}
          message={t(
            `payments.failureCause.${overduePayments.at(-1).failureCause}`,
          )}
          action={{
            label: t('payments.overdue.action'),
            onPress: () => navigation.navigate('PaymentMethod'),
          }}
        />
      )}
      {refundWithoutAccountEur > 0 && (
        <Banner
          tone="success"
          icon="cash-refund"
          title={t('payments.refund.bannerTitle', {
            amountEur: refundWithoutAccountEur,
          })}
          message={t('payments.refund.bannerMessage')}
          action={{
            label: t('payments.refund.action'),
            onPress: () => navigation.navigate('RefundAccount'),
          }}
        />
      )}
    </>
  );
}
