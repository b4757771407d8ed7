/**
 * The AsyncStorage entries of an app in which customer is logged in. customer
 * comes from server.signUp(), or from server.logIn() for one without a contract.
 */
export function createSessionStorage(customer) {
  const { token, id, email, name, language, referralCode, contract } = customer;
  const serializeState = state => JSON.stringify({ state, version: 1 });
  return {
    session: serializeState({
      token,
      customer: { id, email, name, language, referralCode },
      hasContract: Boolean(contract),
    }),
    queue: serializeState({ customerId: id }),
  };
}
