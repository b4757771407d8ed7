import { hasUnsettledSupply } from '@arnika/domain';
import { useHome } from '../../stores/useHome';

export function useCanAddReading() {
  const readingContract = useHome().data?.readingContract;
  return Boolean(readingContract) && hasUnsettledSupply(readingContract);
}
