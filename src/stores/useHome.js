import { fetchHome } from '../api/home';
import { useResource } from './useResource';

/** GET /home, which every area reads for the contract. Its key is 'home'. */
export function useHome() {
  return useResource('home', fetchHome);
}
