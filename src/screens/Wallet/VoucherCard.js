import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { cancelVoucher } from '../../api/rewards';
import { ListRow, Row, TextButton } from '../../components';
import { colors, spacing } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { requestConfirmation } from '../../stores/confirmation';
import { useIsOnline } from '../../stores/connectivity';
import { invalidateResources } from '../../stores/resourceCache';
import { showToast } from '../../utils/toasts';
import { useAsyncAction } from '../../utils/useAsyncAction';

export default function VoucherCard({ voucher, onUse }) {
  const { t } = useTranslation();
  const { formatEur } = useFormat();
  const isOnline = useIsOnline();
  const { id, code, amountEur, expiresAt } = voucher;

  const [confirmCancellation, isCancelling] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'ticket-outline',
      title: t('wallet.cancellation.title'),
      message: t('wallet.cancellation.message', { amountEur }),
      confirmLabel: t('wallet.cancellation.confirm'),
      cancelLabel: t('wallet.cancellation.keep'),
    });
    if (isConfirmed) {
      await cancelVoucher(id).finally(() => invalidateResources('wallet'));
      showToast(t('wallet.cancellation.done', { amountEur }));
    }
  });

  return (
    <ListRow
      icon="ticket-outline"
      title={code}
      caption={t('wallet.validUntil', { expiresAt })}
      value={formatEur(amountEur)}
    >
      <Row isSpread style={styles.actions}>
        <TextButton
          icon="shopping-outline"
          label={t('wallet.useVoucher')}
          onPress={onUse}
        />
        <TextButton
          label={t('wallet.cancellation.confirm')}
          color={colors.textSecondary}
          isDisabled={!isOnline || isCancelling}
          onPress={confirmCancellation}
        />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  actions: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    marginBottom: -spacing.md,
  },
});
