import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components';
import ChargeRow from './ChargeRow';
import { useCharges } from './deviceResources';

const RECENT_CHARGE_COUNT = 2;

export default function RecentCharges({ deviceId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const charges = useCharges(deviceId).data?.items ?? [];
  if (charges.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('devices.charges.title')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('Charges', { deviceId }),
        }}
      />
      {charges.slice(0, RECENT_CHARGE_COUNT).map(charge => (
        <ChargeRow key={charge.id} charge={charge} />
      ))}
    </>
  );
}
