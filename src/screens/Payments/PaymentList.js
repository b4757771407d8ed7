import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchPayments } from '../../api/payments';
import {
  EmptyState,
  ResourceList,
  SectionTitle,
  Sheet,
} from '../../components';
import { invalidateResources } from '../../stores/resourceCache';
import { usePagedResource } from '../../stores/usePagedResource';
import PaymentAlerts from './PaymentAlerts';
import { getPaymentTitle } from './paymentDisplay';
import PaymentMethodRow from './PaymentMethodRow';
import PaymentDetails from './PaymentDetails';
import PaymentRow from './PaymentRow';

/** Billing's Payments tab, for <Screen isScrollable={false}>. */
export default function PaymentList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payments = usePagedResource('payments', fetchPayments);
  // The payment stays selected while its sheet slides out.
  const [selectedPayment, setSelectedPayment] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openReceipt(payment) {
    setSelectedPayment(payment);
    setIsSheetOpen(true);
  }

  function navigateFromReceipt(routeName, params) {
    setIsSheetOpen(false);
    navigation.navigate(routeName, params);
  }

  return (
    <>
      <ResourceList
        resource={payments}
        onRefresh={() => invalidateResources('payment')}
        header={
          <>
            <PaymentAlerts />
            <PaymentMethodRow />
            {payments.data?.items.length > 0 && (
              <SectionTitle title={t('payments.list.title')} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="cash-clock"
            title={t('payments.list.emptyTitle')}
            message={t('payments.list.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <PaymentRow payment={item} onPress={() => openReceipt(item)} />
        )}
      />
      {selectedPayment && (
        <Sheet
          isOpen={isSheetOpen}
          title={getPaymentTitle(t, selectedPayment)}
          onClose={() => setIsSheetOpen(false)}
        >
          <PaymentDetails
            payment={selectedPayment}
            onNavigate={navigateFromReceipt}
          />
        </Sheet>
      )}
    </>
  );
}
