import { sumEur } from '@arnika/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Figure, HeroCard, KeyValueRow, Sheet } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { useIsOnline } from '../../stores/connectivity';
import VoucherForm from './VoucherForm';

export default function BalanceCard({ balanceEur, vouchers }) {
  const { t } = useTranslation();
  const { formatEur } = useFormat();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const vouchersEur = sumEur(vouchers.map(voucher => voucher.amountEur));
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <HeroCard tag={t('wallet.storeCredit')} tagIcon="wallet-outline">
      <Figure
        value={formatEur(balanceEur)}
        unit={t('wallet.available')}
        isOnDark
      />
      {vouchersEur > 0 && (
        <KeyValueRow
          label={t('wallet.inVouchers')}
          value={formatEur(vouchersEur)}
          isOnDark
        />
      )}
      {balanceEur > 0 && (
        <Button
          variant="gold"
          label={t('wallet.newVoucher')}
          isDisabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        title={t('wallet.newVoucher')}
        onClose={closeSheet}
      >
        <VoucherForm balanceEur={balanceEur} onCreated={closeSheet} />
      </Sheet>
    </HeroCard>
  );
}
