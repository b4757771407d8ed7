/** The failure codes that are not an ISO 20022 return reason. */
export const FAILURE_CODE = {
  cardDeclined: 'CARD_DECLINED',
  cardCancelled: 'CARD_CANCELLED',
  markedByOperator: 'MARKED_BY_OPERATOR',
  unspecified: 'UNSPECIFIED',
};

const CODES_BY_CAUSE = {
  card_declined: [FAILURE_CODE.cardDeclined],
  card_cancelled: [FAILURE_CODE.cardCancelled],
  insufficient_funds: ['AM04'],
  // Wrong IBAN, closed account, blocked account, direct debits not allowed.
  account_unavailable: ['AC01', 'AC04', 'AC06', 'AG01'],
  // Mandate disputed, refund requested, debit refused, creditor blocked.
  objection: ['MD01', 'MD06', 'MS02', 'SL01'],
};

/** The causes that a customer is told; each has a sentence in both languages. */
export const FAILURE_CAUSES = [...Object.keys(CODES_BY_CAUSE), 'other'];

/** The member of FAILURE_CAUSES for a failed payment's code. */
export function getFailureCause(failureCode) {
  const cause = Object.keys(CODES_BY_CAUSE).find(key =>
    CODES_BY_CAUSE[key].includes(failureCode),
  );
  return cause ?? 'other';
}
