import { fetchConfig } from '../api/config';
import { useResource } from './useResource';

/** GET /config: the payment types and device vendors on offer, and the supplier's details. */
export function useConfig() {
  return useResource('config', fetchConfig);
}
