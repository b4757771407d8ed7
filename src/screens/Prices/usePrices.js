import { findHourlyPrice } from '@arnika/domain';
import { fetchPrices } from '../../api/prices';
import { useHourStartMs } from '../../stores/clock';
import { useHome } from '../../stores/useHome';
import { useResource } from '../../stores/useResource';

/** Whether the customer pays hourly prices; undefined until the contract is known. */
export function useHasHourlyPrices() {
  const { data: home } = useHome();
  return (
    home &&
    home.contract?.tariff === 'dynamic' &&
    home.contract.status !== 'ended'
  );
}

/** GET /prices under the key 'prices'. It fetches nothing for other tariffs. */
export function usePrices() {
  return useResource(useHasHourlyPrices() ? 'prices' : null, fetchPrices);
}

/** The hourly price that applies now, or null. It changes on the hour. */
export function useCurrentPrice() {
  const { data } = usePrices();
  return findHourlyPrice(data?.hourlyPrices ?? [], useHourStartMs());
}
