import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatTile, TileRow } from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import CurrentPriceTile from '../Prices/CurrentPriceTile';

export default function HomeTiles({ home: { contract, co2SavedKg } }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  return (
    <TileRow>
      <CurrentPriceTile />
      {contract.tariff === 'fixed' && contract.status !== 'ended' && (
        <StatTile
          icon="lock-outline"
          label={t('home.tiles.fixedPrice')}
          value={formatNumber(contract.workPriceCt, 1, 3)}
          unit={t('home.tiles.ctPerKwh')}
        />
      )}
      <StatTile
        icon="leaf"
        iconColor={colors.green}
        label={t('home.tiles.co2Saved')}
        value={formatNumber(co2SavedKg)}
        unit={t('home.tiles.kg')}
        onPress={() => navigation.navigate('Impact')}
      />
    </TileRow>
  );
}
