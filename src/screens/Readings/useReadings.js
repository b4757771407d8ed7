import { fetchReadings } from '../../api/readings';
import { usePagedResource } from '../../stores/usePagedResource';

export function useReadings() {
  return usePagedResource('readings', fetchReadings);
}
