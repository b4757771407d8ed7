import {
  calculateHourlyCostCt,
  HOUR_MS,
  LIVE_WATTS_TIMEOUT_MS,
} from '@arnika/domain';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fetchLiveWatts } from '../../api/smartMeter';
import { useSocketEvent } from '../../api/socket';
import { AppText, Figure, HeroCard, Row } from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { useNow } from '../../stores/clock';
import { setResource } from '../../stores/resourceCache';
import { useHome } from '../../stores/useHome';
import { useResource } from '../../stores/useResource';
import { toLargestTimeUnit } from '../../utils/toLargestTimeUnit';
import { useCurrentPrice } from '../Prices/usePrices';
import WattsTrace from './WattsTrace';

const SECOND_MS = 1000;

function describeAge(t, ageMs) {
  const { unit, count } = toLargestTimeUnit(ageMs);
  return t(`live.age.${unit}`, { count });
}

function PowerCard({
  contract,
  liveWatts: { watts, measuredAt, recentWatts },
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const now = useNow(useIsFocused() ? SECOND_MS : HOUR_MS);
  const currentPrice = useCurrentPrice();
  const priceCt =
    contract.tariff === 'fixed' ? contract.workPriceCt : currentPrice?.priceCt;
  const ageMs = now - new Date(measuredAt);
  const isLive = ageMs < LIVE_WATTS_TIMEOUT_MS;

  function describeCost() {
    return priceCt === undefined
      ? t('live.noPrice')
      : t('live.costPerHour', {
          value: formatNumber(calculateHourlyCostCt(watts, priceCt), 1),
        });
  }

  return (
    <HeroCard
      accessible
      tag={isLive ? t('live.tag') : describeAge(t, ageMs)}
      tagIcon={isLive ? 'circle' : 'clock-outline'}
      tagIconColor={isLive ? colors.greenOnDark : colors.textSecondaryOnDark}
    >
      <Row>
        <View style={styles.figures}>
          <Figure
            isOnDark
            value={formatNumber(watts)}
            unit={t('live.unit')}
            color={isLive ? colors.textOnDark : colors.muted}
          />
          <AppText variant="caption" color={colors.textSecondaryOnDark}>
            {isLive ? describeCost() : t('live.lastValue')}
          </AppText>
        </View>
        <WattsTrace
          recentWatts={recentWatts}
          color={isLive ? colors.gold : colors.muted}
        />
      </Row>
    </HeroCard>
  );
}

/** A supplied smart meter's power. It renders nothing for other contracts. */
export default function LiveCard() {
  const { t } = useTranslation();
  const contract = useHome().data?.contract;
  const isSupplied =
    contract?.meterType === 'smart' &&
    ['active', 'cancelled'].includes(contract.status);
  const { data: liveWatts } = useResource(
    isSupplied ? 'liveWatts' : null,
    fetchLiveWatts,
  );
  useSocketEvent('live:watts', value => setResource('liveWatts', value));

  if (!isSupplied) {
    return null;
  }
  if (liveWatts?.measuredAt) {
    return <PowerCard contract={contract} liveWatts={liveWatts} />;
  }
  return (
    <HeroCard accessible tag={t('live.waitingTag')} tagIcon="flash-outline">
      <AppText variant="label" color={colors.textSecondaryOnDark}>
        {t('live.waiting')}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexShrink: 1, minWidth: 124 },
});
