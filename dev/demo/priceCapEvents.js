import { addMonths, getMonthStart } from '@arnika/domain';
import { orderPriceCap } from '../../server/src/priceCaps/changePriceCap.js';

export function listPriceCapEvents(today) {
  return [
    {
      date: addMonths(getMonthStart(today), -3),
      run: (context, customers) =>
        orderPriceCap(context, {
          customerId: customers.smart.id,
          priceCapCt: 35,
        }),
    },
  ];
}
