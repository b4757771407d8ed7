/** A projected balance in words, such as "€18 refund". */
export function describeBalance(t, balanceEur) {
  const amountEur = Math.round(Math.abs(balanceEur));
  if (amountEur === 0) {
    return t('deposit.balance.even');
  }
  return t(
    balanceEur > 0 ? 'deposit.balance.refund' : 'deposit.balance.shortfall',
    { amountEur },
  );
}
