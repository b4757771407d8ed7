import { addDays, getMonthStart } from '@arnika/domain';

/**
 * Card charges fail over the latest turn of the month, which leaves the overdue
 * login, the only one with a card, with an unpaid deposit.
 */
export function listPaymentEvents(today) {
  const monthStart = getMonthStart(today);
  return [
    {
      date: addDays(monthStart, -1),
      run: ({ billing }) => billing.setOutcome('fail'),
    },
    { date: monthStart, run: ({ billing }) => billing.setOutcome('succeed') },
  ];
}
