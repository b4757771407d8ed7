import { colors } from '../../constants';

export const KIND_ICONS = {
  deposit: 'file-document-outline',
  annual: 'file-chart-outline',
  final: 'file-check-outline',
  store: 'shopping-outline',
  credit_note: 'cash-refund',
};

const STATUS_TONES = { open: 'info', paid: 'success', overdue: 'error' };

/** As in "January deposit" or "Annual invoice". */
export function getInvoiceTitle(t, { kind, periodStart }) {
  return t(`invoices.kind.${kind}`, { periodStart });
}

/** ListRow's props for an amount. A negative one is a refund, shown as "+€20.00". */
export function describeAmount(formatEur, amountEur) {
  return amountEur < 0
    ? { value: `+${formatEur(-amountEur)}`, valueColor: colors.success }
    : { value: formatEur(amountEur) };
}

/** StatusPill's props. */
export function describeInvoiceStatus(t, { status, totalEur }) {
  const group = totalEur < 0 ? 'refundStatus' : 'status';
  return {
    label: t(`invoices.${group}.${status}`),
    tone: STATUS_TONES[status],
  };
}
