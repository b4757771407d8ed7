import { REWARD_AMOUNTS_EUR } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { fetchWallet } from '../../api/rewards';
import {
  EmptyState,
  ResourceList,
  Screen,
  SectionTitle,
} from '../../components';
import { usePagedResource } from '../../stores/usePagedResource';
import BalanceCard from './BalanceCard';
import VoucherCard from './VoucherCard';
import WalletEntryRow from './WalletEntryRow';

function renderEntry({ item }) {
  return <WalletEntryRow entry={item} />;
}

export default function WalletScreen({ navigation }) {
  const { t } = useTranslation();
  const wallet = usePagedResource('wallet', fetchWallet);
  const { balanceEur, vouchers, items } = wallet.data ?? {};
  const openStore = () => navigation.navigate('Store');

  const header = wallet.data && (
    <>
      <BalanceCard balanceEur={balanceEur} vouchers={vouchers} />
      {vouchers.length > 0 && <SectionTitle title={t('wallet.openVouchers')} />}
      {vouchers.map(voucher => (
        <VoucherCard key={voucher.id} voucher={voucher} onUse={openStore} />
      ))}
      {items.length > 0 && <SectionTitle title={t('wallet.history')} />}
    </>
  );

  return (
    <Screen
      title={t('wallet.title')}
      action={{
        icon: 'shopping-outline',
        label: t('store.title'),
        onPress: openStore,
      }}
      isScrollable={false}
    >
      <ResourceList
        resource={wallet}
        header={header}
        renderItem={renderEntry}
        empty={
          <EmptyState
            icon="gift-outline"
            title={t('wallet.empty.title')}
            message={t('wallet.empty.message', {
              amountEur: REWARD_AMOUNTS_EUR.store,
            })}
            action={{
              label: t('referrals.invite'),
              onPress: () =>
                navigation.navigate('Referrals', undefined, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
