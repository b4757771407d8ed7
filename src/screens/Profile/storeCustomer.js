import { setResource } from '../../stores/resourceCache';
import { updateCustomer } from '../../stores/session';

/** Shows a changed customer everywhere at once: the session and Home each hold a copy. */
export function storeCustomer(customer) {
  updateCustomer(customer);
  setResource('home', home => ({ ...home, customer }));
}
