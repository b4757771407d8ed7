import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useNow } from '../../stores/clock';
import { useHome } from '../../stores/useHome';
import { describePriceCaps, usePriceCap } from './priceCapStatus';

function DynamicTariffRow({ contract }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const priceCaps = usePriceCap().data?.priceCaps ?? [];
  const openScreen = () => navigation.navigate('PriceCap');

  if (priceCaps.length === 0) {
    return (
      <ListRow
        icon="shield-plus-outline"
        title={t(contract.priceCapEnabled ? 'priceCap.title' : 'priceCap.add')}
        caption={t('priceCap.addCaption')}
        onPress={openScreen}
      />
    );
  }
  return (
    <ListRow
      icon="shield-check-outline"
      title={t('priceCap.title')}
      caption={t('priceCap.terms', priceCaps[0])}
      status={describePriceCaps(t, priceCaps, now)}
      onPress={openScreen}
    />
  );
}

/** Billing's row for the price cap. */
export default function PriceCapRow() {
  const { t } = useTranslation();
  const contract = useHome().data?.contract;
  if (!contract || contract.status === 'ended') {
    return null;
  }
  if (contract.tariff === 'dynamic') {
    return <DynamicTariffRow contract={contract} />;
  }
  return (
    <ListRow
      accessible
      icon="lock-outline"
      title={t('priceCap.title')}
      caption={t('priceCap.fixed.caption', contract)}
    />
  );
}
