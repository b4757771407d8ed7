import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen. */
export const navigationRef = createNavigationContainerRef();

/** Replaces the whole stack with the Home tab, as at the end of sign-up. */
export function resetToHome() {
  navigationRef.reset({ routes: [{ name: 'Tabs' }] });
}

/** Closes the stack screens and shows a tab, such as 'Billing'. */
export function openTab(tabName, params) {
  navigationRef.navigate('Tabs', { screen: tabName, params }, { pop: true });
}
