/** Returns to a sign-up that is still on the stack, with its typed values, or opens one. */
export function openQuote(navigation) {
  navigation.navigate('SignUp', undefined, { pop: true, merge: true });
}
